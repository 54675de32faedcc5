const { cpSync } = require("node:fs");
const { join } = require("node:path");

// Expo requires the public directory to be inside the project.
cpSync(join(__dirname, "../../front/public"), join(__dirname, "public"), {
	recursive: true,
});

module.exports = require("@cratewell/front/metro.config");
