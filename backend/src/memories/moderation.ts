import { selectUnfilteredMemories } from "../access/memories";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/schema";
import { runAnnouncedWrite } from "./announcements";
import { lockOwnMemory } from "./locks";
import { writeMemoryChanges } from "./sharing";

/** Takes a memory off the Square permanently. One from the author's active couple stays visible to the partner. */
export async function takeDownMemory(
  context: ServerContext,
  transaction: Transaction,
  memoryId: string,
): Promise<void> {
  const memory = await selectUnfilteredMemories(transaction)
    .select("memories.author_id")
    .where("memories.id", "=", memoryId)
    .executeTakeFirst();
  if (!memory) return;
  const { scope, row } = await lockOwnMemory(transaction, memory.author_id, memoryId);
  if (row.visibility === "public") {
    const visibility = row.couple_id === scope.couple?.id ? "partner" : "private";
    await runAnnouncedWrite(context, transaction, scope, () =>
      writeMemoryChanges(context, transaction, scope.couple, [row], { visibility }),
    );
  }
  await transaction
    .updateTable("memories")
    .set({ taken_down_at: context.clock.now() })
    .where("id", "=", memoryId)
    .execute();
}
