module.exports = {
  presets: ["babel-preset-expo"],
  // Metro implements `import()` itself; Jest runs CommonJS and needs it compiled to `require`.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
