import escapeHtml from "escape-html";

import type { Mail } from "./mailer";

export interface MailContent {
  heading: string;
  /** Shown large and monospaced below the heading. */
  code?: string;
  paragraphs: string[];
  links?: { label: string; url: string }[];
}

/** Renders the plain-text and HTML bodies. Styles are inline because mail clients drop style sheets. */
export function renderMail(publicUrl: string, content: MailContent): Pick<Mail, "text" | "html"> {
  const { heading, code, paragraphs, links = [] } = content;
  const textBlocks = [heading, code, ...paragraphs, ...links.map((link) => `${link.label}: ${link.url}`)];
  const htmlBlocks = [
    `<img src="${escapeHtml(publicUrl)}/icon.png" width="88" height="88" alt="Moonthread" style="border-radius:20px">`,
    `<h1 style="font:700 24px Georgia,serif;margin:20px 0">${escapeHtml(heading)}</h1>`,
    code && `<p style="font:36px monospace;letter-spacing:8px;color:#FFD166;margin:20px 0">${escapeHtml(code)}</p>`,
    ...paragraphs.map((paragraph) => `<p style="color:#A89BA0">${escapeHtml(paragraph)}</p>`),
    ...links.map(
      ({ label, url }) => `<p><a href="${escapeHtml(url)}" style="color:#FF6B76">${escapeHtml(label)}</a></p>`,
    ),
  ];
  const cardStyle =
    "max-width:420px;margin:24px auto;padding:36px 28px;border-radius:20px;background:#1C151C;color:#F5F0F1;" +
    "font:16px/1.5 Helvetica,Arial,sans-serif;text-align:center";
  return {
    text: textBlocks.filter(Boolean).join("\n\n"),
    html: `<!doctype html><html lang="en"><body><div style="${cardStyle}">${htmlBlocks.join("")}</div></body></html>`,
  };
}
