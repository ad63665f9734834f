import { emailSchema, normalizeEmail } from "@moonthread/core";
import type { JWTPayload } from "jose";
import { sql } from "kysely";

import type { ServerContext } from "../../context";
import { runTransaction } from "../../database/transaction";
import { findOrCreateUser } from "../../users/registration";

export interface Identity {
  issuer: string;
  subject: string;
  verifiedEmail: string | null;
}

export function convertToIdentity({ iss, sub, email, email_verified }: JWTPayload): Identity {
  if (!iss || !sub) throw new Error("the ID token has no iss or sub claim");
  // Apple may send the flag as a string.
  const isVerified = email_verified === true || email_verified === "true";
  const isUsable = isVerified && emailSchema.isValidSync(email, { strict: true });
  return { issuer: iss, subject: sub, verifiedEmail: isUsable ? normalizeEmail(email) : null };
}

/** Returns the identity's user. A new identity joins an existing account only through a verified address. */
export function findOrCreateIdentityUser(
  context: ServerContext,
  identity: Identity,
  timeZone?: string,
): Promise<string> {
  const { issuer, subject, verifiedEmail } = identity;
  return runTransaction(context.database, async (transaction) => {
    // Two first sign-ins at once must not create two accounts.
    await sql`SELECT pg_advisory_xact_lock(hashtext(${issuer}), hashtext(${subject}))`.execute(transaction);
    const existingIdentity = await transaction
      .selectFrom("identities")
      .select("user_id")
      .where("issuer", "=", issuer)
      .where("subject", "=", subject)
      .executeTakeFirst();
    if (existingIdentity) return existingIdentity.user_id;
    const userId = await findOrCreateUser(transaction, { email: verifiedEmail, timeZone }, context.clock.now());
    await transaction.insertInto("identities").values({ issuer, subject, user_id: userId }).execute();
    return userId;
  });
}
