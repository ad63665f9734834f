import { build } from "esbuild";

import manifest from "./package.json" with { type: "json" };

await build({
  entryPoints: { main: "src/main.ts" },
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  // The core workspace is TypeScript source, so it is bundled; every other dependency loads from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "@moonthread/core"),
});
