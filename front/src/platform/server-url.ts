import Constants from "expo-constants";

export function getServerUrl(): string {
	const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
	if (typeof serverUrl !== "string")
		throw new Error("extra.serverUrl is missing from the app config");
	return serverUrl;
}
