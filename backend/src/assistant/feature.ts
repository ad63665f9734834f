import { api, ERROR_STATUS_CODES } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { admitQuestion } from "./admission";
import { purgeExpiredReservations } from "./dailyLimit";
import { sendEventStream } from "./eventStream";
import { checkConversationExists, deleteConversations, listConversations, listMessages } from "./history";
import { ReplyRunner } from "./ReplyRunner";
import { getAssistantStatus } from "./status";

export const registerAssistant: Feature = (registry, context) => {
  const runner = new ReplyRunner(context);
  registry.addShutdownHook(() => runner.abortAllReplies());
  registry.addRecurringJob("purge_ai_reservations", "43 3 * * *", () => purgeExpiredReservations(context));

  registry.addRoute(api.getAssistantStatus, ({ session }) => getAssistantStatus(context, session.userId));
  registry.addRoute(api.askAssistant, async ({ session, body, reply }) => {
    const result = await admitQuestion(context, session.userId, body);
    if ("error" in result) await reply.status(ERROR_STATUS_CODES[result.error.code]).send(result);
    else await sendEventStream(reply, (sendEvent) => runner.runReply(result, sendEvent));
  });
  registry.addRoute(api.stopAiReply, async ({ session: { userId }, params }) => {
    await checkConversationExists(context, userId, params.id);
    runner.stopReplies({ userId, conversationId: params.id });
  });

  registry.addRoute(api.listAiConversations, ({ session, query }) =>
    listConversations(context, session.userId, query.cursor),
  );
  registry.addRoute(api.listAiMessages, ({ session, params, query }) =>
    listMessages(context, session.userId, params.id, query.cursor),
  );
  registry.addRoute(api.deleteAiConversation, async ({ session: { userId }, params }) => {
    await checkConversationExists(context, userId, params.id);
    await deleteConversations(context, userId, params.id);
    runner.stopReplies({ userId, conversationId: params.id });
  });
  registry.addRoute(api.clearAiHistory, async ({ session: { userId } }) => {
    await deleteConversations(context, userId);
    runner.stopReplies({ userId });
  });
};
