import { once } from "node:events";
import { createServer, type Server } from "node:http";

import escapeHtml from "escape-html";

import { appUrl } from "./addresses";
import { DEMO_PEOPLE } from "./demo/people";
import { findSignInCode, type MailInbox } from "./mailInbox";

const MAX_LISTED_MAILS = 10;

const STYLE = `body { max-width: 640px; margin: 32px auto; padding: 0 20px; font: 16px/1.5 system-ui; background: #1C151C; color: #F5F0F1 }
a { color: #FF6B76 } th, td { padding: 4px 20px 4px 0; text-align: left } code { color: #FFD166; user-select: all }
article { margin: 12px 0; padding: 4px 20px; border-radius: 20px; background: #2B2831 } pre { font: inherit; white-space: pre-wrap }`;

function renderPage(inbox: MailInbox): string {
  const accountRows = Object.values(DEMO_PEOPLE).map(
    ({ nickname, email, description }) =>
      `<tr><td>${nickname}<td>${description}<td><code>${email}</code><td><code>${findSignInCode(inbox, email) ?? ""}</code>`,
  );
  const mailCards = inbox.mails
    .slice(0, MAX_LISTED_MAILS)
    .map(
      (mail) =>
        `<article><h3>${escapeHtml(`${mail.subject}, to ${mail.recipient}`)}</h3><pre>${escapeHtml(mail.text)}</pre></article>`,
    );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="5">
<title>Moonthread dev</title><style>${STYLE}</style>
<h1>Test logins</h1>
<p>Enter one of these addresses, or any other, in <a href="${appUrl}" target="_blank">the app</a>. Its code appears here.
Use a private window for the second person.</p>
<table><tr><th>Name<th>Who<th>E-mail<th>Latest code${accountRows.join("")}</table>
<h2>Inbox</h2>${mailCards.join("") || "<p>No mail yet.</p>"}`;
}

/** Serves the test logins and the inbox, on loopback only. */
export async function startToolsPage(port: number, inbox: MailInbox): Promise<Server> {
  const server = createServer((_request, response) => {
    response.writeHead(200, { "content-type": "text/html; charset=utf-8" }).end(renderPage(inbox));
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return server;
}
