import formBody from "@fastify/formbody";
import { api, HOUR_MS } from "@moonthread/core";
import type { FastifyReply } from "fastify";

import type { Feature } from "../../FeatureRegistry";
import { enforceRateLimit, type RateLimit } from "../../http/rateLimit";
import { mountRoute } from "../../http/routes";
import { createSession } from "../sessions";
import { findOrCreateIdentityUser } from "./identities";
import { SignInRelay } from "./SignInRelay";

const REQUESTS_PER_CLIENT: RateLimit = { name: "sign-ins from this network", maxCount: 1200, windowMs: HOUR_MS };

export const registerSocialSignIn: Feature = async (registry, context) => {
  const relay = new SignInRelay(context);

  async function redirectToApp(reply: FastifyReply, providerResponse: unknown): Promise<void> {
    await reply.redirect(
      await relay.finishAuthorization(new URLSearchParams(providerResponse as Record<string, string>)),
      303,
    );
  }

  registry.addRoute(api.listSocialProviders, () => ({
    items: context.settings.socialSignIn.providers.map(({ id, label }) => ({ id, label })),
    nextCursor: null,
  }));

  registry.addRoute(api.startSocialSignIn, async ({ query, request, reply }) => {
    await enforceRateLimit(context, REQUESTS_PER_CLIENT, request.ip);
    await reply.redirect(await relay.startAuthorization(query), 303);
  });

  registry.addRoute(api.receiveProviderRedirect, ({ request, reply }) => redirectToApp(reply, request.query));
  await registry.app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    await scope.register(formBody);
    mountRoute(context, scope, api.receiveProviderFormPost, ({ request, reply }) => redirectToApp(reply, request.body));
  });

  registry.addRoute(api.signInSocially, async ({ body, request }) => {
    await enforceRateLimit(context, REQUESTS_PER_CLIENT, request.ip);
    const userId = await findOrCreateIdentityUser(context, await relay.redeemCredential(body), body.timeZone);
    return createSession(context, userId, body.deviceName);
  });
};
