import type { NotificationKind } from "@moonthread/core";

import type { ServerContext } from "../context";
import { MailError } from "../mail/mailer";
import { renderMail } from "../mail/template";
import { getNotificationSettings } from "./preferences";
import { buildUnsubscribeUrl } from "./unsubscribeLinks";

const FALLBACK_MAILS = {
  messages: {
    kind: "messages",
    subject: "You have messages waiting",
    paragraph: "They haven't reached any of your devices yet. Open Moonthread to read them.",
    path: "/chat",
  },
  reminder: {
    kind: "reminders",
    subject: "You have a reminder today",
    paragraph: "It's about a date that matters to you. Open Moonthread to see which.",
    path: "/anniversaries",
  },
} satisfies Record<string, { kind: NotificationKind; subject: string; paragraph: string; path: string }>;

/** Mails a user whose app is closed, unless they have switched e-mail or this kind off. It holds no content or name. */
export async function sendFallbackMail(
  { database, logger, mailer, settings }: ServerContext,
  userId: string,
  reason: keyof typeof FALLBACK_MAILS,
): Promise<void> {
  const { kind, subject, paragraph, path } = FALLBACK_MAILS[reason];
  const user = await database
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .where("deleted_at", "is", null)
    .executeTakeFirst();
  const switches = await getNotificationSettings(database, userId);
  if (!user?.email || !switches.email || !switches[kind]) return;

  const unsubscribeUrl = buildUnsubscribeUrl(settings, userId);
  const links = [
    { label: "Open Moonthread", url: settings.publicUrl + path },
    { label: "Unsubscribe from these e-mails", url: unsubscribeUrl },
  ];
  const mail = {
    to: user.email,
    subject,
    ...renderMail(settings.publicUrl, { heading: subject, paragraphs: [paragraph], links }),
    headers: { "List-Unsubscribe": `<${unsubscribeUrl}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
  };
  await mailer.sendMail(mail).catch((error: unknown) => {
    // Throwing makes the job queue retry for days.
    if (!(error instanceof MailError && error.isPermanent)) throw error;
    logger.warn({ err: error, userId }, "the mail server refused a user's address");
  });
}
