import { availableParallelism } from "node:os";
import { getLaunchOptions } from "@cratewell/test/support/chromium";
import { defineConfig } from "@playwright/test";

const V8_FLAGS = [
	// A test's page is too short-lived to repay optimizing any but its hottest functions.
	"--no-maglev",
	"--invocation-count-for-turbofan=30000",
	// hashing.spec.ts forces garbage collections.
	"--expose-gc",
];

const launchOptions = getLaunchOptions();
launchOptions.args.push(`--js-flags=${V8_FLAGS.join(" ")}`);

// A test runs at phone size. Tag it @desktop to run it wide instead, or @responsive to run it at both sizes.
export default defineConfig({
	testDir: "test/browser",
	testIgnore: "**/*.long.spec.ts",
	timeout: 120_000,
	expect: { timeout: 20_000 },
	fullyParallel: true,
	forbidOnly: true,
	// One more than the cores, because tests wait for audio in real time.
	workers: Math.min(availableParallelism() + 1, 4),
	reporter: "list",
	use: {
		launchOptions,
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
		// Precaching and animations take a third of a test's CPU time. Specs that cover them turn them on.
		serviceWorkers: "block",
		reducedMotion: "reduce",
	},
	projects: [
		{
			name: "phone",
			grepInvert: /@desktop/,
			use: { viewport: { width: 390, height: 844 }, hasTouch: true },
		},
		{
			name: "desktop",
			grep: /@desktop|@responsive/,
			use: { viewport: { width: 1440, height: 900 } },
		},
	],
});
