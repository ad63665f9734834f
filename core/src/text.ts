import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Counts grapheme clusters. Hermes has no `Intl.Segmenter`, so app and server share this library. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function getFirstCharacter(text: string): string {
  const [firstCharacter = ""] = splitGraphemes(text);
  return firstCharacter;
}

/** Shortens `text` to `maxCharacters` grapheme clusters plus an ellipsis, never cutting inside one. */
export function truncateText(text: string, maxCharacters: number): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxCharacters) return `${characters.join("").trimEnd()}…`;
    characters.push(character);
  }
  return text;
}

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Trims `text`, and returns "" when it has only whitespace and invisible code points. */
export function trimText(text: string): string {
  return VISIBLE_CHARACTER_PATTERN.test(text) ? text.trim() : "";
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Normalizes a sign-in or invite code: NFKC maps full-width forms to ASCII; spaces and dashes are removed. */
export function normalizeCode(code: string): string {
  return code
    .normalize("NFKC")
    .replace(/[\s\p{Dash}\p{Cf}\u30fc]/gu, "")
    .toUpperCase();
}
