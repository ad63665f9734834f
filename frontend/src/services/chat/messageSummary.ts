import { truncateText, type MediaKind, type MessageKind } from "@moonthread/core/base";

const MAX_SUMMARY_CHARACTERS = 100;

const KIND_LABELS: Record<MessageKind, string> = {
  text: "Message",
  image: "Photo",
  video: "Video",
  voice: "Voice message",
};

export function getMessageKind(mediaKind: MediaKind): MessageKind {
  return mediaKind === "audio" ? "voice" : mediaKind;
}

/** One short line for a quote, an alert or a label: the text or caption, or else the kind. */
export function summarizeMessage({ kind, text }: { kind: MessageKind; text: string | null }): string {
  return text ? truncateText(text.replace(/\s+/g, " "), MAX_SUMMARY_CHARACTERS) : KIND_LABELS[kind];
}
