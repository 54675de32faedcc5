import { type ConfigPlugin, withInfoPlist } from "expo/config-plugins";

/** expo-build-properties throws on a manifest that has the car scene of an earlier prebuild. */
const withSceneManifestReset: ConfigPlugin = (config) =>
	withInfoPlist(config, (mod) => {
		delete mod.modResults.UIApplicationSceneManifest;
		return mod;
	});

export default withSceneManifestReset;
