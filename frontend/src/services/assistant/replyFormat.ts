export interface TextSpan {
  text: string;
  emphasis?: "bold" | "italic";
}

export interface ReplyBlock {
  /** A suggestion is a message that the user could send to their partner. */
  kind: "paragraph" | "heading" | "suggestion";
  /** The bullet or number of a list item. */
  marker?: string;
  spans: TextSpan[];
}

/** The end of the line also closes an emphasis, so that no asterisks show while a reply is streaming. */
const EMPHASIS_PATTERN = /(\*{1,3}(?:[^\s*][^*]*(?:\*{1,3}|$)|$))/;
const LINE_PATTERN = /^(>|(?:#{1,6}|[-*•]|\d{1,2}[.)])(?=\s))?\s*(.*)$/s;
const HORIZONTAL_RULE_PATTERN = /^[-*_]{3,}$/;

function parseSpans(text: string): TextSpan[] {
  // `split` puts the captured matches at the odd indexes.
  const spans = text.split(EMPHASIS_PATTERN).map((part, index): TextSpan => {
    if (index % 2 === 0) return { text: part };
    return { text: part.replace(/\*/g, ""), emphasis: part.startsWith("**") ? "bold" : "italic" };
  });
  return spans.filter((span) => span.text !== "");
}

function parseLine(line: string): ReplyBlock {
  const [, prefix, text = ""] = LINE_PATTERN.exec(line) ?? [];
  if (prefix === ">") return { kind: "suggestion", spans: parseSpans(text.replace(/^["“]([^"“”]*)["”]$/, "$1")) };
  const spans = parseSpans(text);
  if (!prefix) return { kind: "paragraph", spans };
  if (prefix.startsWith("#")) return { kind: "heading", spans };
  return { kind: "paragraph", marker: /\d/.test(prefix) ? prefix : "•", spans };
}

/** Parses the subset of Markdown that the prompt allows. Links, images and HTML stay plain text. */
export function parseReply(text: string): ReplyBlock[] {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => !HORIZONTAL_RULE_PATTERN.test(line))
    .map(parseLine)
    .filter((block) => block.spans.length > 0);
}

export function formatPlainText(blocks: ReplyBlock[]): string {
  return blocks
    .map(({ marker, spans }) => (marker ? `${marker} ` : "") + spans.map((span) => span.text).join(""))
    .join("\n");
}
