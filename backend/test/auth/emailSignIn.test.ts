import { randomUUID } from "node:crypto";

import { api, DAY_MS, MINUTE_MS, SOCKET_CLOSE_UNAUTHENTICATED } from "@moonthread/core";
import { describe, expect, test } from "vitest";

import { startServerForFile, startServerForTest } from "../support/fixtures";

const server = await startServerForFile();

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.anonymousClient.call(api.requestEmailCode, { body: { email } });
  return { email, code: server.readSignInCode(email) };
}

function verifyCode(body) {
  return server.anonymousClient.request(api.verifyEmailCode, { body });
}

async function submitWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === "000000" ? "000001" : "000000";
  await Promise.all(Array.from({ length: attemptCount }, () => verifyCode({ email, code: wrongCode })));
}

describe("sign-in codes", () => {
  test("a correct code creates an account with no nickname", async () => {
    const credentials = await requestCode();
    const { body } = await verifyCode(credentials);
    expect(body.user).toMatchObject({ email: credentials.email, nickname: "", coupleId: null });
  });

  test("an address ignores case and outer spaces", async () => {
    const user = await server.createUser();
    const { code } = await requestCode(user.email);
    const { body } = await verifyCode({ email: ` ${user.email.toUpperCase()} `, code });
    expect(body.user.id).toBe(user.id);
  });

  test("a code ignores spaces, dashes and full-width forms", async () => {
    const { email, code } = await requestCode();
    const fullWidthCode = code.replace(/\d/g, (digit) => String.fromCodePoint(0xff10 + Number(digit)));
    const { status } = await verifyCode({ email, code: `${fullWidthCode.slice(0, 3)} – ${code.slice(3)}` });
    expect(status).toBe(200);
  });

  test("a code works once, also when submitted concurrently", async () => {
    const credentials = await requestCode();
    const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials), verifyCode(credentials)]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong attempts the correct code answers %i", async (attemptCount, expectedStatus) => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, attemptCount);
    expect((await verifyCode(credentials)).status).toBe(expectedStatus);
  });

  test("a code expires after ten minutes", async () => {
    const credentials = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await verifyCode(credentials)).body.error.code).toBe("invalid_code");
  });

  test("the eleventh request for an address within an hour is refused with the limit", async () => {
    const { anonymousClient } = await startServerForTest({ environment: { RATE_LIMIT_SCALE: "1" } });
    const input = { body: { email: "mei@example.com" } };
    for (let index = 0; index < 10; index++) await anonymousClient.call(api.requestEmailCode, input);
    await expect(anonymousClient.call(api.requestEmailCode, input)).rejects.toThrow("limit of 10 codes");
  });

  test.each(["", "mei", "mei@", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
    "the address %j is refused",
    async (email) => {
      expect((await server.anonymousClient.request(api.requestEmailCode, { body: { email } })).status).toBe(400);
    },
  );
});

describe("sessions", () => {
  test("each use extends a session", async () => {
    const user = await server.createUser();
    server.clock.advanceTime(179 * DAY_MS);
    await user.call(api.getMe);
    server.clock.advanceTime(179 * DAY_MS);
    expect((await user.request(api.getMe)).status).toBe(200);
  });

  test("a session expires 180 days after its last use", async () => {
    const user = await server.createUser();
    server.clock.advanceTime(180 * DAY_MS);
    expect((await user.request(api.getMe)).status).toBe(401);
  });

  test("signing out closes the session's socket", async () => {
    const user = await server.createUser();
    const socket = await user.openSocket();
    await user.call(api.signOut);
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHENTICATED);
  });

  test("signing out revokes only the requesting device", async () => {
    const phone = await server.createUser();
    const tablet = await server.signIn(phone.email);
    await phone.call(api.signOut);
    expect([(await phone.request(api.getMe)).status, (await tablet.request(api.getMe)).status]).toEqual([401, 200]);
  });
});
