/** Marks that people leave out when typing. Other marks, such as Indic vowels and kana voicing, change the word. */
const OPTIONAL_MARK_PATTERN =
  /(?<=[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}])\p{Mn}+|\p{Variation_Selector}/gu;

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** Folds case, accents, width and curly quotes. Stored text and search queries must both pass through it. */
export function foldSearchText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.toUpperCase();
  // Upper case, unlike lower case, merges "ß" with "ss" and has no final form of sigma.
  return text
    .normalize("NFKD")
    .replace(OPTIONAL_MARK_PATTERN, "")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toUpperCase()
    .normalize("NFC");
}
