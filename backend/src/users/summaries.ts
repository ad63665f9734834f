import type { UserSummary } from "@moonthread/core";

import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import type { Row } from "../database/schema";
import { buildAvatarUrl } from "../media/signedUrls";

export type UserSummaryRow = Pick<Row<"users">, "id" | "nickname" | "avatar_key">;

/** The avatar link is signed for `session`. */
export function presentUserSummary(context: ServerContext, session: Session, row: UserSummaryRow): UserSummary {
  const avatarUrl = row.avatar_key && buildAvatarUrl(context, session, row.avatar_key);
  return { id: row.id, nickname: row.nickname, avatarKey: row.avatar_key, avatarUrl };
}
