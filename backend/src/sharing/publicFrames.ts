import type { ServerFrame } from "@moonthread/core";

import type { ServerContext } from "../context";
import type { Database, Transaction } from "../database/schema";
import { runAfterCommit } from "../database/transaction";
import type { Topic } from "../realtime/ProcessBus";

interface PublicFrame {
  /** The user whose public content `frame` is about. */
  ownerId: string;
  /** Users who get a frame of their own instead. */
  excludedUserIds: string[];
  frame: ServerFrame;
}

const PUBLIC_FRAME_TOPIC: Topic<PublicFrame> = { name: "publicFrame" };

async function listBlockedUserIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom("blocks")
    .select("blocked_id as id")
    .where("blocker_id", "=", userId)
    .unionAll(database.selectFrom("blocks").select("blocker_id as id").where("blocked_id", "=", userId))
    .execute();
  return rows.map((row) => row.id);
}

function sendLocally(context: ServerContext, { excludedUserIds, frame }: PublicFrame, blockedUserIds: string[]): void {
  const skippedUserIds = new Set([...excludedUserIds, ...blockedUserIds]);
  const frameJson = JSON.stringify(frame);
  for (const connection of context.sockets.listAllConnections()) {
    if (!skippedUserIds.has(connection.session.userId)) connection.sendSerializedFrame(frameJson);
  }
}

/** After the commit, sends a frame to every signed-in user except those on either side of a block with `ownerId`. */
export async function sendToPublicViewers(
  context: ServerContext,
  transaction: Transaction,
  publicFrame: PublicFrame,
): Promise<void> {
  const blockedUserIds = await listBlockedUserIds(transaction, publicFrame.ownerId);
  runAfterCommit(transaction, () => {
    sendLocally(context, publicFrame, blockedUserIds);
    context.bus.publish(PUBLIC_FRAME_TOPIC, publicFrame);
  });
}

export function subscribeToPublicFrames(context: ServerContext): void {
  // A block list can exceed the size of a NOTIFY payload, so each process reads it.
  context.bus.subscribe(PUBLIC_FRAME_TOPIC, async (publicFrame) =>
    sendLocally(context, publicFrame, await listBlockedUserIds(context.database, publicFrame.ownerId)),
  );
}
