import { configDefaults, defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		include: ["{packages,server,front,dev,test}/**/*.spec.ts"],
		exclude: [
			...configDefaults.exclude,
			"**/*.long.spec.ts",
			"test/browser/**",
			"test/native/**",
		],
		setupFiles: ["test/support/register-loader.ts"],
		// Importing the server again for each file would take longer than the tests.
		isolate: false,
		// Keeps two cores busy. More servers at once could exceed PostgreSQL's default of 100 connections.
		maxWorkers: 3,
		expect: { poll: { timeout: 20_000 } },
		testTimeout: 60_000,
		hookTimeout: 90_000,
	},
});
