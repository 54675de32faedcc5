import {
	type ConfigPlugin,
	withAndroidManifest,
	withInfoPlist,
} from "expo/config-plugins";

/** Stops a native build that would crash at launch. The web build needs no address, and runs no mod. */
const withServerUrlCheck: ConfigPlugin = (config) => {
	function assertServerUrl<Mod>(mod: Mod): Mod {
		if (!config.extra?.serverUrl)
			throw new Error(
				"APP_SERVER_URL is not set: put the server's address in front/.env",
			);
		return mod;
	}
	return withInfoPlist(
		withAndroidManifest(config, assertServerUrl),
		assertServerUrl,
	);
};

export default withServerUrlCheck;
