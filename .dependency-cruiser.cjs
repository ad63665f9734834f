const PRODUCT_CODE = "^(core/src|backend/src|frontend/(src|device|index\\.ts))";

module.exports = {
  forbidden: [
    { name: "no-cycles", severity: "error", from: {}, to: { circular: true } },
    {
      name: "core-is-platform-neutral",
      severity: "error",
      from: { path: "^core/src" },
      to: { pathNot: "^core/src|(^|node_modules/)(lunar-javascript|moment|unicode-segmenter|yup)(/|$)" },
    },
    {
      name: "core-base-has-no-schemas-or-lunar-tables",
      severity: "error",
      from: { path: "^core/src/base\\.ts$" },
      to: { path: "(^|node_modules/)(lunar-javascript|yup)(/|$)", reachable: true },
    },
    { name: "app-does-not-import-server", severity: "error", from: { path: "^frontend" }, to: { path: "^backend" } },
    { name: "server-does-not-import-app", severity: "error", from: { path: "^backend" }, to: { path: "^frontend" } },
    {
      name: "product-does-not-import-dev-or-tests",
      severity: "error",
      from: { path: PRODUCT_CODE },
      to: { path: "^(dev|e2e|bench|(core|backend|frontend)/test)/" },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^\\w+/(dist|\\.expo|\\.output|\\.data)/" },
    tsConfig: { fileName: "tsconfig.imports.json" },
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "require", "node", "default"] },
  },
};
