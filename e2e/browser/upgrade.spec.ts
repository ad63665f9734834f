import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { createTestDatabase } from "@moonthread/backend/test/support/database";
import { downloadMedia } from "@moonthread/backend/test/support/media";
import { TestClient } from "@moonthread/backend/test/support/TestClient";
import { TestClock } from "@moonthread/backend/test/support/TestClock";
import { api } from "@moonthread/core";

import { getComposer } from "../support/chat";
import { expect, test as base } from "../support/fixtures";
import { writeDeviceStorage } from "../upgrade/deviceStorage";

const RELEASES_DIRECTORY = join(import.meta.dirname, "../upgrade/releases");

for (const version of readdirSync(RELEASES_DIRECTORY)) {
  const directory = join(RELEASES_DIRECTORY, version);
  const fixture = JSON.parse(readFileSync(join(directory, "fixture.json"), "utf8"));

  const test = base.extend({
    async serverOptions({ serverOptions }, provide, testInfo) {
      const database = await createTestDatabase("template0");
      execFileSync("pg_restore", [
        "--no-owner",
        "--exit-on-error",
        "--dbname",
        database.url,
        join(directory, "database.dump"),
      ]);
      const mediaDirectory = testInfo.outputPath("media");
      cpSync(join(directory, "media"), mediaDirectory, { recursive: true });
      const clock = new TestClock();
      clock.setTime(fixture.recordedAt);
      const environment = { DATABASE_URL: database.url, MEDIA_DIR: mediaDirectory, MASTER_KEY: fixture.masterKey };
      await provide({ ...serverOptions, clock, environment });
      await database.drop();
    },
  });

  test(`a file stored by ${version} comes back byte for byte`, async ({ server }) => {
    const bytes = await downloadMedia(
      new TestClient(server.url, fixture.uploaderToken),
      fixture.albumPhoto.objectKey,
      "original",
    );
    expect(bytes.toString("base64")).toBe(fixture.albumPhoto.base64);
  });

  test(`the records, outbox and drafts stored by ${version} open whole`, async ({ server, openApp }) => {
    const page = await openApp(null, "/api/health");
    await writeDeviceStorage(page, fixture.deviceStorage);
    await page.goto("/chat");
    await expect(getComposer(page)).toHaveValue("drafted message");

    const partner = new TestClient(server.url, fixture.partnerToken);
    const listTexts = async (route) => (await partner.call(route)).items.map((item) => item.text ?? item.title).sort();
    await expect.poll(() => listTexts(api.listMessages)).toEqual(["queued message", "stored message"]);
    await expect.poll(() => listTexts(api.listAnniversaries)).toEqual(["queued day", "stored day"]);
    await expect.poll(() => listTexts(api.listMemories)).toEqual(["queued memory", "stored memory"]);
    expect((await partner.call(api.listMemories)).items.map((memory) => memory.media.length)).toEqual([1, 1]);
  });
}
