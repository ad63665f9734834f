import { getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";

/** An ended couple's row serves its closed chat, and the start date that is offered if the same two pair again. */
export async function purgeEndedCouples({ database, clock }: ServerContext): Promise<void> {
  await database
    .deleteFrom("couples")
    .where("ended_at", "<=", getRetentionCutoff(clock.now()))
    // The cascade would delete a chat without releasing its files.
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("chats").select("chats.id").whereRef("chats.couple_id", "=", "couples.id"))),
    )
    .execute();
}
