import { readdirSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import { registerPhoneHooks } from "./support/phone";

// Jest loads the whole app again for each spec file, so all suites share this one.
// A suite named `x.ios.ts` or `x.android.ts` runs on that platform only.
registerPhoneHooks();
for (const fileName of readdirSync(join(__dirname, "suites"))) {
	const [suiteName, platform = Platform.OS] = fileName
		.split(".")
		.slice(0, -1);
	if (platform === Platform.OS)
		describe(suiteName, () => void require(`./suites/${fileName}`));
}
