import { expect, test } from "vitest";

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
])("%s=%s is refused by name", (name, value) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid: set it to `);
});

test("surrounding whitespace and a trailing slash are ignored", () => {
  const settings = readSettings({ ...VALID_ENVIRONMENT, PUBLIC_URL: " https://moonthread.example/\r" });
  expect(settings.publicUrl).toBe("https://moonthread.example");
});

test("an unreachable database stops the start with what to do", async () => {
  const environment = { DATABASE_URL: `postgres://moonthread@127.0.0.1:${await findFreePort()}/moonthread` };
  await expect(startTestServer({ environment })).rejects.toThrow("start it, or correct DATABASE_URL.");
});
