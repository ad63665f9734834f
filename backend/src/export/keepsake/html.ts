import escapeHtml from "escape-html";

/** Markup in which all text is escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | Html[] | string | number | false | null | undefined;

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  return typeof value === "object" ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, so users' text never becomes markup. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}

/** `rootPath` leads from the page's directory to the archive's root. */
export function renderDocument(title: string, rootPath: string, body: Html): string {
  return buildHtml`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'; object-src 'none'; base-uri 'none'">
<title>${title} · Moonthread</title>
<link rel="stylesheet" href="${rootPath}assets/keepsake.css">
</head>
<body>${body}</body>
</html>
`.markup;
}
