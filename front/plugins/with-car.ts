import {
	appendFileSync,
	mkdirSync,
	readFileSync,
	writeFileSync,
} from "node:fs";
import { join } from "node:path";
import {
	AndroidConfig,
	type ConfigPlugin,
	IOSConfig,
	withAndroidManifest,
	withDangerousMod,
	withInfoPlist,
	withPlugins,
} from "expo/config-plugins";

const DELEGATE_FILE_NAME = "CarSceneDelegate.swift";
const CARPLAY_IMPORT = '#import "RNCarPlay.h"';
const AUTOMOTIVE_APP_XML = `<?xml version="1.0" encoding="utf-8"?>
<automotiveApp>
  <uses name="media" />
</automotiveApp>
`;

const withCarScene: ConfigPlugin = (config) =>
	withInfoPlist(config, (mod) => {
		const manifest = mod.modResults.UIApplicationSceneManifest as
			| { UISceneConfigurations: Record<string, object[]> }
			| undefined;
		if (!manifest)
			throw new Error(
				"UIApplicationSceneManifest is missing: list with-car before expo-build-properties, and set ios.enableSceneSupport",
			);
		manifest.UISceneConfigurations.CPTemplateApplicationSceneSessionRoleApplication =
			[
				{
					UISceneClassName: "CPTemplateApplicationScene",
					UISceneConfigurationName: "CarPlay",
					UISceneDelegateClassName:
						"$(PRODUCT_MODULE_NAME).CarSceneDelegate",
				},
			];
		return mod;
	});

const withCarSceneDelegate: ConfigPlugin = (config) =>
	IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
		filePath: DELEGATE_FILE_NAME,
		contents: readFileSync(join(__dirname, DELEGATE_FILE_NAME), "utf8"),
		overwrite: true,
	});

/** The library is Objective-C with no module map, so Swift sees it only through the bridging header. */
const withCarPlayImport: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		"ios",
		(mod) => {
			const { platformProjectRoot, projectName } = mod.modRequest;
			const headerPath = join(
				platformProjectRoot,
				`${projectName}/${projectName}-Bridging-Header.h`,
			);
			if (!readFileSync(headerPath, "utf8").includes(CARPLAY_IMPORT))
				appendFileSync(headerPath, `\n${CARPLAY_IMPORT}\n`);
			return mod;
		},
	]);

const withAutomotiveMetaData: ConfigPlugin = (config) =>
	withAndroidManifest(config, (mod) => {
		AndroidConfig.Manifest.addMetaDataItemToMainApplication(
			AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
			"com.google.android.gms.car.application",
			"@xml/automotive_app_desc",
			"resource",
		);
		return mod;
	});

const withAutomotiveResource: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		"android",
		(mod) => {
			const directory = join(
				mod.modRequest.platformProjectRoot,
				"app/src/main/res/xml",
			);
			mkdirSync(directory, { recursive: true });
			writeFileSync(
				join(directory, "automotive_app_desc.xml"),
				AUTOMOTIVE_APP_XML,
			);
			return mod;
		},
	]);

/** Declares the app to CarPlay and Android Auto. */
const withCar: ConfigPlugin = (config) =>
	withPlugins(config, [
		withCarScene,
		withCarSceneDelegate,
		withCarPlayImport,
		withAutomotiveMetaData,
		withAutomotiveResource,
	]);

export default withCar;
