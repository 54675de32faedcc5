// Writes dist/sw.js, which keeps every file of the web build so that the app starts with no network.
import { join } from "node:path";
import { build } from "esbuild";
import { generateSW } from "workbox-build";

const WEB_DIRECTORY = join(import.meta.dirname, "../dist");

await build({
	entryPoints: [
		join(import.meta.dirname, "../src/platform/installation/sw-routes.ts"),
	],
	outdir: WEB_DIRECTORY,
});

const { warnings } = await generateSW({
	globDirectory: WEB_DIRECTORY,
	globPatterns: ["**/*"],
	// Replaces the default, which would skip the fonts that Expo puts under assets/node_modules.
	globIgnores: ["metadata.json"],
	swDest: join(WEB_DIRECTORY, "sw.js"),
	inlineWorkboxRuntime: true,
	importScripts: ["/sw-routes.js"],
	sourcemap: false,
	maximumFileSizeToCacheInBytes: 20_000_000,
	// Files with a content hash in their name come from the HTTP cache, so no bundle is sent twice.
	dontCacheBustURLsMatching: /[0-9a-f]{32}/,
	navigateFallback: "/index.html",
	navigateFallbackDenylist: [/^\/api(\/|$)/],
	clientsClaim: true,
	// A new version must wait, because activating it deletes the chunks that open pages still load.
	skipWaiting: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
