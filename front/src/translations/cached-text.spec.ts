import { expect, test } from "vitest";
import { configureTranslations } from "./configure-translations";
import { formatMenuLabel } from "./row-text";

configureTranslations();

test.each(["Parasol", "Ke$ha & $& $1", "{{name}}", "$t(common.appName)"])(
	"a menu's label holds the name %s unchanged",
	(name) => {
		expect(formatMenuLabel(name)).toBe(`More options for ${name}`);
	},
);
