import { createNotFoundError, type Memory } from "@moonthread/core";

import { loadEngagement } from "../access/engagement";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Database, Row } from "../database/schema";
import { loadMediaRefs } from "../media/mediaRefs";
import { presentUserSummary, type UserSummaryRow } from "../users/summaries";

interface AuthorRow extends UserSummaryRow {
  partner_id: string | null;
  couple_id: string | null;
}

async function loadAuthors(database: Database, rows: Row<"memories">[]): Promise<Map<string, AuthorRow>> {
  const authors = await database
    .selectFrom("users")
    .leftJoin("couple_members", "couple_members.user_id", "users.id")
    .select(["users.id", "users.nickname", "users.avatar_key", "couple_members.partner_id", "couple_members.couple_id"])
    .where("users.id", "in", [...new Set(rows.map((row) => row.author_id))])
    .execute();
  return new Map(authors.map((author) => [author.id, author]));
}

/** `rows` must come from an access query for `session`. The number of queries does not depend on their count. */
export async function presentMemories(
  context: ServerContext,
  session: Session,
  rows: Row<"memories">[],
): Promise<Memory[]> {
  if (rows.length === 0) return [];
  const memoryIds = rows.map((row) => row.id);
  const [authors, mediaRefs, engagements] = await Promise.all([
    loadAuthors(context.database, rows),
    loadMediaRefs(context, session, "memory", memoryIds),
    loadEngagement(context.database, session.userId, rows),
  ]);
  return rows.flatMap((row) => {
    const author = authors.get(row.author_id);
    const engagement = engagements.get(row.id);
    // The memory was purged after `rows` was read.
    if (!author || !engagement) return [];
    const isAuthor = row.author_id === session.userId;
    const isInCouple = author.partner_id === session.userId && author.couple_id === row.couple_id;
    const isPublic = row.visibility === "public";
    return {
      id: row.id,
      authorId: row.author_id,
      author: presentUserSummary(context, session, author),
      clientId: isAuthor ? row.client_id : null,
      coupleId: isAuthor || isInCouple ? row.couple_id : null,
      text: row.text,
      media: mediaRefs.get(row.id) ?? [],
      visibility: row.visibility,
      date: row.date,
      version: row.version,
      ...engagement,
      canEdit: isAuthor,
      canLike: row.visibility !== "private",
      canComment: isPublic,
      publishedAt: (isPublic && row.published_at?.toISOString()) || null,
      createdAt: row.created_at.toISOString(),
      updatedAt: row.updated_at.toISOString(),
    };
  });
}

export async function presentMemory(context: ServerContext, session: Session, row: Row<"memories">): Promise<Memory> {
  const [memory] = await presentMemories(context, session, [row]);
  if (!memory) throw createNotFoundError();
  return memory;
}
