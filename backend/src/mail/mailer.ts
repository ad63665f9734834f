import { SECOND_MS } from "@moonthread/core";
import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Throws a `MailError` when the mail was not accepted. */
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Holds only the codes of an SMTP failure: the server's response can quote the recipient, who must not be logged. */
export class MailError extends Error {
  /** The recipient's address was refused for good, so a retry cannot succeed. */
  readonly isPermanent: boolean;

  constructor({ code, command, responseCode }: SmtpFailure) {
    super(`sending mail failed: code ${code}, command ${command}, responseCode ${responseCode}`);
    this.isPermanent = command === "RCPT TO" && responseCode !== undefined && responseCode >= 500;
  }
}

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

/** The query of `smtpUrl` holds nodemailer options, which override these defaults. */
function addDefaultOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  // A relay on this machine usually has a self-signed certificate. Any other must not get codes in plain text.
  const tlsOptions = LOOPBACK_HOSTS.includes(url.hostname) ? { "tls.rejectUnauthorized": false } : { requireTLS: true };
  const timeouts = {
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries({ ...tlsOptions, ...timeouts })) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(addDefaultOptions(smtpUrl));
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from }).catch((failure: SmtpFailure) => {
        throw new MailError(failure);
      });
    },
  };
}
