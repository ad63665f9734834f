import { randomInt, timingSafeEqual } from "node:crypto";

import { ApiError, HOUR_MS, MINUTE_MS, SIGN_IN_CODE_LENGTH } from "@moonthread/core";

import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { enforceRateLimit, type RateLimit } from "../http/rateLimit";
import { computeKeyedHash } from "../keyedHash";
import { renderMail } from "../mail/template";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

// The per-client limits leave room for a campus or a carrier behind one IP address.
const REQUESTS_PER_EMAIL: RateLimit = { name: "codes for this address", maxCount: 10, windowMs: HOUR_MS };
const REQUESTS_PER_CLIENT: RateLimit = { name: "codes from this network", maxCount: 600, windowMs: HOUR_MS };
const ATTEMPTS_PER_EMAIL: RateLimit = { name: "tries for this address", maxCount: 30, windowMs: HOUR_MS };
const ATTEMPTS_PER_CLIENT: RateLimit = { name: "tries from this network", maxCount: 1200, windowMs: HOUR_MS };

function hashCode(context: ServerContext, email: string, code: string): Buffer {
  return computeKeyedHash(context.settings.masterKey, "sign-in code", `${code}:${email}`);
}

/** Mails a new code, which replaces any earlier one for `email`. */
export async function sendEmailCode(context: ServerContext, email: string, clientAddress: string): Promise<void> {
  await enforceRateLimit(context, REQUESTS_PER_CLIENT, clientAddress);
  await enforceRateLimit(context, REQUESTS_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const codeColumns = {
    code_hash: hashCode(context, email, code),
    attempt_count: 0,
    expires_at: addMilliseconds(context.clock.now(), CODE_LIFETIME_MS),
  };
  await context.database
    .insertInto("sign_in_codes")
    .values({ email, ...codeColumns })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(codeColumns))
    .execute();

  const mailBody = renderMail(context.settings.publicUrl, {
    heading: "Your Moonthread code",
    code,
    paragraphs: ["It works once, for the next ten minutes.", "If you didn't ask for it, you can ignore this e-mail."],
  });
  try {
    await context.mailer.sendMail({ to: email, subject: "Your Moonthread code", ...mailBody });
  } catch (error) {
    context.logger.error({ err: error }, "sending a sign-in code failed");
    throw new ApiError("unavailable", "We couldn't send the e-mail. Check the address and try again.");
  }
}

/** Deletes the code if it matches; otherwise counts a wrong attempt and throws `invalid_code`. */
export async function consumeEmailCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  clientAddress: string,
): Promise<void> {
  await enforceRateLimit(context, ATTEMPTS_PER_CLIENT, clientAddress);
  await enforceRateLimit(context, ATTEMPTS_PER_EMAIL, email);

  const isMatch = await runTransaction(context.database, async (transaction) => {
    // The update's row lock serializes concurrent attempts.
    const row = await transaction
      .updateTable("sign_in_codes")
      .set((builder) => ({ attempt_count: builder("attempt_count", "+", 1) }))
      .where("email", "=", email)
      .where("attempt_count", "<", MAX_ATTEMPTS_PER_CODE)
      .where("expires_at", ">", context.clock.now())
      .returning("code_hash")
      .executeTakeFirst();
    if (!row || !timingSafeEqual(row.code_hash, hashCode(context, email, code))) return false;
    await transaction.deleteFrom("sign_in_codes").where("email", "=", email).execute();
    return true;
  });
  if (!isMatch) throw new ApiError("invalid_code", "That code is wrong or has expired. Check it, or get a new one.");
}

export async function purgeExpiredCodes({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom("sign_in_codes").where("expires_at", "<=", clock.now()).execute();
}
