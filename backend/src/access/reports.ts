import type { ReportTargetType } from "@moonthread/core";
import { sql, type AliasedRawBuilder, type Expression, type SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../database/schema";
import { selectVisibleAlbums } from "./albums";
import { selectVisibleComments } from "./comments";
import { selectVisibleMemories } from "./memories";
import { selectVisibleUsers } from "./users";

interface PublicTarget {
  author_id: string;
  text: string;
  memory_id: string | null;
}

/** A subquery named `target`: one row when the record is public and `viewerId` may see it, otherwise none. */
export function selectPublicTarget(
  database: Database,
  viewerId: string,
  targetType: ReportTargetType | Expression<ReportTargetType>,
  targetId: string | Expression<string>,
): AliasedRawBuilder<PublicTarget, "target"> {
  const hasType = (type: ReportTargetType): Expression<boolean> => sql`${targetType} = ${sql.lit(type)}`;
  const noMemoryId = sql`NULL::uuid`.as("memory_id");
  const branches = [
    selectVisibleMemories(database, viewerId)
      .select(["memories.author_id", "memories.text", "memories.id as memory_id"])
      .where(hasType("memory"))
      .where("memories.id", "=", targetId)
      .where("memories.visibility", "=", "public"),
    selectVisibleComments(database, viewerId)
      .select(["comments.author_id", "comments.text", "comments.memory_id"])
      .where(hasType("comment"))
      .where("comments.id", "=", targetId),
    selectVisibleAlbums(database, viewerId)
      .select(["albums.owner_id", "albums.name", noMemoryId])
      .where(hasType("album"))
      .where("albums.id", "=", targetId)
      .where("albums.visibility", "=", "public"),
    selectVisibleUsers(database, viewerId)
      .select(["users.id", "users.nickname", noMemoryId])
      .where(hasType("profile"))
      .where("users.id", "=", targetId),
  ];
  return sql<PublicTarget>`(${sql.join(branches, sql` UNION ALL `)})`.as("target");
}

/** The open reports whose target is public to `moderatorId`, joined to that `target`. */
export function selectVisibleReports(
  database: Database,
  moderatorId: string,
): SelectQueryBuilder<Tables & { target: PublicTarget }, "reports" | "target", object> {
  const target = selectPublicTarget(
    database,
    moderatorId,
    sql.ref("reports.target_type"),
    sql.ref("reports.target_id"),
  );
  return database.selectFrom("reports").crossJoinLateral(target).where("reports.resolved_at", "is", null);
}

interface ReportSummary {
  first_report_id: string;
  report_count: number;
  reasons: Tables["reports"]["reason"][];
}

/** A lateral subquery over all open reports on the target of the `reports` row in scope. */
export const REPORT_SUMMARY = sql<ReportSummary>`(
  SELECT (array_agg(id ORDER BY created_at, id))[1] AS first_report_id,
    count(*) AS report_count,
    array_agg(DISTINCT reason) AS reasons
  FROM reports AS sibling
  WHERE sibling.resolved_at IS NULL
    AND (sibling.target_type, sibling.target_id) = (reports.target_type, reports.target_id)
)`.as("summary");
