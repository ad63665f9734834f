const { availableParallelism } = require("node:os");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// A module is evaluated when it is first used, so start-up pays only for what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// The default leaves one core idle, which doubles a first build on two.
config.maxWorkers = availableParallelism();

module.exports = config;
