import { hash } from "node:crypto";

import type { MessageKind } from "@moonthread/core";

import type { SendRequest } from "./frameParsers";
import { foldSearchText } from "./searchText";

/** A message that is not stored yet. */
export interface MessageDraft {
  id: string;
  senderId: string;
  expectedCoupleId: string | null;
  clientId: string;
  kind: MessageKind;
  text: string | null;
  searchText: string | null;
  replyToId: string | null;
}

/** A name-based version 8 UUID (RFC 9562), so every retry of a send has the same id. */
function deriveMessageId(senderId: string, clientId: string): string {
  const hex = hash("sha256", senderId + clientId);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export function buildDraft(senderId: string, { clientId, kind, text, coupleId, replyToId }: SendRequest): MessageDraft {
  return {
    id: deriveMessageId(senderId, clientId),
    senderId,
    expectedCoupleId: coupleId ?? null,
    clientId,
    kind,
    text: text || null,
    searchText: text ? foldSearchText(text) : null,
    replyToId: replyToId ?? null,
  };
}
