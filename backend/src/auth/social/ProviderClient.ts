import { createRemoteJWKSet, jwtVerify, SignJWT, type JWTPayload, type JWTVerifyGetKey } from "jose";
import * as openid from "openid-client";

import type { ProviderSettings } from "./settings";

const REQUEST_TIMEOUT_SEC = 15;
/** Below the lifetime of a one-time value, which is what prevents a token's reuse. */
const MAX_ID_TOKEN_AGE = "5 minutes";

/** The random values that bind a provider's response to one authorization request. */
export interface AuthorizationSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

interface Discovery {
  metadata: openid.ServerMetadata;
  signingKeys: JWTVerifyGetKey;
}

/** The OpenID Connect client for one provider. */
export class ProviderClient {
  private discovery: Discovery | undefined;

  constructor(
    readonly settings: ProviderSettings,
    private readonly redirectUri: string,
  ) {}

  async buildAuthorizationUrl({ state, nonce, codeVerifier }: AuthorizationSecrets): Promise<string> {
    const url = openid.buildAuthorizationUrl(await this.createConfiguration(), {
      redirect_uri: this.redirectUri,
      scope: "openid email",
      state,
      nonce,
      code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: "S256",
      ...(this.settings.usesFormPost && { response_mode: "form_post" }),
    });
    return url.href;
  }

  /** Exchanges the authorization response for the claims of a validated ID token. */
  async redeemAuthorization(parameters: URLSearchParams, secrets: AuthorizationSecrets): Promise<JWTPayload> {
    const tokens = await openid.authorizationCodeGrant(
      await this.createConfiguration(),
      new URL(`${this.redirectUri}?${parameters}`),
      {
        expectedState: secrets.state,
        expectedNonce: secrets.nonce,
        pkceCodeVerifier: secrets.codeVerifier,
      },
    );
    return { ...tokens.claims() };
  }

  /** Checks the signature, issuer, audience, age and nonce of an ID token that a client obtained itself. */
  async verifyIdToken(idToken: string, nonce: string | undefined, now: Date): Promise<JWTPayload> {
    const { metadata, signingKeys } = await this.discoverProvider();
    const { payload } = await jwtVerify(idToken, signingKeys, {
      issuer: metadata.issuer,
      audience: this.settings.clientId,
      requiredClaims: ["exp"],
      maxTokenAge: MAX_ID_TOKEN_AGE,
      clockTolerance: "30 seconds",
      currentDate: now,
    });
    if (payload.nonce !== nonce) throw new Error("the ID token's nonce does not match");
    return payload;
  }

  /** Plain HTTP is possible only for a loopback issuer; the settings refuse any other. */
  private listConfigurationSteps(): ((configuration: openid.Configuration) => void)[] {
    return this.settings.issuer.startsWith("http:") ? [openid.allowInsecureRequests] : [];
  }

  /** Runs on first use, so an unreachable provider does not stop the server from starting. */
  private async discoverProvider(): Promise<Discovery> {
    if (this.discovery) return this.discovery;
    const options = { execute: this.listConfigurationSteps(), timeout: REQUEST_TIMEOUT_SEC };
    const configuration = await openid.discovery(
      new URL(this.settings.issuer),
      this.settings.clientId,
      undefined,
      undefined,
      options,
    );
    const metadata = configuration.serverMetadata();
    this.discovery = { metadata, signingKeys: createRemoteJWKSet(new URL(metadata.jwks_uri ?? "")) };
    return this.discovery;
  }

  /** `issuer` is the provider's own spelling, which the setting may differ from by a trailing slash. */
  private async createClientSecret(issuer: string): Promise<string | undefined> {
    const { clientSecret, clientId } = this.settings;
    if (typeof clientSecret !== "object") return clientSecret;
    return new SignJWT({ iss: clientSecret.teamId, sub: clientId, aud: issuer })
      .setProtectedHeader({ alg: "ES256", kid: clientSecret.keyId })
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(clientSecret.privateKey);
  }

  private async createConfiguration(): Promise<openid.Configuration> {
    const { metadata } = await this.discoverProvider();
    const secret = await this.createClientSecret(metadata.issuer);
    // The library's default is the form field, which Google and Apple accept; the protocol's default is HTTP Basic.
    const supportsFormField = metadata.token_endpoint_auth_methods_supported?.includes("client_secret_post");
    const authentication = secret && !supportsFormField ? openid.ClientSecretBasic(secret) : undefined;
    const configuration = new openid.Configuration(metadata, this.settings.clientId, secret, authentication);
    configuration.timeout = REQUEST_TIMEOUT_SEC;
    for (const applyStep of this.listConfigurationSteps()) applyStep(configuration);
    openid.enableNonRepudiationChecks(configuration);
    return configuration;
  }
}
