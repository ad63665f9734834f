import { createNotFoundError } from "@moonthread/core";
import type { DeletedMemory, Page } from "@moonthread/core";
import type { NotNull } from "kysely";

import { selectOwnMemories } from "../access/memories";
import type { Session } from "../auth/Session";
import { countRetentionDaysLeft, getRetentionCutoff } from "../clock";
import type { ServerContext } from "../context";
import { buildPage, selectPage } from "../database/pagination";
import { runTransaction } from "../database/transaction";
import { checkCanPostPublicly, isBarred } from "../square/publicPosting";
import { runAnnouncedWrite } from "./announcements";
import { lockOwnMemory } from "./locks";
import { presentMemories } from "./presenter";
import { writeMemoryChanges } from "./sharing";

export async function deleteMemory(context: ServerContext, userId: string, memoryId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const { scope, row } = await lockOwnMemory(transaction, userId, memoryId);
    if (row.deleted_at) return;
    await runAnnouncedWrite(context, transaction, scope, () =>
      transaction.updateTable("memories").set({ deleted_at: context.clock.now() }).where("id", "=", memoryId).execute(),
    );
  });
}

/** Restoring a public memory is public posting. If its author has been barred since, it comes back as private. */
export async function restoreMemory(context: ServerContext, userId: string, memoryId: string): Promise<void> {
  const deletedPublicRow = await selectOwnMemories(context.database, userId)
    .select("memories.id")
    .where("memories.id", "=", memoryId)
    .where("memories.visibility", "=", "public")
    .where("memories.deleted_at", "is not", null)
    .executeTakeFirst();
  const restoresAsPrivate = deletedPublicRow !== undefined && (await isBarred(context.database, userId));
  if (deletedPublicRow && !restoresAsPrivate) await checkCanPostPublicly(context, userId);

  await runTransaction(context.database, async (transaction) => {
    const { scope, row } = await lockOwnMemory(transaction, userId, memoryId);
    if (!row.deleted_at) return;
    if (row.deleted_at <= getRetentionCutoff(context.clock.now())) throw createNotFoundError();
    await runAnnouncedWrite(context, transaction, scope, async () => {
      await transaction.updateTable("memories").set({ deleted_at: null }).where("id", "=", memoryId).execute();
      if (restoresAsPrivate) {
        await writeMemoryChanges(context, transaction, scope.couple, [row], { visibility: "private" });
      }
    });
  });
}

export async function listDeletedMemories(
  context: ServerContext,
  session: Session,
  cursor: string | undefined,
): Promise<Page<DeletedMemory>> {
  const now = context.clock.now();
  const query = selectOwnMemories(context.database, session.userId)
    .selectAll("memories")
    .where("memories.deleted_at", ">", getRetentionCutoff(now))
    .$narrowType<{ deleted_at: NotNull }>();
  const rows = await selectPage(query, ["memories.deleted_at", "memories.id"], cursor).execute();
  const page = buildPage(rows, (row) => [row.deleted_at, row.id]);
  const daysLeftById = new Map(rows.map((row) => [row.id, countRetentionDaysLeft(row.deleted_at, now)]));
  const memories = await presentMemories(context, session, page.items);
  return { ...page, items: memories.map((memory) => ({ ...memory, daysLeft: daysLeftById.get(memory.id) ?? 0 })) };
}
