import { getLaunchOptions } from "@cratewell/test/support/chromium";
import baseConfig from "./playwright.config";

export default {
	...baseConfig,
	testIgnore: [],
	testMatch: "**/*.long.spec.ts",
	timeout: 900_000,
	// These tests report time and memory, so each gets a renderer of its own with V8's defaults.
	use: {
		...baseConfig.use,
		launchOptions: getLaunchOptions(),
		hasOwnContext: true,
	},
};
