import type { MediaVariant } from "@moonthread/core";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { selectVisibleMediaFiles } from "../access/media";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { selectLiveSession } from "./liveSession";
import { selectStoredParts } from "./parts";
import type { ByteRange } from "./storage/byteRanges";
import type { StoredPart } from "./storage/readParts";
import type { VariantSource } from "./variants";

export interface DownloadSource extends VariantSource {
  id: string;
  view_ranges: ByteRange[];
  parts: (StoredPart & { variant: MediaVariant })[];
}

/** Checks the session and its access, and loads what serving `variant` needs, in one prepared statement. */
export async function loadDownloadSources(
  context: ServerContext,
  session: Session,
  variant: MediaVariant,
  objectKeys: string[],
): Promise<DownloadSource[]> {
  const { database } = context;
  const isFullSize = variant === "original" || variant === "view";
  const storedVariants: MediaVariant[] = isFullSize ? ["original", "view"] : [variant];
  const parts = selectStoredParts(database)
    .select("variant")
    .where("file_id", "=", sql.ref<string>("media_files.id"))
    .where((builder) => builder("variant", "=", builder.fn.any(builder.val(storedVariants))))
    .orderBy("part_index");
  const query = selectVisibleMediaFiles(database, session.userId, context.clock.now())
    .select(["id", "uploader_id", "status", "original_content_type", "view_content_type"])
    .select(sql`CASE WHEN ${isFullSize} THEN view_ranges ELSE '[]' END`.as("view_ranges"))
    .select(jsonArrayFrom(parts).as("parts"))
    .where((builder) => builder("id", "=", builder.fn.any(builder.val(objectKeys))))
    .where((builder) => builder.exists(selectLiveSession(context, session)))
    .compile();
  const { rows } = await context.pool.query<DownloadSource>({
    name: "load_download_sources",
    text: query.sql,
    values: [...query.parameters],
  });
  return rows;
}
