import { createNotFoundError, getDateInZone, type CalendarDate } from "@moonthread/core";

import type { Session } from "../auth/Session";
import { findChat } from "../chat/chatRows";
import type { ServerContext } from "../context";

/** Whose data an export holds, and as of when. */
export interface ExportScope {
  context: ServerContext;
  session: Session;
  /** Limits the export to one chat. */
  chatId: string | undefined;
  nickname: string;
  timeZone: string;
  /** Records created later are left out, so that the JSON and the keepsake agree. */
  startedAt: Date;
  today: CalendarDate;
}

/** Throws `not_found` unless the user may see the chat `chatId`. */
export async function loadExportScope(context: ServerContext, session: Session, chatId?: string): Promise<ExportScope> {
  const startedAt = context.clock.now();
  if (chatId && !(await findChat(context.database, session.userId, startedAt, chatId))) throw createNotFoundError();
  const user = await context.database
    .selectFrom("users")
    .select(["nickname", "time_zone as timeZone"])
    .where("id", "=", session.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { context, session, chatId, ...user, startedAt, today: getDateInZone(startedAt, user.timeZone) };
}
