import {
  attachmentSchema,
  clientIdSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  isUuid,
  MAX_CHARACTERS,
  MESSAGE_KINDS,
  messageTextSchema,
  parseInput,
  RECEIPT_STATUSES,
  trimText,
  type MessageSendFrame,
} from "@moonthread/core";
import { boolean, mixed, string } from "yup";

import type { UncheckedFrame } from "../realtime/frameDispatch";

const frameShape = { type: string().defined() };

export const receiptFrameSchema = createObjectSchema({
  ...frameShape,
  id: idSchema,
  status: string().defined().oneOf(RECEIPT_STATUSES),
});
export const typingFrameSchema = createObjectSchema({ ...frameShape, isTyping: boolean().defined() });
export const heartFrameSchema = createObjectSchema(frameShape);
export const presenceFrameSchema = createObjectSchema({ ...frameShape, isActive: boolean().defined() });

const sendFrameShape = {
  ...frameShape,
  clientId: clientIdSchema,
  kind: string().defined().oneOf(MESSAGE_KINDS),
  coupleId: idSchema.nullable().optional(),
  replyToId: idSchema.nullable().optional(),
};

export const textFrameSchema = createObjectSchema({
  ...sendFrameShape,
  text: messageTextSchema,
  media: mixed<never>()
    .nullable()
    .test("absent", "A text message can't have a file.", (value) => value === undefined || value === null),
});

const mediaFrameSchema = createObjectSchema({
  ...sendFrameShape,
  text: createTextSchema({ subject: "A caption", maxCharacters: MAX_CHARACTERS.message, allowEmpty: true })
    .nullable()
    .optional(),
  media: attachmentSchema,
});

export type SendRequest = Omit<MessageSendFrame, "type">;

const SIMPLE_CLIENT_ID_PATTERN = /^[!-~]{1,64}$/;
const SIMPLE_TEXT_PATTERN = /^[^\0\p{Surrogate}]+$/u;

function isOptionalUuid(value: unknown): boolean {
  return value === undefined || value === null || (typeof value === "string" && isUuid(value));
}

/** True only for frames that `textFrameSchema` accepts and leaves unchanged; a property test holds the two together. */
function isSimpleTextFrame(frame: UncheckedFrame): frame is UncheckedFrame & SendRequest {
  const { kind, clientId, text, media = null, coupleId, replyToId } = frame;
  return (
    kind === "text" &&
    media === null &&
    typeof clientId === "string" &&
    SIMPLE_CLIENT_ID_PATTERN.test(clientId) &&
    typeof text === "string" &&
    text.length <= MAX_CHARACTERS.message &&
    SIMPLE_TEXT_PATTERN.test(text) &&
    trimText(text) === text &&
    isOptionalUuid(coupleId) &&
    isOptionalUuid(replyToId) &&
    Object.keys(frame).every((fieldName) => Object.hasOwn(textFrameSchema.fields, fieldName))
  );
}

/** The most common frame skips yup, which would take more CPU time than storing and delivering the message. */
export function parseSendFrame(frame: UncheckedFrame): SendRequest {
  if (isSimpleTextFrame(frame)) return frame;
  return frame.kind === "text" ? parseInput(textFrameSchema, frame) : parseInput(mediaFrameSchema, frame);
}
