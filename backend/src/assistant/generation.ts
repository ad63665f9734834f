import { ASSISTANT_ERRORS, hasErrorCode, MAX_ASSISTANT_TURN_LENGTH } from "@moonthread/core";
import type { Anniversary, AssistantEvent } from "@moonthread/core";

import { getAnniversary } from "../anniversaries/presenter";
import type { ServerContext } from "../context";
import type { Row } from "../database/schema";
import { runTransaction } from "../database/transaction";
import type { Admission } from "./admission";
import { settleReservation } from "./dailyLimit";
import { HelpFlagFilter } from "./HelpFlagFilter";
import { storeHelpNotice, storeReply } from "./messages";
import { buildPrompt } from "./prompt";

/** The abort reason for the user's Stop, which keeps the text so far. Any other abort is a failure. */
export const STOPPED_BY_USER = "stopped by user";

export type EventSender = (event: AssistantEvent) => void;

/** Read on every turn, so an anniversary that the user can no longer see leaves the prompt. */
async function findAttachedAnniversary(
  context: ServerContext,
  conversation: Row<"ai_conversations">,
): Promise<Anniversary | undefined> {
  if (!conversation.anniversary_id) return undefined;
  try {
    return await getAnniversary(context, conversation.user_id, conversation.anniversary_id);
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return undefined;
    throw error;
  }
}

/** Relays the provider's stream, and returns the text to keep: "" after a failure. */
async function relayReply(
  context: ServerContext,
  { request, question, provider, hasHelpNotice }: Admission,
  signal: AbortSignal,
  sendEvent: EventSender,
): Promise<string> {
  const noticeEvent = { type: "notice", helpNotice: context.settings.assistant.helpNotice } as const;
  const filter = new HelpFlagFilter();
  let isNoticeSent = hasHelpNotice;
  let replyText = "";

  function appendText(chunk: string): void {
    const text = (replyText ? chunk : chunk.trimStart()).slice(0, MAX_ASSISTANT_TURN_LENGTH - replyText.length);
    replyText += text;
    if (text) sendEvent({ type: "delta", text });
  }

  if (hasHelpNotice) sendEvent(noticeEvent);
  try {
    const prompt = buildPrompt(request, await findAttachedAnniversary(context, question.conversation));
    for await (const chunk of provider.streamReply(prompt, signal)) {
      const text = filter.filterChunk(chunk);
      if (filter.hasFoundFlag && !isNoticeSent) {
        isNoticeSent = true;
        sendEvent(noticeEvent);
        await storeHelpNotice(context.database, question.id);
      }
      // PostgreSQL cannot store NUL.
      appendText(text.replaceAll("\0", ""));
      if (replyText.length === MAX_ASSISTANT_TURN_LENGTH) break;
    }
    appendText(filter.getBufferedText());
    return replyText;
  } catch (error) {
    if (signal.reason === STOPPED_BY_USER) return replyText;
    // A provider's error message can quote the prompt, so it is not logged.
    const { constructor, status } = error as Error & { status?: number };
    context.logger.warn({ errorType: constructor.name, status }, "assistant provider failed");
    return "";
  }
}

/** Generates and stores the reply, whether or not the client is still connected. It never rejects. */
export async function generateReply(
  context: ServerContext,
  admission: Admission,
  signal: AbortSignal,
  sendEvent: EventSender,
): Promise<void> {
  const { question, reservation } = admission;
  const errorEvent = { type: "error", error: ASSISTANT_ERRORS.unavailable } as const;
  sendEvent({ type: "start", questionId: question.id, replyId: reservation.reply_id });
  const text = await relayReply(context, admission, signal, sendEvent);
  // Stop is not a failure: if it were free before the first word, provider requests would be unlimited.
  const isSuccessful = text !== "" || signal.reason === STOPPED_BY_USER;
  try {
    await runTransaction(context.database, async (transaction) => {
      await settleReservation(transaction, reservation, isSuccessful);
      if (text)
        await storeReply(transaction, question, { id: reservation.reply_id, text, created_at: context.clock.now() });
    });
    sendEvent(isSuccessful ? { type: "done" } : errorEvent);
    context.sockets.sendToUsers([reservation.user_id], { type: "assistant.changed" });
  } catch (error) {
    context.logger.error({ err: error }, "storing an assistant reply failed");
    sendEvent(errorEvent);
  }
}
