import { api, type Message, type MessageKind, type NotificationSettings } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import type { Account } from "@/services/account/Account";
import { getCachedCouple } from "@/services/account/currentUser";
import { getChatReplica } from "@/services/chat/ChatReplica";
import { isUnread } from "@/services/chat/chatState";
import { isChatOnScreen } from "@/services/chat/chatVisibility";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { showAlerts } from "./alertDelivery";
import { ALERT_LOG_RETENTION_MS, updateAlertLog, type AlertContext } from "./alertLog";

/** The chat has one alert, which each new message replaces. */
const CHAT_ALERT_ID = "chat";

const KIND_NAMES: Record<MessageKind, string> = {
  text: "a message",
  image: "a photo",
  video: "a video",
  voice: "a voice message",
};

/** The alert quotes nothing, because the sender can unsend a message and an alert cannot be recalled. */
async function showMessageAlert(
  { userId, pushService }: AlertContext,
  message: Message,
  senderName = "Your partner",
): Promise<void> {
  await updateAlertLog(userId, async (log) => {
    const sentTime = Date.parse(message.createdAt);
    if (sentTime <= (log.get(CHAT_ALERT_ID) ?? Date.now() - ALERT_LOG_RETENTION_MS)) return;
    const title = `${senderName} sent you ${KIND_NAMES[message.kind]}`;
    await showAlerts(pushService, [{ alertId: CHAT_ALERT_ID, title, body: "", path: "/chat" }]);
    log.set(CHAT_ALERT_ID, sentTime);
  });
}

/** For the background check. It stores no message, so it sends no "delivered" receipt. */
export async function alertForUndeliveredMessages(context: AlertContext): Promise<void> {
  const [newestMessage] = (await context.client.call(api.listUndeliveredMessages)).items;
  if (!newestMessage) return;
  const couple = await context.client.call(api.getCouple);
  await showMessageAlert(context, newestMessage, couple.partner.nickname);
}

/** Alerts for the partner's new messages while the chat is not on screen. */
export function startMessageAlerts(account: Account, context: AlertContext): Cleanup {
  const { socket, queryClient } = account;
  const replica = getChatReplica(account);

  function alertForMessage(message: Message): void {
    const isMuted = queryClient.getQueryData<NotificationSettings>(queryKeys.notificationSettings)?.messages === false;
    if (isMuted || message.senderId === context.userId || isChatOnScreen.getValue()) return;
    void showMessageAlert(context, message, getCachedCouple(account)?.partner.nickname);
  }

  // A reconnect in the background marks missed messages as delivered, so no later check or e-mail would report them.
  function alertForCatchUp(messages: Message[]): void {
    const state = replica.state.getValue();
    if (!state || focusManager.isFocused()) return;
    const newestUnread = messages.findLast((message) => isUnread(state, message));
    if (newestUnread) alertForMessage(newestUnread);
  }

  return combineCleanups(
    socket.onFrame("message.new", ({ message }) => alertForMessage(message)),
    replica.onMessages(alertForCatchUp),
    isChatOnScreen.subscribe(() => {
      if (isChatOnScreen.getValue()) void context.pushService.cancelLocal(CHAT_ALERT_ID);
    }),
  );
}
