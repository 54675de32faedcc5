import baseConfig from "./playwright.config";

export default {
	...baseConfig,
	testIgnore: [],
	testMatch: "**/*.long.spec.ts",
	timeout: 900_000,
};
