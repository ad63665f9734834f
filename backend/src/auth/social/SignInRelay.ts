import { hash, randomBytes } from "node:crypto";

import { api, ApiError, buildRoutePath, SOCIAL_CALLBACK_PATH, type RouteBody, type RouteQuery } from "@moonthread/core";
import { decodeJwt } from "jose";

import type { ServerContext } from "../../context";
import { convertToIdentity, type Identity } from "./identities";
import { storeOneTimeValue, takeOneTimeValue } from "./oneTimeValues";
import { ProviderClient, type AuthorizationSecrets } from "./ProviderClient";

const APP_SCHEME = "moonthread";

type AppRequest = RouteQuery<typeof api.startSocialSignIn>;

interface PendingAuthorization {
  appRequest: AppRequest;
  secrets: AuthorizationSecrets;
}

interface PendingCode {
  codeChallenge: string;
  identity: Identity;
}

function generateSecret(): string {
  return randomBytes(32).toString("base64url");
}

function createSignInError(): ApiError {
  return new ApiError("invalid_code", "That sign-in didn't work or has expired. Please try again.");
}

/**
 * Runs the authorization code flow for the app, so that client secrets stay on the server and providers return to an
 * https URL. The app gets a one-time code that only the holder of its PKCE verifier can redeem.
 */
export class SignInRelay {
  private readonly providers: ProviderClient[];
  private readonly allowedRedirectUris: string[];

  constructor(private readonly context: ServerContext) {
    const { publicUrl, webOrigins, socialSignIn } = context.settings;
    const callbackUrl = publicUrl + buildRoutePath(api.receiveProviderRedirect);
    this.providers = socialSignIn.providers.map((settings) => new ProviderClient(settings, callbackUrl));
    this.allowedRedirectUris = [
      `${APP_SCHEME}://${SOCIAL_CALLBACK_PATH}`,
      ...[publicUrl, ...webOrigins].map((origin) => `${origin}/${SOCIAL_CALLBACK_PATH}`),
      ...socialSignIn.extraRedirectUris,
    ];
  }

  /** Returns the URL to send the browser to. */
  startAuthorization(appRequest: AppRequest): Promise<string> {
    if (!this.allowedRedirectUris.includes(appRequest.redirect_uri)) {
      throw new ApiError("invalid_input", "redirect_uri is not one of this server's apps.");
    }
    return this.redirectFailureToApp(appRequest, async () => {
      const secrets = { state: generateSecret(), nonce: generateSecret(), codeVerifier: generateSecret() };
      const url = await this.getProvider(appRequest.provider).buildAuthorizationUrl(secrets);
      await storeOneTimeValue(this.context, `state:${secrets.state}`, {
        appRequest,
        secrets,
      } satisfies PendingAuthorization);
      return url;
    });
  }

  /** Handles the provider's response, and returns the app URL to send the browser to. */
  async finishAuthorization(parameters: URLSearchParams): Promise<string> {
    const pending = await takeOneTimeValue<PendingAuthorization>(this.context, `state:${parameters.get("state")}`);
    if (!pending) return `${this.context.settings.publicUrl}/${SOCIAL_CALLBACK_PATH}?error=invalid_request`;
    const { appRequest, secrets } = pending;
    // Apple names a cancellation differently from the protocol.
    if (["access_denied", "user_cancelled_authorize"].includes(parameters.get("error") ?? "")) {
      return buildAppUrl(appRequest, { error: "access_denied" });
    }
    return this.redirectFailureToApp(appRequest, async () => {
      const claims = await this.getProvider(appRequest.provider).redeemAuthorization(parameters, secrets);
      const code = generateSecret();
      const pendingCode: PendingCode = {
        codeChallenge: appRequest.code_challenge,
        identity: convertToIdentity(claims),
      };
      await storeOneTimeValue(this.context, `code:${code}`, pendingCode);
      return buildAppUrl(appRequest, { code });
    });
  }

  /** Returns the identity that a relay code or an ID token proves. Each works once. */
  async redeemCredential(credential: RouteBody<typeof api.signInSocially>): Promise<Identity> {
    const { idToken, nonce, code, codeVerifier = "" } = credential;
    if (idToken !== undefined) return this.redeemIdToken(idToken, nonce, credential.provider);
    const pending = await takeOneTimeValue<PendingCode>(this.context, `code:${code}`);
    if (pending?.codeChallenge !== hash("sha256", codeVerifier, "base64url")) throw createSignInError();
    return pending.identity;
  }

  private async redeemIdToken(
    idToken: string,
    nonce: string | undefined,
    providerId: string | undefined,
  ): Promise<Identity> {
    let identity: Identity;
    try {
      const provider = this.getProvider(providerId ?? decodeJwt(idToken).iss);
      identity = convertToIdentity(await provider.verifyIdToken(idToken, nonce, this.context.clock.now()));
    } catch (error) {
      this.context.logger.warn({ err: error }, "ID token refused");
      throw createSignInError();
    }
    // The key leaves out the signature, which has several valid encodings.
    const signedContent = idToken.slice(0, idToken.lastIndexOf("."));
    if (!(await storeOneTimeValue(this.context, `used ID token:${signedContent}`, true))) throw createSignInError();
    return identity;
  }

  private getProvider(idOrIssuer = ""): ProviderClient {
    const provider = this.providers.find(
      ({ settings }) => settings.id === idOrIssuer || new URL(settings.issuer).href === URL.parse(idOrIssuer)?.href,
    );
    if (!provider) throw new Error("the provider is not in OIDC_PROVIDERS");
    return provider;
  }

  private async redirectFailureToApp(appRequest: AppRequest, buildUrl: () => Promise<string>): Promise<string> {
    try {
      return await buildUrl();
    } catch (error) {
      this.context.logger.warn({ err: error }, "social sign-in failed");
      return buildAppUrl(appRequest, { error: "server_error" });
    }
  }
}

function buildAppUrl({ redirect_uri, state }: AppRequest, result: { code: string } | { error: string }): string {
  return `${redirect_uri}?${new URLSearchParams({ ...result, state })}`;
}
