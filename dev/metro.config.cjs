const { getDefaultConfig } = require("expo/metro-config");

const productConfig = require("../frontend/metro.config.js");

const config = getDefaultConfig(__dirname);
// Modules are evaluated in the same order as in a release build.
config.transformer.getTransformOptions = productConfig.transformer.getTransformOptions;

module.exports = config;
