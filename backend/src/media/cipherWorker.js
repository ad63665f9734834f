// Like mediaWorker.js. The build emits storage/cipherTasks.ts under this file's name.
import { register } from "tsx/esm/api";

register();

/** @public Piscina looks these up by name. */
export const { encryptBlock, decryptBlock } = await import("./storage/cipherTasks.ts");
