import { api } from "@moonthread/core";
import type { FastifyInstance, FastifyReply } from "fastify";

import { selectVisibleUsers } from "../access/users";
import type { ServerContext } from "../context";
import { mountRoute } from "../http/routes";
import { updateNotificationSettings } from "./preferences";
import { checkUnsubscribeSignature } from "./unsubscribeLinks";

const PAGE_STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; text-align: center; color: #F5F0F1;
    background: linear-gradient(#33202D, #151318); font: 1rem/1.5 system-ui, sans-serif }
  main { max-width: 22rem; padding: 20px }
  img { border-radius: 20px; box-shadow: 0 0 0 1px #FFFFFF1F }
  h1 { font: 700 1.75rem/1.2 Georgia, serif }
  p { color: #A89BA0 }
  button { min-height: 52px; margin-top: 12px; padding: 0 32px; border: 0; border-radius: 999px; cursor: pointer;
    color: #FFFFFF; background: linear-gradient(135deg, #D62F3D, #9B2333); font: 700 1rem system-ui, sans-serif }
  @media (prefers-color-scheme: light) {
    body { color: #2A1C23; background: linear-gradient(#F8E3E6, #FBF6F5) }
    p { color: #66555D }
  }`;

const CONFIRMATION_HTML = `<h1>Stop these e-mails?</h1>
  <p>We write only when messages are waiting or a reminder is due and your app is closed. You'll still get sign-in codes.</p>
  <form method="post"><button>Unsubscribe</button></form>`;

const RESULT_HTML = `<h1>You're unsubscribed</h1>
  <p>You can switch e-mails back on in Moonthread, under Me, then Notifications.</p>`;

async function sendPage(reply: FastifyReply, contentHtml: string): Promise<void> {
  await reply.type("text/html; charset=utf-8").send(`<!doctype html>
    <html lang="en"><meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Moonthread e-mails</title><link rel="icon" href="/icon.png"><style>${PAGE_STYLE}</style>
    <main><img src="/icon.png" width="88" height="88" alt="Moonthread">${contentHtml}</main></html>`);
}

export async function mountUnsubscribeRoutes(context: ServerContext, app: FastifyInstance): Promise<void> {
  await app.register(async (scope) => {
    // Mail clients post a form, URL-encoded or multipart, whose content is irrelevant.
    scope.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _body, done) => done(null, undefined));

    mountRoute(context, scope, api.getUnsubscribePage, ({ params, reply }) => {
      checkUnsubscribeSignature(context.settings, params);
      return sendPage(reply, CONFIRMATION_HTML);
    });
    mountRoute(context, scope, api.unsubscribe, async ({ params, reply }) => {
      checkUnsubscribeSignature(context.settings, params);
      // The link outlives a deleted account.
      const user = await selectVisibleUsers(context.database, params.userId)
        .select("users.id")
        .where("users.id", "=", params.userId)
        .executeTakeFirst();
      if (user) await updateNotificationSettings(context, user.id, { email: false });
      return sendPage(reply, RESULT_HTML);
    });
  });
}
