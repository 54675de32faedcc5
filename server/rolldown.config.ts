import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { defineConfig } from "rolldown";

const ENTRY_FILE = /^(main|operator)\.ts$|\.worker\.ts$/;

const entryPaths = readdirSync("src", {
	recursive: true,
	encoding: "utf8",
}).filter((path) => ENTRY_FILE.test(path));

export default defineConfig({
	input: Object.fromEntries(
		entryPaths.map((path) => [basename(path, ".ts"), join("./src", path)]),
	),
	platform: "node",
	// Workspace packages and the decorator helpers are bundled. npm packages stay external.
	external: (id, importer) =>
		importer !== undefined &&
		/^[@a-z]/.test(id) &&
		!/^@(cratewell|oxc-project)\//.test(id),
	// A flat directory lets a module find its worker at `./name.worker.js`.
	output: {
		dir: "dist",
		format: "esm",
		cleanDir: true,
		keepNames: true,
		sourcemap: true,
	},
});
