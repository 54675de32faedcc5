// Expo compiles only this file, so the TypeScript that it imports needs a loader.
import "tsx/cjs";

export { default } from "@cratewell/front/app.config";
