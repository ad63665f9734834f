module.exports = (api) => {
  // Metro's `inlineRequires` leaves default imports eager, and with them every component of react-native-web.
  if (!api.env("test")) return { presets: [["babel-preset-expo", { web: { lazyImports: () => true } }]] };
  return {
    // Jest compiles and evaluates a module only when a test first uses it. Testing libraries register hooks on import.
    presets: [["babel-preset-expo", { lazyImports: (specifier) => !specifier.includes("testing-library") }]],
    // Metro implements `import()` itself; Jest runs CommonJS and needs it compiled to `require`.
    plugins: ["@babel/plugin-transform-dynamic-import"],
  };
};
