import type { ExportScope } from "./ExportScope";

/** At four bytes each, well below the 255 bytes that file systems allow a name. */
const MAX_NAME_CODE_POINTS = 40;

export function buildArchiveName({ chatId, today }: ExportScope): string {
  return `moonthread-${chatId ? "chat-" : ""}${today}.zip`;
}

/** Keeps only the letters and digits of `userText`. The number makes the name unique, and never a reserved one. */
export function buildDirectoryName(index: number, userText: string): string {
  const shortenedText = [...userText.normalize("NFC")].slice(0, MAX_NAME_CODE_POINTS).join("");
  const words = shortenedText.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return [index + 1, ...words].join("-");
}
