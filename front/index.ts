import { startInstallation } from "./src/platform/installation/start-installation";
import { getServerUrl } from "./src/platform/server-url";
import { startApp } from "./src/start-app";

const clientPromise = startApp({ serverUrl: getServerUrl() });
startInstallation(clientPromise);
