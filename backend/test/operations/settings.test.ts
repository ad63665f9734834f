import { execSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import manifest from "../../../package.json";
import { readSettings } from "../../src/settings/settings";
import { findFreePort } from "../support/freePort";
import { startTestServer } from "../support/testServer";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://moonthread@127.0.0.1/moonthread",
  PUBLIC_URL: "https://moonthread.example/",
  MASTER_KEY: Buffer.alloc(32, 1).toString("base64"),
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "Moonthread <hello@moonthread.example>",
};
const BUCKET_ENVIRONMENT = { S3_BUCKET: "media", S3_ACCESS_KEY_ID: "id", S3_SECRET_ACCESS_KEY: "secret" };

test.each(Object.keys(VALID_ENVIRONMENT))("a missing %s is named, with what to set", (name) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: " " })).toThrow(`${name} is missing: set it to `);
});

test.each([
  ["MASTER_KEY", "c2hvcnQ="],
  ["PUBLIC_URL", "moonthread.example"],
  ["PORT", "70000"],
  ["RATE_LIMIT_SCALE", "0"],
  ["TRUSTED_PROXIES", "proxy.example"],
  ["LOG_LEVEL", "loud"],
  ["PREVIOUS_MASTER_KEY", "c2hvcnQ="],
  ["PUBLIC_URL", "https://example.com/moonthread"],
  ["WEB_ORIGINS", "app.moonthread.example"],
  ["MODERATOR_EMAILS", "Ana <ana@example.com>"],
  ["MODERATOR_EMAILS", '["ana@example.com"]'],
  ["MAIL_FROM", '"Moonthread <hello@moonthread.example>"'],
  ["SMTP_URL", "smtp://user:12/ab@mail.example"],
  ["DATABASE_URL", "postgres://user:12#ab@127.0.0.1/moonthread"],
  ["MEDIA_DIR", "~/media"],
  ["MEDIA_DIR", "$HOME/media"],
  ["STORAGE_QUOTA_BYTES", "50GB"],
  ["STORAGE_QUOTA_BYTES", "1.5"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid: set it to `);
});

test("surrounding whitespace and a trailing slash are ignored", () => {
  const settings = readSettings({ ...VALID_ENVIRONMENT, PUBLIC_URL: " https://moonthread.example/\r" });
  expect(settings.publicUrl).toBe("https://moonthread.example");
});

test("web origins are read as a browser sends them", () => {
  const settings = readSettings({ ...VALID_ENVIRONMENT, WEB_ORIGINS: "https://App.example/, https://www.example:443" });
  expect(settings.webOrigins).toEqual(["https://app.example", "https://www.example"]);
});

test.each(["https://store.example/storage/s3", "https://store.example/storage/s3/"])(
  "the bucket follows the whole path of S3_ENDPOINT=%s",
  (endpoint) => {
    const { store } = readSettings({ ...VALID_ENVIRONMENT, ...BUCKET_ENVIRONMENT, S3_ENDPOINT: endpoint }).media;
    expect(store).toMatchObject({ endpoint: "https://store.example/storage/s3/media" });
  },
);

test("an S3_ENDPOINT that ends in the bucket names the same objects as in release 1.0.0", () => {
  const endpoint = "https://store.example/media";
  const { store } = readSettings({ ...VALID_ENVIRONMENT, ...BUCKET_ENVIRONMENT, S3_ENDPOINT: endpoint }).media;
  expect(store).toMatchObject({ endpoint });
});

test("a bucket without an endpoint is refused, and not replaced by the local disk", () => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, ...BUCKET_ENVIRONMENT })).toThrow("S3_ENDPOINT is missing");
});

// Node 20's own --env-file silently drops the setting that follows each of these.
test("npm start reads the settings after a BOM, a line of spaces and an indented comment", async () => {
  const path = join(tmpdir(), `${randomUUID()}.env`);
  await writeFile(path, "\uFEFFFIRST=1\r\n  \r\nSECOND=2\r\n  # note\r\nTHIRD=3\r\n");
  onTestFinished(() => rm(path));
  const printOption = `--print "process.env.FIRST + process.env.SECOND + process.env.THIRD"`;
  const command = manifest.scripts.start.replace("backend/dist/main.js", printOption);
  expect(String(execSync(command, { env: { ...process.env, DOTENV_CONFIG_PATH: path } }))).toBe("123\n");
});

test("an unreachable database stops the start with what to do", async () => {
  const environment = { DATABASE_URL: `postgres://moonthread@127.0.0.1:${await findFreePort()}/moonthread` };
  await expect(startTestServer({ environment })).rejects.toThrow("start it, or correct DATABASE_URL.");
});
