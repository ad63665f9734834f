import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailInbox {
  /** Newest first. */
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startMailInbox(port: number): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        mails.unshift({ recipient: session.envelope.rcptTo[0]?.address ?? "", subject, text, html: html || "" });
        done();
      }, done);
    },
  });
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");
  return { mails, stop: () => new Promise((resolve) => smtpServer.close(resolve)) };
}

export function findSignInCode(inbox: MailInbox, email: string): string | undefined {
  return inbox.mails.find((mail) => mail.recipient === email)?.text.match(/^\d{6}$/m)?.[0];
}
