import type { MediaVariant } from "@moonthread/core";
import { sql, type CompiledQuery } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { selectVisibleMediaFiles } from "../access/media";
import { selectLiveSession } from "../auth/liveSession";
import type { Session } from "../auth/Session";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { Database } from "../database/schema";
import { selectStoredParts } from "./parts";
import type { ByteRange } from "./storage/byteRanges";
import type { StoredPart } from "./storage/readParts";
import { isThumbnailVariant, type VariantSource } from "./variants";

export interface DownloadSource extends VariantSource {
  id: string;
  view_ranges: ByteRange[];
  parts: (StoredPart & { variant: MediaVariant })[];
}

// Building the access rules' SQL costs more than running it, so it is compiled once, with placeholders as its values.
const PLACEHOLDERS = { userId: ":userId", sessionId: ":sessionId", variants: ":variants", objectKeys: ":objectKeys" };
/** With the epoch as the present, each date that the rules derive from it is its own offset from the present. */
const PLACEHOLDER_NOW = new Date(0);

let compiledQuery: CompiledQuery | undefined;

function compileQuery(database: Database): CompiledQuery {
  // The subqueries hide the arrays' lengths. If the planner sees them, it plans every execution afresh.
  const variants = sql`(SELECT ${PLACEHOLDERS.variants}::text[])::text[]`;
  const objectKeys = sql`(SELECT ${PLACEHOLDERS.objectKeys}::uuid[])::uuid[]`;
  const parts = selectStoredParts(database)
    .select("variant")
    .where(sql<boolean>`file_id = media_files.id AND variant = ANY(${variants})`)
    .orderBy("part_index");
  return selectVisibleMediaFiles(database, PLACEHOLDERS.userId, PLACEHOLDER_NOW)
    .select(["id", "uploader_id", "status", "original_content_type", "view_content_type"])
    .select(sql`CASE WHEN 'view' = ANY(${variants}) THEN view_ranges ELSE '[]' END`.as("view_ranges"))
    .select(jsonArrayFrom(parts).as("parts"))
    .where(sql<boolean>`media_files.id = ANY(${objectKeys})`)
    .where((builder) => builder.exists(selectLiveSession(database, PLACEHOLDERS.sessionId, PLACEHOLDER_NOW)))
    .compile();
}

/** Checks the session and its access, and loads what serving `variant` needs, in one prepared statement. */
export async function loadDownloadSources(
  context: ServerContext,
  session: Session,
  variant: MediaVariant,
  objectKeys: string[],
): Promise<DownloadSource[]> {
  compiledQuery ??= compileQuery(context.database);
  const now = context.clock.now();
  const valuesByPlaceholder = new Map<unknown, unknown>([
    [PLACEHOLDERS.userId, session.userId],
    [PLACEHOLDERS.sessionId, session.id],
    [PLACEHOLDERS.variants, isThumbnailVariant(variant) ? [variant] : ["original", "view"]],
    [PLACEHOLDERS.objectKeys, objectKeys],
  ]);
  const values = compiledQuery.parameters.map((parameter) =>
    parameter instanceof Date
      ? addMilliseconds(now, parameter.getTime())
      : (valuesByPlaceholder.get(parameter) ?? parameter),
  );
  const statement = { name: "load_download_sources", text: compiledQuery.sql, values };
  return (await context.pool.query<DownloadSource>(statement)).rows;
}
