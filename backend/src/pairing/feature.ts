import { api, createNotFoundError } from "@moonthread/core";

import { runTransaction } from "../database/transaction";
import type { Feature } from "../FeatureRegistry";
import { getCouple, updateCouple } from "./couple";
import { endCouple } from "./lifecycle";
import { acceptPairRequest, createPairRequest, deletePairRequest, listPairRequests } from "./requests";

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
  registry.addRoute(api.unpair, async ({ session, query }) => {
    const hasEnded = await runTransaction(context.database, (transaction) =>
      endCouple(context, transaction, session.userId, query.coupleId),
    );
    if (!hasEnded) throw createNotFoundError();
  });
};
