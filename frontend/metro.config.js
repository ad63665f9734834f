const { availableParallelism } = require("node:os");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// A module is evaluated when it is first used, so start-up pays only for what Home needs.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  // `lazyImports` in babel.config.js applies only where Babel compiles the imports.
  transform: { experimentalImportSupport: platform !== "web", inlineRequires: true },
});
// Lucide's DOM package draws the same icons. Through react-native-svg, every stroke would be a component of its own.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const webModuleName = moduleName.replace(/^lucide-react-native\//, "lucide-react/");
  return context.resolveRequest(context, platform === "web" ? webModuleName : moduleName, platform);
};
// The default leaves one core idle, which doubles a first build on two.
config.maxWorkers = availableParallelism();

module.exports = config;
