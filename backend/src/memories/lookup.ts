import { createNotFoundError, type Memory } from "@moonthread/core";

import { selectVisibleMemories } from "../access/memories";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { presentMemory } from "./presenter";

export async function getMemory(context: ServerContext, session: Session, memoryId: string): Promise<Memory> {
  const row = await selectVisibleMemories(context.database, session.userId)
    .selectAll("memories")
    .where("memories.id", "=", memoryId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return presentMemory(context, session, row);
}

export async function findHiddenMemoryIds(
  database: Database,
  viewerId: string,
  memoryIds: string[],
): Promise<string[]> {
  if (memoryIds.length === 0) return [];
  const visibleRows = await selectVisibleMemories(database, viewerId)
    .select("memories.id")
    .where("memories.id", "in", memoryIds)
    .execute();
  return memoryIds.filter((id) => !visibleRows.some((row) => row.id === id));
}
