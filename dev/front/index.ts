import "@expo/metro-runtime";
import { getServerUrl } from "@cratewell/front/src/platform/server-url";
import { startApp } from "@cratewell/front/src/start-app";

startApp({ serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? getServerUrl() });
