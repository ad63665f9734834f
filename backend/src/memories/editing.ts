import { ApiError, createNotFoundError } from "@moonthread/core";
import type { api, Memory, RouteBody } from "@moonthread/core";

import { selectOwnMemories } from "../access/memories";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { attachMedia } from "../media/attachments";
import { planEdit } from "../sharing/versions";
import { resolveVisibility } from "../sharing/visibility";
import { checkCanPostPublicly } from "../square/publicPosting";
import { runAnnouncedWrite } from "./announcements";
import { lockOwnMemory } from "./locks";
import { presentMemory } from "./presenter";
import { writeMemoryChanges } from "./sharing";
import { checkHasContent, checkMemoryDate } from "./validation";

type MemoryEdit = RouteBody<typeof api.updateMemory>;

async function listObjectKeys(transaction: Transaction, memoryId: string): Promise<string[]> {
  const files = await transaction
    .selectFrom("media_files")
    .select("id")
    .where("owner_type", "=", "memory")
    .where("owner_id", "=", memoryId)
    .orderBy("position")
    .execute();
  return files.map((file) => file.id);
}

async function applyEdit(
  context: ServerContext,
  transaction: Transaction,
  authorId: string,
  memoryId: string,
  edit: MemoryEdit,
): Promise<{ row: Row<"memories">; isStale: boolean }> {
  const { scope, row } = await lockOwnMemory(transaction, authorId, memoryId);
  if (row.deleted_at) throw createNotFoundError();
  const currentKeys = await listObjectKeys(transaction, memoryId);

  const { text = row.text, date = row.date } = edit;
  const objectKeys = edit.media?.map((file) => file.objectKey) ?? currentKeys;
  const visibility = edit.visibility ? resolveVisibility(edit.visibility, scope.couple, edit.coupleId) : row.visibility;
  const changesMedia = objectKeys.join() !== currentKeys.join();
  const changesContent = changesMedia || text !== row.text || date !== row.date;
  const { writes, isStale } = planEdit(row, { version: edit.version, visibility, changesContent });
  if (writes === "nothing") return { row, isStale };

  if (writes === "everything") {
    checkHasContent(text, objectKeys.length);
    if (changesMedia) await attachMedia(transaction, authorId, { type: "memory", id: memoryId }, objectKeys);
  }
  const changes = writes === "everything" ? { text, date, visibility } : { visibility };
  const [changedRow = row] = await runAnnouncedWrite(context, transaction, scope, () =>
    writeMemoryChanges(context, transaction, scope.couple, [row], changes),
  );
  return { row: changedRow, isStale };
}

export async function updateMemory(
  context: ServerContext,
  session: Session,
  memoryId: string,
  edit: MemoryEdit,
): Promise<Memory> {
  const current = await selectOwnMemories(context.database, session.userId)
    .select("memories.visibility")
    .where("memories.id", "=", memoryId)
    .executeTakeFirstOrThrow(createNotFoundError);
  checkMemoryDate(context.clock, edit.date);
  // Rewriting a memory that is already public is public posting too.
  if ((edit.visibility ?? current.visibility) === "public") await checkCanPostPublicly(context, session.userId);

  const { row, isStale } = await runTransaction(context.database, (transaction) =>
    applyEdit(context, transaction, session.userId, memoryId, edit),
  );
  if (isStale) throw new ApiError("stale_version", "This memory changed after you started editing it.");
  return presentMemory(context, session, row);
}
