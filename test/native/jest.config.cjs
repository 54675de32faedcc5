const { join } = require("node:path");

const repositoryRoot = join(__dirname, "../..");

/** Prefixes of packages that ship ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
	"@exodus",
	"@expo",
	"@gorhom",
	"@react-native",
	"@shopify",
	"expo",
	"fractional-indexing",
	"p-",
	"react-native",
	"standard-navigation",
	"yocto-queue",
];

function createProject(platform) {
	return {
		preset: `jest-expo/${platform}`,
		rootDir: repositoryRoot,
		roots: [__dirname],
		testMatch: ["**/*.spec.ts"],
		transform: {
			"\\.[jt]sx?$": [
				join(__dirname, "support/shared-transformer.cjs"),
				{
					configFile: join(repositoryRoot, "front/babel.config.js"),
					plugins: [join(__dirname, "support/require-context.cjs")],
					caller: {
						name: "metro",
						bundler: "jest",
						engine: "hermes",
						platform,
					},
				},
			],
		},
		transformIgnorePatterns: [
			`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
		],
		moduleNameMapper: {
			"^~/(.*)": "<rootDir>/front/src/$1",
			// Jest has no XMLHttpRequest, so axios uses Node's HTTP client.
			"^axios$": require.resolve("axios"),
		},
		setupFilesAfterEnv: [join(__dirname, "support/setup.ts")],
	};
}

module.exports = {
	projects: [createProject("ios"), createProject("android")],
	// The platforms share compiled files only within one process.
	maxWorkers: 1,
	testTimeout: 180_000,
};
