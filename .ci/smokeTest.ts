// Starts the server in the given directory, then signs in over SMTP, uploads a photo and loads the web app.
import assert from "node:assert/strict";

import { createTestImage, createTestVoice, uploadMedia } from "../backend/test/support/media";
import { startBenchServer } from "../bench/support/benchServer";
import { runWithCleanup } from "../bench/support/cleanup";

process.chdir(process.argv[2] ?? ".");
await runWithCleanup(async () => {
  const server = await startBenchServer();
  const user = await server.createUser();
  assert.equal((await uploadMedia(user, await createTestImage({ width: 80 }))).width, 80);
  assert.equal((await uploadMedia(user, await createTestVoice(), "audio")).kind, "audio");
  assert.match(await (await fetch(`${server.url}/chat`)).text(), /<title>Moonthread<\/title>/);
});
console.log("The production build runs outside the checkout.");
process.exit();
