import { api } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { getChat, listChatChanges, listClosedChats } from "./chats";
import { subscribeToRemoteMessages } from "./delivery";
import { editMessage, markVoicePlayed, setMessageReaction, unsendMessage } from "./edits";
import { listMediaMessages, listUndeliveredMessages, searchMessages } from "./filteredLists";
import { registerChatFrames } from "./frameHandlers";
import { listMessages } from "./history";
import { getPartnerPresence, purgeStalePresence } from "./presence";
import { purgeClosedChats, warnOfExpiringChats } from "./retention";
import { enqueueUndeliveredMails, sendUndeliveredMail, UNDELIVERED_MAIL_JOB } from "./undeliveredMail";

export const registerChat: Feature = async (registry, context) => {
  await registerChatFrames(registry, context);
  subscribeToRemoteMessages(context);

  registry.addRoute(api.getChat, ({ session, query }) => getChat(context, session, query.chatId));
  registry.addRoute(api.listChatChanges, ({ session, query }) => listChatChanges(context, session, query));
  registry.addRoute(api.listClosedChats, ({ session, query }) => listClosedChats(context, session, query.cursor));
  registry.addRoute(api.getPartnerPresence, ({ session }) => getPartnerPresence(context, session.userId));

  registry.addRoute(api.listMessages, ({ session, query }) => listMessages(context, session, query));
  registry.addRoute(api.searchMessages, ({ session, query }) => searchMessages(context, session, query));
  registry.addRoute(api.listMediaMessages, ({ session, query }) => listMediaMessages(context, session, query));
  registry.addRoute(api.listUndeliveredMessages, ({ session, query }) =>
    listUndeliveredMessages(context, session, query.cursor),
  );

  registry.addRoute(api.editMessage, ({ session, params, body }) =>
    editMessage(context, session, params.id, body.text),
  );
  registry.addRoute(api.unsendMessage, ({ session, params }) => unsendMessage(context, session, params.id));
  registry.addRoute(api.setMessageReaction, ({ session, params, body }) =>
    setMessageReaction(context, session, params.id, body.emoji),
  );
  registry.addRoute(api.markVoicePlayed, ({ session, params }) => markVoicePlayed(context, session, params.id));

  registry.addJob(UNDELIVERED_MAIL_JOB, ({ userId }) => sendUndeliveredMail(context, userId));
  registry.addRecurringJob("enqueue_undelivered_mails", "* * * * *", () => enqueueUndeliveredMails(context));
  registry.addRecurringJob("purge_stale_presence", "* * * * *", () => purgeStalePresence(context));
  registry.addRecurringJob("warn_of_expiring_chats", "10 * * * *", () => warnOfExpiringChats(context));
  registry.addRecurringJob("purge_closed_chats", "20 * * * *", () => purgeClosedChats(context));
};
