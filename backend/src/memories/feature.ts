import { api } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { subscribeToPublicFrames } from "../sharing/publicFrames";
import { createMemory } from "./creation";
import { purgeExpiredMemories, purgeMemory } from "./deletion";
import { updateMemory } from "./editing";
import { findHiddenMemoryIds, getMemory } from "./lookup";
import { deleteMemory, listDeletedMemories, restoreMemory } from "./recentlyDeleted";
import { changeMemoryVisibility } from "./sharing";
import { listHomeMemories, listOnThisDay, previewMemories } from "./timeline";

export const registerMemories: Feature = (registry, context) => {
  registry.addRoute(api.listMemories, ({ session, query }) => listHomeMemories(context, session, query));
  registry.addRoute(api.listOnThisDay, ({ session, query }) => listOnThisDay(context, session, query.cursor));
  registry.addRoute(api.previewMemories, ({ session, query }) => previewMemories(context, session, query));
  registry.addRoute(api.getMemory, ({ session, params }) => getMemory(context, session, params.id));
  registry.addRoute(api.findHiddenMemories, async ({ session, body }) => ({
    ids: await findHiddenMemoryIds(context.database, session.userId, body.ids),
  }));

  registry.addRoute(api.createMemory, ({ session, body }) => createMemory(context, session, body));
  registry.addRoute(api.updateMemory, ({ session, params, body }) => updateMemory(context, session, params.id, body));
  registry.addRoute(api.changeMemoryVisibility, ({ session, body }) => changeMemoryVisibility(context, session, body));

  registry.addRoute(api.deleteMemory, ({ session, params }) => deleteMemory(context, session.userId, params.id));
  registry.addRoute(api.listDeletedMemories, ({ session, query }) =>
    listDeletedMemories(context, session, query.cursor),
  );
  registry.addRoute(api.restoreMemory, async ({ session, params }) => {
    await restoreMemory(context, session.userId, params.id);
    return getMemory(context, session, params.id);
  });
  registry.addRoute(api.purgeMemory, ({ session, params }) => purgeMemory(context, session.userId, params.id));
  registry.addRecurringJob("purge_deleted_memories", "20 3 * * *", () => purgeExpiredMemories(context));

  subscribeToPublicFrames(context);
};
