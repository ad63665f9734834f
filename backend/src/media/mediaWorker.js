// The worker's entry when the server runs from source, because a worker thread does not inherit a TypeScript loader.
// The build emits processing/tasks.ts under this file's name.
import { register } from "tsx/esm/api";

register();

/** @public Piscina looks these up by name. */
export const { processUpload, processPoster } = await import("./processing/tasks.ts");
