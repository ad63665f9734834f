import { rm } from "node:fs/promises";

import { build } from "esbuild";

import manifest from "./package.json" with { type: "json" };

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: {
    main: "src/main.ts",
    finishRestore: "src/commands/finishRestore.ts",
    mediaWorker: "src/media/processing/tasks.ts",
    cipherWorker: "src/media/storage/cipherTasks.ts",
    verifyMedia: "src/commands/verifyMedia.ts",
    rotateMasterKey: "src/commands/rotateMasterKey.ts",
  },
  outdir: "dist",
  bundle: true,
  // Keeps dynamic imports lazy, so a decoder is loaded only when a file needs it.
  splitting: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  // The core workspace is TypeScript source, so it is bundled; every other dependency loads from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "@moonthread/core"),
});
