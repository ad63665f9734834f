import { fileURLToPath } from "node:url";

import { findFreePort } from "./freePort";
import { startListeningProcess } from "./processes";

const ENTRY_PATH = fileURLToPath(new URL("../../src/main.ts", import.meta.url));

/** Runs the production entry point as a separate process. */
export async function startServerProcess(environment: Record<string, string | undefined>, nodeFlags: string[] = []) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = await startListeningProcess(process.execPath, [...nodeFlags, "--import", "tsx", ENTRY_PATH], {
    port,
    environment: { ...environment, PUBLIC_URL: url, HOST: "127.0.0.1", PORT: String(port) },
  });
  return { url, ...serverProcess };
}
