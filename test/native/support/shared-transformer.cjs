const babelJest = require("babel-jest");

/** A library's module is loaded on first use, so those that the app never uses are not compiled. */
const LIBRARY_OPTIONS = {
	presets: [["babel-preset-expo", { lazyImports: () => true }]],
	inputSourceMap: false,
};

const resultsByInput = new Map();

/**
 * babel-jest, but a file is compiled once for both platforms, which halves a cold run. Outside
 * production, `process.env.EXPO_OS` is all that Expo's preset compiles differently.
 */
exports.createTransformer = (options) => {
	const transformer = babelJest.createTransformer({
		...options,
		overrides: [{ test: /node_modules/, ...LIBRARY_OPTIONS }],
	});
	return {
		...transformer,
		process(source, path, transformOptions) {
			const platform = source.includes("EXPO_OS")
				? options.caller.platform
				: "shared";
			const input = [platform, path, source].join("\n");
			const result =
				resultsByInput.get(input) ??
				transformer.process(source, path, transformOptions);
			resultsByInput.set(input, result);
			return result;
		},
	};
};
