import { array, boolean, object, string, type InferType } from "yup";

import type { Instant } from "../dates";
import type { ErrorBody, ErrorDetail } from "../errors";
import { MAX_CHARACTERS, SECOND_MS } from "../limits";
import { createObjectSchema, createStringSchema, createTextSchema, idSchema, pageQuerySchema } from "../schemas";
import { declareResponse, defineRoute, type Page } from "./route";

export const ASSISTANT_MODES = ["advice", "tips", "comfort", "story", "roleplay"] as const;
export type AssistantMode = (typeof ASSISTANT_MODES)[number];

export const ASSISTANT_DAILY_LIMIT = 50;
export const ASSISTANT_CONTEXT_TURNS = 20;
/** In UTF-16 code units. */
export const MAX_ASSISTANT_TURN_LENGTH = 16_000;
/** An open reply stream carries a comment line this often. */
export const ASSISTANT_HEARTBEAT_MS = 15 * SECOND_MS;
const MAX_SUBMITTED_TURNS = 200;

export const ASSISTANT_ERRORS = {
  unavailable: { code: "unavailable", message: "The assistant is unavailable, try again" },
  notConfigured: { code: "unavailable", message: "The assistant hasn't been set up on this server." },
  dailyLimit: {
    code: "daily_limit",
    message: `You've reached today's limit of ${ASSISTANT_DAILY_LIMIT} messages. Come back tomorrow.`,
  },
} as const satisfies Record<string, ErrorDetail>;

export const MISSING_ROLE_MESSAGE = "Give the assistant a role to play.";

export interface HelpNotice {
  text: string;
  helpline: { name: string; phone: string | null; url: string | null };
}

/** Applies unless the operator sets a helpline, and on a device that has not reached the server yet. */
export const DEFAULT_HELP_NOTICE: HelpNotice = {
  text:
    "If you or someone you love is thinking about suicide or self-harm, please seek help now: talk to someone you " +
    "trust, a doctor or a crisis line. If anyone is in danger, call your local emergency number.",
  helpline: { name: "Find A Helpline", phone: null, url: "https://findahelpline.com" },
};

export interface AssistantTurn {
  role: "user" | "assistant";
  text: string;
}

export interface AiMessage extends AssistantTurn {
  id: string;
  conversationId: string;
  /** Set on the question that raised the notice, so it exists even when no reply does. */
  helpNotice: HelpNotice | null;
  /** True for a question whose reply is being generated. */
  isAwaitingReply: boolean;
  createdAt: Instant;
}

export interface AiConversation {
  id: string;
  userId: string;
  mode: AssistantMode;
  roleName: string | null;
  /** The start of the first question. */
  title: string;
  anniversaryId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface AssistantStatus {
  isConfigured: boolean;
  remainingCount: number;
  helpNotice: HelpNotice;
}

/** The `data` of a server-sent event. A stream begins with `start`, and is complete only after `done` or `error`. */
export type AssistantEvent =
  | { type: "start"; questionId: string; replyId: string }
  | { type: "notice"; helpNotice: HelpNotice }
  | { type: "delta"; text: string }
  | { type: "done" }
  | { type: "error"; error: ErrorDetail };

/** The body of a 429 or 503. A refused question that raises the notice is stored, unless it is `rate_limited`. */
export interface AssistantRefusal extends ErrorBody {
  questionId?: string;
  helpNotice?: HelpNotice;
}

export const questionSchema = createTextSchema({ subject: "A message", maxCharacters: MAX_CHARACTERS.message });
export const roleNameSchema = createTextSchema({ subject: "A role name", maxCharacters: 40, allowEmpty: true });

/** The router matches path parameters of up to 100 characters. */
const conversationIdSchema = createStringSchema(100).min(1);

/** Other fields are ignored, so a client can pass an `AiMessage` back whole. */
const turnSchema = object({
  role: string<AssistantTurn["role"]>().oneOf(["user", "assistant"]).defined(),
  text: createStringSchema(MAX_ASSISTANT_TURN_LENGTH, "That message is too long."),
});

const assistantRequestSchema = createObjectSchema({
  conversationId: conversationIdSchema,
  mode: string().oneOf(ASSISTANT_MODES).defined(),
  roleName: roleNameSchema.nullable().optional(),
  messages: array(turnSchema).defined().min(1).max(MAX_SUBMITTED_TURNS),
  /** Attaches this anniversary to the conversation. */
  anniversaryId: idSchema.optional(),
  /** Answers the conversation's last question again; the new reply replaces the previous one. */
  isRetry: boolean(),
});

export type AssistantRequest = InferType<typeof assistantRequestSchema>;

const conversationParamSchemas = { id: conversationIdSchema };

export const assistantRoutes = {
  askAssistant: defineRoute({
    method: "POST",
    path: "/ai/chat",
    summary: "Ask the assistant. The reply is a stream of server-sent events: start, notice, delta, and done or error.",
    body: assistantRequestSchema,
    response: declareResponse(),
  }),
  getAssistantStatus: defineRoute({
    method: "GET",
    path: "/ai/status",
    summary: "Get the messages left today, the helpline, and whether a provider is set up.",
    response: declareResponse<AssistantStatus>(),
  }),
  listAiConversations: defineRoute({
    method: "GET",
    path: "/ai/conversations",
    summary: "List own conversations, the most recently used first.",
    query: pageQuerySchema,
    response: declareResponse<Page<AiConversation>>(),
  }),
  listAiMessages: defineRoute({
    method: "GET",
    path: "/ai/conversations/:id/messages",
    summary: "List a conversation's messages, newest first.",
    params: conversationParamSchemas,
    query: pageQuerySchema,
    response: declareResponse<Page<AiMessage>>(),
  }),
  stopAiReply: defineRoute({
    method: "POST",
    path: "/ai/conversations/:id/stop",
    summary: "Stop the reply in progress, keeping the text so far.",
    params: conversationParamSchemas,
    response: declareResponse(),
  }),
  deleteAiConversation: defineRoute({
    method: "DELETE",
    path: "/ai/conversations/:id",
    summary: "Delete a conversation.",
    params: conversationParamSchemas,
    response: declareResponse(),
  }),
  clearAiHistory: defineRoute({
    method: "DELETE",
    path: "/ai/conversations",
    summary: "Delete every own conversation. The daily count is unchanged.",
    response: declareResponse(),
  }),
};

export type AssistantServerFrame = { type: "assistant.changed" };
