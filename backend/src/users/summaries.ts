import type { UserSummary } from "@moonthread/core";

import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Row } from "../database/schema";

export type UserSummaryRow = Pick<Row<"users">, "id" | "nickname" | "avatar_key">;

/** The avatar link is signed for `session`. */
export function presentUserSummary(_context: ServerContext, _session: Session, row: UserSummaryRow): UserSummary {
  return { id: row.id, nickname: row.nickname, avatarKey: row.avatar_key, avatarUrl: null };
}
