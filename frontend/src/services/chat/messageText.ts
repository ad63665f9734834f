import { countCharacters } from "@moonthread/core/base";
import { LinkifyIt } from "linkify-it";

const MATCH_CONTEXT_LENGTH = 24;
const MAX_LARGE_EMOJI_COUNT = 3;
/** Pictographs, flags, skin tones, the zero-width joiner and the emoji variation selector. */
const EMOJI_ONLY_PATTERN =
  /^(?:\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]|[\u{1f3fb}-\u{1f3ff}]|\u200d|\ufe0f)+$/u;

/** Chinese and Japanese put no space around a link, so their characters and punctuation delimit it. */
const CJK_PATTERN = /[\u3000-\u9fff\uff00-\uffef]/g;

const linkFinder = new LinkifyIt({ fuzzyLink: true }).add("ftp:", null).add("//", null);

export interface TextSegment {
  text: string;
  /** Always http, https or mailto. */
  url?: string;
}

export function isLargeEmojiText(text: string): boolean {
  return EMOJI_ONLY_PATTERN.test(text) && countCharacters(text) <= MAX_LARGE_EMOJI_COUNT;
}

export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index, lastIndex, raw, url } of linkFinder.match(text.replace(CJK_PATTERN, " ")) ?? []) {
    segments.push({ text: text.slice(offset, index) }, { text: raw, url });
    offset = lastIndex;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== "");
}

/** Splits `text` into the part before the first match of `query`, shortened to a few words, the match and the rest. */
export function splitAtMatch(text: string, query: string): [before: string, match: string, after: string] {
  const line = text.replace(/\s+/g, " ");
  const index = line.toLowerCase().indexOf(query.toLowerCase());
  // The server also ignores accents and width; such a match is shown without emphasis.
  if (index < 0) return [line, "", ""];
  const codePoints = [...line.slice(0, index)];
  const ellipsis = codePoints.length > MATCH_CONTEXT_LENGTH ? "…" : "";
  const endIndex = index + query.length;
  return [
    ellipsis + codePoints.slice(-MATCH_CONTEXT_LENGTH).join(""),
    line.slice(index, endIndex),
    line.slice(endIndex),
  ];
}
