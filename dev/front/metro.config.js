const { cpSync } = require("node:fs");
const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Expo requires the public directory to be inside the project.
cpSync(join(__dirname, "../../front/public"), join(__dirname, "public"), {
	recursive: true,
});

module.exports = {
	// Metro's cache keys hold paths relative to the project root, so front's root lets both builds share the cache.
	...require("@cratewell/front/metro.config"),
	// Rewrites a native build's request for the entry to this project's entry.
	server: getDefaultConfig(__dirname).server,
};
