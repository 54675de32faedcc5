import { configDefaults, defineConfig } from "vitest/config";
import baseConfig from "./vitest.config";

export default defineConfig({
	test: {
		...baseConfig.test,
		include: ["**/*.long.spec.ts"],
		exclude: [...configDefaults.exclude, "test/browser/**"],
		testTimeout: 900_000,
		fileParallelism: false,
	},
});
