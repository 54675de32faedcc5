import { expect, test } from "vitest";
import { formatMenuLabel } from "./cached-text";
import { configureTranslations } from "./configure-translations";

configureTranslations();

test.each(["Parasol", "Ke$ha & $& $1", "{{name}}", "$t(common.appName)"])(
	"a menu's label holds the name %s unchanged",
	(name) => {
		expect(formatMenuLabel(name)).toBe(`More options for ${name}`);
	},
);
