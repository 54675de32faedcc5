// Expo compiles only this file, so the TypeScript that it imports needs a loader.
import "tsx/cjs";
import releaseConfig from "@cratewell/front/app.config";
import type { ExpoConfig } from "expo/config";

const { android, ios, name } = releaseConfig;

/** Has its own ids, so that it installs beside the release build. */
const config: ExpoConfig = {
	...releaseConfig,
	name: `${name} Dev`,
	extra: {
		// `npm run dev` overrides it with EXPO_PUBLIC_SERVER_URL.
		serverUrl: "http://localhost:4000",
		// Part of Metro's cache keys, so it must equal the root that Expo detects in front.
		router: { root: "src/app" },
	},
	ios: { ...ios, bundleIdentifier: `${ios?.bundleIdentifier}.dev` },
	android: { ...android, package: `${android?.package}.dev` },
};

export default config;
