const { getDefaultConfig } = require("expo/metro-config");

// The working directory is the project root, so dev/front can share this file.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push("woff2");

module.exports = config;
