import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
	name: "Cratewell",
	slug: "cratewell",
	scheme: "cratewell",
	version: "0.1.0",
	userInterfaceStyle: "automatic",
	icon: require.resolve("./assets/icon.png"),
	web: { output: "single", favicon: require.resolve("./assets/favicon.png") },
	plugins: ["expo-router"],
};

export default config;
