// Starts the server in the given directory, signs in over SMTP, uploads files, loads the web app, and then runs the
// operator commands on that data.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { promisify } from "node:util";

import { createTestImage, createTestVoice, uploadMedia } from "../backend/test/support/media";
import { startBenchServer, type BenchServer } from "../bench/support/benchServer";
import { createScratchDirectory, runWithCleanup } from "../bench/support/cleanup";

async function checkRequests(server: BenchServer): Promise<void> {
  const user = await server.createUser();
  assert.equal((await uploadMedia(user, await createTestImage({ width: 80 }))).width, 80);
  assert.equal((await uploadMedia(user, await createTestVoice(), "audio")).kind, "audio");
  assert.match(await (await fetch(`${server.url}/chat`)).text(), /<title>Moonthread<\/title>/);
}

/** Returns the standard output of `npm run scriptName`, and rejects unless the exit code is 0. */
async function runScript(scriptName: string, settings: Record<string, string>): Promise<string> {
  const env = { ...process.env, ...settings };
  return (await promisify(execFile)("npm", ["run", "--silent", scriptName], { env })).stdout;
}

async function checkOperatorCommands({ url, sharedEnvironment }: BenchServer): Promise<void> {
  const settings = { ...sharedEnvironment, PUBLIC_URL: url, SMTP_URL: "smtp://127.0.0.1" };
  const verifiedPattern = /^Checked [1-9]\d* stored parts; 0 failed/;
  assert.match(await runScript("restore:finish", settings), /^The restore is finished/);
  assert.match(await runScript("media:verify", settings), verifiedPattern);

  const emptyStoreSettings = { ...settings, MEDIA_DIR: await createScratchDirectory() };
  await assert.rejects(runScript("media:verify", emptyStoreSettings), { code: 1, stderr: /blob \S+ is missing/ });

  const newKeySettings = { ...settings, MASTER_KEY: randomBytes(32).toString("base64") };
  const rotationSettings = { ...newKeySettings, PREVIOUS_MASTER_KEY: sharedEnvironment.MASTER_KEY };
  await assert.rejects(runScript("media:verify", newKeySettings), { code: 1, stderr: /MASTER_KEY is not the key/ });
  assert.match(await runScript("key:rotate", rotationSettings), /^Wrapped [1-9]\d* file keys/);
  assert.match(await runScript("media:verify", newKeySettings), verifiedPattern);
}

process.chdir(process.argv[2] ?? ".");
await runWithCleanup(async () => {
  const server = await startBenchServer();
  await checkRequests(server);
  await server.process.stop();
  await checkOperatorCommands(server);
});
console.log("The production build and its operator commands run outside the checkout.");
process.exit();
