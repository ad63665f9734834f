import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";

import { createSmtpMailer } from "../../src/mail/mailer";
import { sendFallbackMail } from "../../src/notifications/fallbackMail";
import { startServerForFile } from "../support/fixtures";

const server = await startServerForFile();
const user = await server.createUser();

/** Sends the user a fallback e-mail through a new SMTP server, and returns what that server received. */
async function sendThroughRelay(options: SMTPServerOptions, queryString = "") {
  const deliveries: { isEncrypted: boolean }[] = [];
  const relay = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    logger: false,
    onData(stream, session, callback) {
      deliveries.push({ isEncrypted: session.secure });
      stream.on("end", () => callback()).resume();
    },
    ...options,
  });
  await new Promise<void>((resolve) => relay.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => new Promise<void>((resolve) => relay.close(resolve)));
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${relay.server.address().port}${queryString}`,
    "moonthread@example.com",
  );
  await sendFallbackMail({ ...server.context, mailer }, user.id, "messages");
  return deliveries;
}

function refuseRecipient(responseCode: number): SMTPServerOptions {
  return {
    onRcptTo: ({ address }, _session, callback) =>
      callback(Object.assign(new Error(`${address} is refused`), { responseCode })),
  };
}

test("a relay on the same machine may have a self-signed certificate", async () => {
  expect(await sendThroughRelay({})).toEqual([{ isEncrypted: true }]);
});

test("options in the query of SMTP_URL apply", async () => {
  expect(await sendThroughRelay({}, "?ignoreTLS=true")).toEqual([{ isEncrypted: false }]);
});

test("an address that is refused for good does not fail the mail job", async () => {
  expect(await sendThroughRelay(refuseRecipient(550))).toEqual([]);
});

test("a temporary refusal fails the mail job with an error that names no address", async () => {
  await expect(sendThroughRelay(refuseRecipient(451))).rejects.toMatchObject({
    message: "sending mail failed: code EENVELOPE, command RCPT TO, responseCode 451",
  });
});
