module.exports = require("@cratewell/front/babel.config");
