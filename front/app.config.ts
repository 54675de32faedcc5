// Expo compiles only this file, so the TypeScript that it imports needs a loader.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { FONT_FAMILY } from "./src/platform/fonts";
import { THEMES } from "./src/theme/tokens";

// The build settings, which docs/phone-and-car.md describes.
const { APP_CARPLAY, APP_ID, APP_SERVER_URL } = process.env;
const appId = APP_ID || "com.cratewell.app";
const serverUrl = APP_SERVER_URL ? new URL(APP_SERVER_URL).origin : undefined;

const FONTS = ["400Regular", "500Medium", "600SemiBold"].map((name) => ({
	weight: Number.parseInt(name, 10),
	path: `@expo-google-fonts/rubik/${name}/Rubik_${name}.ttf`,
}));

/** Libraries and Expo's template declare these, and the app uses none. */
const UNUSED_PERMISSIONS = [
	"DOWNLOAD_WITHOUT_NOTIFICATION",
	"READ_EXTERNAL_STORAGE",
	"SYSTEM_ALERT_WINDOW",
	"USE_BIOMETRIC",
	"USE_FINGERPRINT",
	"WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
	name: "Cratewell",
	slug: "cratewell",
	scheme: "cratewell",
	version,
	userInterfaceStyle: "automatic",
	icon: require.resolve("./assets/icon.png"),
	updates: { enabled: false },
	extra: { serverUrl },
	web: { output: "single", favicon: require.resolve("./assets/favicon.png") },
	ios: {
		bundleIdentifier: appId,
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		infoPlist: { UIBackgroundModes: ["audio"] },
		// Signing fails if the entitlement is present before Apple has granted it.
		entitlements:
			APP_CARPLAY === "true"
				? { "com.apple.developer.carplay-audio": true }
				: {},
	},
	android: {
		package: appId,
		// A backup would copy the downloads and this device's id to another device.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: require.resolve("./assets/adaptive-icon.png"),
			monochromeImage: require.resolve("./assets/adaptive-icon.png"),
			backgroundColor: THEMES.dark.colors.background,
		},
		blockedPermissions: UNUSED_PERMISSIONS,
	},
	plugins: [
		"expo-router",
		require.resolve("./plugins/with-server-url-check.ts"),
		[
			"expo-font",
			{
				ios: { fonts: FONTS.map(({ path }) => path) },
				android: {
					fonts: [
						{ fontFamily: FONT_FAMILY, fontDefinitions: FONTS },
					],
				},
			},
		],
		[
			"expo-splash-screen",
			{
				image: require.resolve("./assets/splash-light.png"),
				imageWidth: 160,
				backgroundColor: THEMES.light.colors.background,
				dark: {
					image: require.resolve("./assets/splash-dark.png"),
					backgroundColor: THEMES.dark.colors.background,
				},
			},
		],
		[
			"expo-image-picker",
			{
				photosPermission: "Choose a picture as a song's artwork.",
				cameraPermission: false,
				microphonePermission: false,
			},
		],
		// These three run from last to first: clear the scenes, add the phone's, add the car's.
		require.resolve("./plugins/with-car.ts"),
		[
			"expo-build-properties",
			{
				ios: { enableSceneSupport: true },
				android: {
					usesCleartextTraffic: serverUrl?.startsWith("http:"),
				},
			},
		],
		require.resolve("./plugins/with-scene-manifest-reset.ts"),
	],
};

export default config;
