const { getDefaultConfig } = require("expo/metro-config");

const productConfig = require("../frontend/metro.config.js");

const config = getDefaultConfig(__dirname);
// Modules are resolved and evaluated as in a release build.
config.transformer.getTransformOptions = productConfig.transformer.getTransformOptions;
config.resolver.resolveRequest = productConfig.resolver.resolveRequest;

module.exports = config;
