import { randomInt } from "node:crypto";

import { INVITE_CODE_LENGTH } from "@moonthread/core";

import type { Database } from "../database/schema";

/** Leaves out the look-alikes 0/O, 1/I/L, 2/Z, 5/S and 8/B. */
const INVITE_CODE_ALPHABET = "ACDEFGHJKMNPQRTUVWXY34679";

/** Returns a code that no user has now; the unique constraint still guards against a concurrent duplicate. */
export async function generateInviteCode(database: Database): Promise<string> {
  for (;;) {
    const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
      INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
    );
    const code = characters.join("");
    const owner = await database.selectFrom("users").select("id").where("invite_code", "=", code).executeTakeFirst();
    if (!owner) return code;
  }
}

export async function rotateInviteCode(database: Database, userId: string): Promise<void> {
  const inviteCode = await generateInviteCode(database);
  await database.updateTable("users").set({ invite_code: inviteCode }).where("id", "=", userId).execute();
}
