/** Browsers run worklets as plain functions, so their bundle needs no copy of each one's source. */
const WEB_WORKLETS_PLUGIN = [
	"react-native-worklets/plugin",
	{ omitNativeOnlyData: true },
];

module.exports = (api) => {
	const isWeb = api.caller((caller) => caller?.platform === "web");
	return {
		presets: [
			[
				"babel-preset-expo",
				{ web: { worklets: false, reanimated: false } },
			],
		],
		plugins: [
			["react-native-unistyles/plugin", { root: "src" }],
			...(isWeb ? [WEB_WORKLETS_PLUGIN] : []),
		],
	};
};
