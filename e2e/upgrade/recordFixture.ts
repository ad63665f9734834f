// Records what this version stores, for browser/upgrade.spec.ts: `npm run fixture:record`.
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { createTestImage } from "@moonthread/backend/test/support/media";
import { createSampleRecords } from "@moonthread/backend/test/support/sampleRecords";

import manifest from "../../package.json" with { type: "json" };
import { getVisibleText, openTab } from "../support/actions";
import { getComposer, typeAndSend } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { addPhotos, getTextField, openNewMemory } from "../support/memoryEditor";
import { readDeviceStorage } from "./deviceStorage";

test("record the stored formats", async ({ server, openApp }) => {
  const { userA, userB } = await server.createCouple("2024-05-20");
  const { photoBytes, albumItem } = await createSampleRecords(userA, "stored");
  await server.waitForJobs();

  const page = await openApp(userA, "/chat");
  await getVisibleText(page, /stored message/)
    .first()
    .waitFor();
  await page.routeWebSocket("**/api/socket", (socket) => socket.close());
  await page.goto("/anniversaries/editor");
  await getVisibleText(page, "Offline").waitFor();
  await page.getByLabel("Title").fill("queued day");
  await page.getByRole("button", { name: "Save for the two of us" }).click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("queueKey");
  await page.goto("/");
  await openNewMemory(page);
  await getTextField(page).fill("queued memory");
  await addPhotos(page, [await createTestImage()]);
  await page.getByRole("button", { name: "Save for the two of us" }).click();
  await openTab(page, "Chat");
  await typeAndSend(page, "queued message");
  await getComposer(page).fill("drafted message");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("drafted message");

  // Without `recursive`, this fails rather than replace a released fixture.
  const directory = join(import.meta.dirname, "releases", manifest.version);
  mkdirSync(directory);
  const { DATABASE_URL, MEDIA_DIR, MASTER_KEY } = server.sharedEnvironment;
  execFileSync("pg_dump", ["--format=custom", "--no-owner", "--file", join(directory, "database.dump"), DATABASE_URL]);
  cpSync(MEDIA_DIR, join(directory, "media"), { recursive: true });
  const fixture = {
    recordedAt: server.clock.now(),
    masterKey: MASTER_KEY,
    partnerToken: userB.token,
    uploaderToken: userA.token,
    albumPhoto: { objectKey: albumItem.media.objectKey, base64: photoBytes.toString("base64") },
    deviceStorage: await readDeviceStorage(page),
  };
  writeFileSync(join(directory, "fixture.json"), JSON.stringify(fixture, null, 2));
});
