import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import plist from "@expo/plist";
import { execa } from "execa";
import { describe, expect, test } from "vitest";
import { prebuildWorkspace, REPOSITORY_ROOT, runExpoTool } from "./expo-cli";

const releaseDirectory = await prebuildWorkspace("front", {
	APP_ID: "org.example.music",
	APP_SERVER_URL: "https://music.example.org",
	APP_CARPLAY: "true",
});
const devDirectory = await prebuildWorkspace("dev/front");

function readText(...pathSegments: string[]): string {
	return readFileSync(join(...pathSegments), "utf8");
}

function readPlist(...pathSegments: string[]) {
	return plist.parse(readText(...pathSegments));
}

const patchFileNames = readdirSync(join(REPOSITORY_ROOT, "patches"));

test.each(patchFileNames)("%s is applied", async (fileName) => {
	const { exitCode } = await execa({ cwd: REPOSITORY_ROOT, reject: false })`
		git apply --reverse --check patches/${fileName}`;

	expect(exitCode).toBe(0);
});

function runPluginsAgain(serverUrl: string) {
	return runExpoTool(
		releaseDirectory,
		["expo", "config", "--type=introspect", "--json"],
		{ APP_SERVER_URL: serverUrl },
	);
}

test("the plugins also run on projects that are already generated", async () => {
	const { stdout } = await runPluginsAgain("https://music.example.org/");

	expect(JSON.parse(stdout).extra.serverUrl).toBe(
		"https://music.example.org",
	);
});

test("a release build without the server's address is refused", async () => {
	await expect(runPluginsAgain("")).rejects.toThrow(
		"APP_SERVER_URL is not set",
	);
});

describe("the iOS project", () => {
	const sourceDirectory = join(releaseDirectory, "ios/Cratewell");
	const info = readPlist(sourceDirectory, "Info.plist");

	test("plays audio in the background", () => {
		expect(info.UIBackgroundModes).toEqual(["audio"]);
	});

	test("has a phone scene and a car scene", () => {
		expect(
			info.UIApplicationSceneManifest.UISceneConfigurations,
		).toMatchObject({
			UIWindowSceneSessionRoleApplication: [
				{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
			],
			CPTemplateApplicationSceneSessionRoleApplication: [
				{
					UISceneClassName: "CPTemplateApplicationScene",
					UISceneDelegateClassName:
						"$(PRODUCT_MODULE_NAME).CarSceneDelegate",
				},
			],
		});
	});

	test("compiles the car's scene delegate against the CarPlay library", () => {
		expect(
			readText(
				releaseDirectory,
				"ios/Cratewell.xcodeproj/project.pbxproj",
			),
		).toContain("CarSceneDelegate.swift in Sources");
		expect(readText(sourceDirectory, "CarSceneDelegate.swift")).toContain(
			"class CarSceneDelegate",
		);
		expect(
			readText(sourceDirectory, "Cratewell-Bridging-Header.h"),
		).toContain('#import "RNCarPlay.h"');
	});

	test("has the CarPlay entitlement only with APP_CARPLAY", () => {
		expect(readPlist(sourceDirectory, "Cratewell.entitlements")).toEqual({
			"com.apple.developer.carplay-audio": true,
		});
		expect(
			readPlist(
				devDirectory,
				"ios/CratewellDev/CratewellDev.entitlements",
			),
		).toEqual({});
	});

	test("asks for neither the camera nor the microphone", () => {
		expect(
			Object.keys(info).filter((key) => key.endsWith("UsageDescription")),
		).toEqual([
			"NSLocalNetworkUsageDescription",
			"NSPhotoLibraryUsageDescription",
		]);
	});

	test("embeds three weights of Rubik", () => {
		expect(info.UIAppFonts).toEqual([
			"Rubik_400Regular.ttf",
			"Rubik_500Medium.ttf",
			"Rubik_600SemiBold.ttf",
		]);
	});

	test("turns to landscape on a tablet", () => {
		expect(info["UISupportedInterfaceOrientations~ipad"]).toContain(
			"UIInterfaceOrientationLandscapeLeft",
		);
	});
});

describe("the Android project", () => {
	const sourceDirectory = join(releaseDirectory, "android/app/src/main");
	const manifest = readText(sourceDirectory, "AndroidManifest.xml");

	test("declares a media app to Android Auto", () => {
		expect(manifest).toContain(
			'android:name="com.google.android.gms.car.application" android:resource="@xml/automotive_app_desc"',
		);
		expect(
			readText(sourceDirectory, "res/xml/automotive_app_desc.xml"),
		).toContain('<uses name="media" />');
	});

	test("allows neither backups nor plain HTTP", () => {
		expect(manifest).toContain('android:allowBackup="false"');
		expect(manifest).toContain('android:usesCleartextTraffic="false"');
	});

	test("embeds three weights of Rubik as one family", () => {
		const family = readText(sourceDirectory, "res/font/xml_rubik.xml");

		expect(family.match(/(?<=app:fontWeight=")\d+/g)).toEqual([
			"400",
			"500",
			"600",
		]);
		expect(
			readText(
				sourceDirectory,
				"java/org/example/music/MainApplication.kt",
			),
		).toContain('addCustomFont(this, "Rubik"');
	});

	test("keeps only the permissions that the app uses, its libraries' included", () => {
		const { dependencies } = JSON.parse(
			readText(releaseDirectory, "package.json"),
		);
		const libraryManifests = Object.keys(dependencies)
			.map((name) =>
				join(
					REPOSITORY_ROOT,
					"node_modules",
					name,
					"android/src/main/AndroidManifest.xml",
				),
			)
			.filter((path) => existsSync(path))
			.map((path) => readText(path));
		const allManifests = [manifest, ...libraryManifests].join("\n");
		const declaredNames = allManifests.match(
			/(?<=<uses-permission\s+android:name="android.permission.)\w+/g,
		);
		const removedNames = manifest.match(/\w+(?=" tools:node="remove")/g);

		const names = declaredNames.filter(
			(name) => !removedNames.includes(name),
		);

		expect([...new Set(names)].sort()).toEqual([
			"ACCESS_NETWORK_STATE",
			"ACCESS_WIFI_STATE",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_MEDIA_PLAYBACK",
			"INTERNET",
			"VIBRATE",
			"WAKE_LOCK",
		]);
	});
});

describe.each(["front", "dev/front"])("autolinking of %s", (workspace) => {
	async function runAutolinking(command: string, platform: string) {
		const { stdout } = await runExpoTool(join(REPOSITORY_ROOT, workspace), [
			"expo-modules-autolinking",
			command,
			"--platform",
			platform,
			"--json",
		]);
		return JSON.parse(stdout);
	}

	test.each(["ios", "android"])(
		"links the player on %s, and CarPlay only on iOS",
		async (platform) => {
			const { dependencies } = await runAutolinking(
				"react-native-config",
				platform,
			);

			expect(dependencies).toHaveProperty("react-native-track-player");
			expect("react-native-carplay" in dependencies).toBe(
				platform === "ios",
			);
		},
	);

	test.each(["apple", "android"])(
		"links the Expo modules for %s",
		async (platform) => {
			const { modules } = await runAutolinking("resolve", platform);

			expect(modules.map(({ packageName }) => packageName)).toEqual(
				expect.arrayContaining([
					"expo-dev-launcher",
					"expo-document-picker",
					"expo-file-system",
					"expo-secure-store",
				]),
			);
		},
	);
});
