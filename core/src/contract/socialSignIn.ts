import { createObjectSchema, createStringSchema } from "../schemas";
import { signInDeviceShape, type SignInResult } from "./auth";
import { declareResponse, defineRoute, type Page } from "./route";

/** The app route that the relay redirects to. */
export const SOCIAL_CALLBACK_PATH = "auth-callback";

export interface SocialProvider {
  id: string;
  /** Completes "Continue with ...". */
  label: string;
}

export const socialSignInRoutes = {
  listSocialProviders: defineRoute({
    method: "GET",
    path: "/auth/social/providers",
    summary: "List the OpenID Connect providers that the operator has set up.",
    open: true,
    response: declareResponse<Page<SocialProvider>>(),
  }),
  startSocialSignIn: defineRoute({
    method: "GET",
    path: "/auth/social/authorize",
    summary: "The relay's OAuth authorization endpoint: redirects the browser to the provider. PKCE uses S256.",
    open: true,
    query: createObjectSchema({
      provider: createStringSchema(40),
      redirect_uri: createStringSchema(500),
      state: createStringSchema(200).min(1),
      code_challenge: createStringSchema(43).length(43),
    }),
    response: declareResponse(),
  }),
  receiveProviderRedirect: defineRoute({
    method: "GET",
    path: "/auth/social/callback",
    summary: "The provider's redirect URI: redirects the browser to the app with a one-time code.",
    open: true,
    response: declareResponse(),
  }),
  receiveProviderFormPost: defineRoute({
    method: "POST",
    path: "/auth/social/callback",
    summary: "The same, for a provider that answers with a form post.",
    open: true,
    response: declareResponse(),
  }),
  signInSocially: defineRoute({
    method: "POST",
    path: "/auth/social",
    summary:
      "Exchange the relay's `code` and `codeVerifier`, or a provider's `idToken` and its `nonce`, for a session.",
    open: true,
    body: createObjectSchema({
      code: createStringSchema(200).optional(),
      codeVerifier: createStringSchema(200).optional(),
      provider: createStringSchema(40).optional(),
      idToken: createStringSchema(16_000).optional(),
      nonce: createStringSchema(200).optional(),
      ...signInDeviceShape,
    }),
    response: declareResponse<SignInResult>(),
  }),
};
