import { generateKeyPairSync, hash, randomUUID } from "node:crypto";

import { startServerForFile, startServerForTest } from "@moonthread/backend/test/support/fixtures";
import { findFreePort } from "@moonthread/backend/test/support/freePort";
import { api, buildRoutePath } from "@moonthread/core";
import { SignJWT } from "jose";
import { afterAll, describe, expect, test } from "vitest";

import { OIDC_CLIENT_ID, startOidcProvider } from "../../dev/server/oidcProvider";

const port = await findFreePort();
const provider = await startOidcProvider(await findFreePort(), `http://127.0.0.1:${port}`);
afterAll(() => provider.stop());
const server = await startServerForFile({ environment: { ...provider.environment, PORT: String(port) } });

function signIn(body) {
  return server.anonymousClient.request(api.signInSocially, { body });
}

describe("an ID token", () => {
  function createIdToken(claims = {}, privateKey = provider.privateKey) {
    const nowSec = Math.floor(Date.now() / 1000);
    const defaults = {
      iss: provider.issuer,
      aud: OIDC_CLIENT_ID,
      sub: randomUUID(),
      jti: randomUUID(),
      nonce: "nonce",
    };
    return new SignJWT({ ...defaults, iat: nowSec, exp: nowSec + 600, ...claims })
      .setProtectedHeader({ alg: "RS256" })
      .sign(privateKey);
  }

  test("signs in once", async () => {
    const body = { idToken: await createIdToken(), nonce: "nonce" };
    expect([(await signIn(body)).status, (await signIn(body)).status]).toEqual([200, 400]);
  });

  test("signs in when the issuer setting has a trailing slash", async () => {
    const { anonymousClient } = await startServerForTest({
      environment: { ...provider.environment, OIDC_TEST_ISSUER: `${provider.issuer}/` },
    });
    const body = { idToken: await createIdToken(), nonce: "nonce" };
    expect((await anonymousClient.request(api.signInSocially, { body })).status).toBe(200);
  });

  test.each([
    ["another audience", { aud: "other-app" }],
    ["another nonce", { nonce: "other" }],
    ["another issuer", { iss: "https://issuer.example" }],
    ["an expiry in the past", { exp: 1 }],
  ])("with %s is refused", async (_description, claims) => {
    const { body } = await signIn({ provider: "test", idToken: await createIdToken(claims), nonce: "nonce" });
    expect(body.error.code).toBe("invalid_code");
  });

  test("signed with another key is refused", async () => {
    const idToken = await createIdToken({}, generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey);
    expect((await signIn({ idToken, nonce: "nonce" })).body.error.code).toBe("invalid_code");
  });

  test.each([
    [true, true],
    ["true", true],
    ["false", false],
    [undefined, false],
  ])("with email_verified %j joins the address's account: %s", async (isVerified, expectsJoin) => {
    const user = await server.createUser();
    const { body } = await signIn({
      idToken: await createIdToken({ email: user.email, email_verified: isVerified }),
      nonce: "nonce",
    });
    expect(body.user.id === user.id).toBe(expectsJoin);
  });

  test("keeps its account when its address changes to another user's", async () => {
    const [sub, otherUser] = [randomUUID(), await server.createUser()];
    const first = await signIn({ idToken: await createIdToken({ sub }), nonce: "nonce" });
    const second = await signIn({
      idToken: await createIdToken({ sub, email: otherUser.email, email_verified: true }),
      nonce: "nonce",
    });
    expect(second.body.user.id).toBe(first.body.user.id);
  });
});

describe("the relay", () => {
  const query = { provider: "test", state: "state", code_challenge: hash("sha256", "verifier", "base64url") };

  /** Follows the redirects as a phone's browser would, and returns the code that the app receives. */
  async function obtainCode() {
    const cookies = new Map();
    let url = new URL(
      buildRoutePath(api.startSocialSignIn, { query: { ...query, redirect_uri: "moonthread://auth-callback" } }),
      server.url,
    );
    while (url.protocol === "http:") {
      if (url.pathname.startsWith("/interaction/")) url.searchParams.set("email", "mei@example.com");
      const response = await fetch(url, { redirect: "manual", headers: { cookie: [...cookies.values()].join("; ") } });
      expect(response.status).toBe(303);
      for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
      url = new URL(response.headers.get("location"), url);
    }
    return url.searchParams.get("code");
  }

  test("gives the app's scheme a code that works once", async () => {
    const body = { code: await obtainCode(), codeVerifier: "verifier" };
    expect([(await signIn(body)).status, (await signIn(body)).status]).toEqual([200, 400]);
  });

  test("refuses a code with another PKCE verifier", async () => {
    expect((await signIn({ code: await obtainCode(), codeVerifier: "other" })).status).toBe(400);
  });

  test("refuses a redirect URI that is not the app's", async () => {
    const input = { query: { ...query, redirect_uri: `${server.url}/elsewhere` } };
    expect((await server.anonymousClient.request(api.startSocialSignIn, input)).status).toBe(400);
  });
});
