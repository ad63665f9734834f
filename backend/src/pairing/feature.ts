import { api, createNotFoundError, parseBody } from "@moonthread/core";

import { runTransaction } from "../database/transaction";
import type { Feature } from "../FeatureRegistry";
import { getCouple, updateCouple } from "./couple";
import { endCouple } from "./lifecycle";
import { listPairRequests } from "./requestList";
import { acceptPairRequest, createPairRequest, deletePairRequest } from "./requests";

export const registerPairing: Feature = (registry, context) => {
  registry.addRoute(api.createPairRequest, ({ session, body, request }) =>
    createPairRequest(context, session, body, request.ip),
  );
  registry.addRoute(api.listPairRequests, ({ session }) => listPairRequests(context, session));
  registry.addRoute(api.deletePairRequest, ({ session, params }) => deletePairRequest(context, session, params.id));
  registry.addRoute(api.acceptPairRequest, async ({ session, params, body }) => {
    await acceptPairRequest(context, session, params.id, body.startDate);
    return getCouple(context, session);
  });

  registry.addRoute(api.getCouple, ({ session }) => getCouple(context, session));
  registry.addRoute(api.updateCouple, ({ session, body }) => updateCouple(context, session, body));
  registry.addRoute(api.unpair, async ({ session, query, request }) => {
    // Ignoring a `coupleId` in the body would end a couple that the caller did not name.
    const coupleId = query.coupleId ?? parseBody(api.unpair.query, request.body).coupleId;
    const hasEnded = await runTransaction(context.database, (transaction) =>
      endCouple(context, transaction, session.userId, coupleId),
    );
    if (!hasEnded) throw createNotFoundError();
  });
};
