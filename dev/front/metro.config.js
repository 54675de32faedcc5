module.exports = require("@cratewell/front/metro.config");
