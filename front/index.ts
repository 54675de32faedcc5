import { getServerUrl } from "./src/platform/server-url";
import { startApp } from "./src/start-app";

startApp({ serverUrl: getServerUrl() });
