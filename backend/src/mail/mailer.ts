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
  sendMail(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const IMPLICIT_TLS_PORT = 465;
const SUBMISSION_PORT = 587;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1"];

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const secure = url.protocol === "smtps:" || Number(url.port) === IMPLICIT_TLS_PORT;
  const transport = createTransport({
    host: url.hostname,
    port: Number(url.port) || (secure ? IMPLICIT_TLS_PORT : SUBMISSION_PORT),
    secure,
    // Without `requireTLS`, codes and the password travel in plain text when the server offers no STARTTLS.
    requireTLS: !secure && !LOOPBACK_HOSTS.includes(url.hostname),
    auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
