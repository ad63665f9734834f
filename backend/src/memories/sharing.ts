import { ApiError } from "@moonthread/core";
import type { api, RouteBody, VisibilityChangeResult } from "@moonthread/core";
import { sql } from "kysely";

import type { ActiveCouple } from "../access/couples";
import { selectOwnMemories } from "../access/memories";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Row, Transaction } from "../database/schema";
import { runTransaction } from "../database/transaction";
import { planEdit } from "../sharing/versions";
import { resolveVisibility } from "../sharing/visibility";
import { checkCanPostPublicly } from "../square/publicPosting";
import { runAnnouncedWrite } from "./announcements";
import { lockOwnMemories } from "./locks";
import { presentMemories } from "./presenter";

type MemoryChanges = Partial<Pick<Row<"memories">, "text" | "date" | "visibility">>;

/** Writes `changes` to the locked `rows` as their next version. Sharing with the partner moves them to `couple`. */
export async function writeMemoryChanges(
  context: ServerContext,
  transaction: Transaction,
  couple: ActiveCouple | undefined,
  rows: Row<"memories">[],
  changes: MemoryChanges,
): Promise<Row<"memories">[]> {
  const now = context.clock.now();
  const isPublishing = changes.visibility === "public";
  if (isPublishing && rows.some((row) => row.taken_down_at)) {
    throw new ApiError("forbidden", "A moderator took this memory off the Square, so it can't be public again.");
  }
  const memoryIds = rows.map((row) => row.id);
  return transaction
    .updateTable("memories")
    .set({
      ...changes,
      couple_id: changes.visibility === "partner" ? couple?.id : undefined,
      published_at: isPublishing ? sql`coalesce(published_at, ${now})` : undefined,
      version: sql`version + 1`,
      updated_at: now,
    })
    .where("id", "in", memoryIds)
    .returningAll()
    .execute();
}

/** Each memory that is not public yet counts as one public post, so a repeated request costs nothing. */
async function checkCanPublishMemories(context: ServerContext, userId: string, memoryIds: string[]): Promise<void> {
  const { postCount } = await selectOwnMemories(context.database, userId)
    .select((builder) => builder.fn.countAll<number>().as("postCount"))
    .where("memories.id", "in", memoryIds)
    .where("memories.visibility", "<>", "public")
    .where("memories.deleted_at", "is", null)
    .executeTakeFirstOrThrow();
  if (postCount > 0) await checkCanPostPublicly(context, userId, postCount);
}

export async function changeMemoryVisibility(
  context: ServerContext,
  session: Session,
  body: RouteBody<typeof api.changeMemoryVisibility>,
): Promise<VisibilityChangeResult> {
  const versions = new Map(body.memories.map(({ id, version }) => [id, version]));
  const requestedIds = [...versions.keys()];
  if (body.visibility === "public") await checkCanPublishMemories(context, session.userId, requestedIds);

  const resultRows = await runTransaction(context.database, async (transaction) => {
    const { couple, rows } = await lockOwnMemories(transaction, session.userId, requestedIds);
    const visibility = resolveVisibility(body.visibility, couple, body.coupleId);
    const liveRows = rows.filter((row) => !row.deleted_at);
    const unchangedRows = liveRows.filter((row) => row.visibility === visibility);
    const changingRows = liveRows.filter((row) => {
      const edit = { version: versions.get(row.id) ?? 0, visibility, changesContent: false };
      return planEdit(row, edit).writes !== "nothing";
    });
    if (changingRows.length === 0) return unchangedRows;
    const scope = { authorId: session.userId, couple, memoryIds: changingRows.map((row) => row.id) };
    const changedRows = await runAnnouncedWrite(context, transaction, scope, () =>
      writeMemoryChanges(context, transaction, couple, changingRows, { visibility }),
    );
    return [...unchangedRows, ...changedRows];
  });

  return {
    items: await presentMemories(context, session, resultRows),
    skippedIds: requestedIds.filter((id) => !resultRows.some((row) => row.id === id)),
  };
}
