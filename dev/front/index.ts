import "@expo/metro-runtime";
import { getServerUrl } from "@cratewell/front/src/platform/server-url";
import { startApp } from "@cratewell/front/src/start-app";
import { createSandboxBilling } from "./sandbox-billing";

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? getServerUrl();

startApp({
	serverUrl,
	createBillingService: ({ email }) => createSandboxBilling(serverUrl, email),
});
