import {
  ApiError,
  ASSISTANT_ERRORS,
  hasErrorCode,
  HOUR_MS,
  MISSING_ROLE_MESSAGE,
  parseInput,
  questionSchema,
} from "@moonthread/core";
import type { AssistantRefusal, AssistantRequest } from "@moonthread/core";

import { getAnniversary } from "../anniversaries/presenter";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { countRemainingMessages, lockDailyUsage, reserveMessage, type Reservation } from "./dailyLimit";
import { storeHelpNotice, storeQuestion, type StoredQuestion } from "./messages";
import type { AssistantProvider } from "./provider";
import { mentionsSelfHarm } from "./selfHarmPhrases";

/** Bounds what the daily limit does not count: failed replies, and refused questions that raise the notice. */
const QUESTION_RATE_LIMIT: RateLimit = { name: "questions an hour", maxCount: 300, windowMs: HOUR_MS };

/** A stored question for which one of the day's messages is reserved. */
export interface Admission {
  request: AssistantRequest;
  question: StoredQuestion;
  reservation: Reservation;
  provider: AssistantProvider;
  hasHelpNotice: boolean;
}

function readQuestionText({ messages }: AssistantRequest): string {
  const lastTurn = messages.at(-1);
  if (lastTurn?.role !== "user") throw new ApiError("invalid_input", "The last of messages must have the role user.");
  return parseInput(questionSchema, lastTurn.text);
}

function readRoleName({ mode, roleName }: AssistantRequest): string | null {
  if (mode !== "roleplay") return null;
  if (!roleName) throw new ApiError("invalid_input", MISSING_ROLE_MESSAGE);
  return roleName;
}

/** Decides whether the question gets a reply, and stores it if it does or if it raises the seek-help notice. */
export async function admitQuestion(
  context: ServerContext,
  userId: string,
  body: AssistantRequest,
): Promise<Admission | AssistantRefusal> {
  const text = readQuestionText(body);
  const request = { ...body, roleName: readRoleName(body) };
  // Throws `not_found` for an anniversary that the user may not see.
  if (request.anniversaryId) await getAnniversary(context, userId, request.anniversaryId);
  const hasHelpNotice = mentionsSelfHarm(text);
  const { helpNotice } = context.settings.assistant;
  try {
    await enforceRateLimit(context, QUESTION_RATE_LIMIT, userId);
  } catch (error) {
    if (!hasHelpNotice || !hasErrorCode(error, "rate_limited")) throw error;
    return { error: { code: error.code, message: error.message }, helpNotice };
  }

  const provider = context.assistantProvider;
  const now = context.clock.now();

  return runTransaction(context.database, async (transaction) => {
    const usage = await lockDailyUsage(transaction, userId, now);
    const canReply = provider !== undefined && (await countRemainingMessages(transaction, usage, now)) > 0;
    const error = provider ? ASSISTANT_ERRORS.dailyLimit : ASSISTANT_ERRORS.notConfigured;
    if (!canReply && !hasHelpNotice) return { error };

    const question = await storeQuestion(transaction, userId, request, text, now);
    if (hasHelpNotice) await storeHelpNotice(transaction, question.id);
    if (!canReply) return { error, questionId: question.id, helpNotice };

    const reservation = await reserveMessage(context, transaction, usage, question.id);
    return { request, question, reservation, provider, hasHelpNotice };
  });
}
