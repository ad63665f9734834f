import type { ExportSection, ExportSummary } from "@moonthread/core";
import { sql, type Expression } from "kysely";

import { selectVisibleAnniversaries } from "../access/anniversaries";
import { selectOwnAiMessages } from "../access/assistant";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { loadExportScope, type ExportScope } from "./ExportScope";
import { selectExportedAlbumItems, selectExportedMemories, selectExportedMessages } from "./queries";

// Typical sizes inside the archive.
const ASSET_BYTES = 100_000;
const PREVIEW_BYTES = 20_000;
const ITEM_BYTES = 45;

function listIdQueries(scope: ExportScope): [ExportSection, Expression<{ id: string }>][] {
  const { database } = scope.context;
  const messageIds = selectExportedMessages(scope).select("id");
  if (scope.chatId) return [["chats", messageIds]];
  return [
    ["memories", selectExportedMemories(scope).select("id")],
    ["anniversaries", selectVisibleAnniversaries(database, scope.session.userId).select("id")],
    ["chats", messageIds],
    ["albums", selectExportedAlbumItems(scope).select("id")],
    ["assistant", selectOwnAiMessages(database, scope.session.userId).select("id")],
  ];
}

export async function getExportSummary(
  context: ServerContext,
  session: Session,
  chatId?: string,
): Promise<ExportSummary> {
  const itemCounts = { memories: 0, anniversaries: 0, chats: 0, albums: 0, assistant: 0 };
  const summary = { itemCounts, fileCount: 0, estimatedBytes: ASSET_BYTES };
  for (const [section, idQuery] of listIdQueries(await loadExportScope(context, session, chatId))) {
    const { rows } = await sql<{ item_count: number; file_count: number; file_bytes: number }>`
      WITH items AS ${idQuery}
      SELECT (SELECT count(*) FROM items) AS item_count, count(*) AS file_count, coalesce(sum(size_bytes), 0) AS file_bytes
      FROM media_files WHERE owner_id IN (SELECT id FROM items)`.execute(context.database);
    for (const totals of rows) {
      itemCounts[section] = totals.item_count;
      summary.fileCount += totals.file_count;
      summary.estimatedBytes += totals.file_bytes + totals.file_count * PREVIEW_BYTES + totals.item_count * ITEM_BYTES;
    }
  }
  return summary;
}
