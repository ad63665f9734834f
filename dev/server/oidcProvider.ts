import { generateKeyPairSync, randomUUID, type KeyObject } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";

import { api, buildRoutePath } from "@moonthread/core";
import Provider from "oidc-provider";

export const OIDC_CLIENT_ID = "moonthread";

const LIFETIME_SEC = 600;

const SIGN_IN_PAGE = `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Test ID</title>
<body style="font: 16px/2 system-ui; margin: 32px"><h1>Test ID</h1>
<p>A stand-in OpenID Connect provider. An address that starts with "unverified+" is reported without that prefix, as unverified.</p>
<form><label>Address <input name="email" autofocus></label> <button>Allow</button> <button name="cancel" value="1">Cancel</button></form>`;

export interface OidcStandIn {
  issuer: string;
  /** Signs its ID tokens. */
  privateKey: KeyObject;
  /** The settings that make a Moonthread server use it. */
  environment: Record<string, string>;
  stop(): void;
}

async function handleInteraction(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { searchParams } = new URL(request.url ?? "", provider.issuer);
  const accountId = searchParams.get("email");
  if (searchParams.has("cancel")) return provider.interactionFinished(request, response, { error: "access_denied" });
  if (!accountId) return void response.writeHead(200, { "content-type": "text/html" }).end(SIGN_IN_PAGE);
  const grant = new provider.Grant({ accountId, clientId: OIDC_CLIENT_ID });
  grant.addOIDCScope("openid email");
  return provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** A real OpenID Connect server on loopback that signs in any address without a password. */
export async function startOidcProvider(port: number, publicUrl: string): Promise<OidcStandIn> {
  const issuer = `http://127.0.0.1:${port}`;
  const clientSecret = randomUUID();
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: OIDC_CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [publicUrl + buildRoutePath(api.receiveProviderRedirect)],
      },
    ],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [randomUUID()] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    claims: { email: ["email", "email_verified"] },
    // Google and Apple put the address in the ID token too.
    conformIdTokenClaims: false,
    ttl: Object.fromEntries(
      ["AccessToken", "Grant", "IdToken", "Interaction", "Session"].map((name) => [name, LIFETIME_SEC]),
    ),
    findAccount: (_context, accountId) => {
      const email = accountId.replace(/^unverified\+/, "");
      return { accountId, claims: () => ({ sub: accountId, email, email_verified: email === accountId }) };
    },
  });

  const handleProtocolRequest = provider.callback();
  const server = createServer((request, response) => {
    if (!request.url?.startsWith("/interaction/")) return void handleProtocolRequest(request, response);
    handleInteraction(provider, request, response).catch((error: Error) => response.writeHead(400).end(error.message));
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    issuer,
    privateKey,
    environment: {
      OIDC_PROVIDERS: "test",
      OIDC_TEST_LABEL: "Test ID",
      OIDC_TEST_ISSUER: issuer,
      OIDC_TEST_CLIENT_ID: OIDC_CLIENT_ID,
      OIDC_TEST_CLIENT_SECRET: clientSecret,
    },
    stop: () => server.close().closeAllConnections(),
  };
}
