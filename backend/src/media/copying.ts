import { createNotFoundError, type MediaRef } from "@moonthread/core";

import { selectVisibleMediaFiles } from "../access/media";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { MEDIA_FILE_COLUMNS } from "./MediaFile";
import { presentMediaRef } from "./mediaRefs";
import { recordParts } from "./parts";
import { reserveStorage } from "./quota";
import { createFileOnce } from "./uploads";
import { createMissingViewError } from "./variants";

/** The copy shares the source's immutable blobs, so no byte is written. Its owner's quota pays for it in full. */
export async function copyMedia(
  context: ServerContext,
  session: Session,
  objectKey: string,
  clientId: string,
): Promise<MediaRef> {
  const now = context.clock.now();
  const copiedFile = await createFileOnce(context, session.userId, clientId, async (transaction) => {
    const { id: sourceId, ...source } = await selectVisibleMediaFiles(transaction, session.userId, now)
      .selectAll()
      .where("id", "=", objectKey)
      .forShare()
      .executeTakeFirstOrThrow(createNotFoundError);
    if (source.status !== "ready") throw createMissingViewError(source);
    await reserveStorage(context, transaction, session.userId, source.size_bytes);

    const isOwnSource = source.uploader_id === session.userId;
    const file = await transaction
      .insertInto("media_files")
      .values({
        ...source,
        uploader_id: session.userId,
        client_id: clientId,
        original_content_type: isOwnSource ? source.original_content_type : null,
        // An album shows the date of each item to everyone who sees it.
        taken_at: isOwnSource || source.owner_type === "album_item" ? source.taken_at : null,
        view_ranges: JSON.stringify(source.view_ranges),
        owner_type: null,
        owner_id: null,
        created_at: now,
      })
      .returning(MEDIA_FILE_COLUMNS)
      .executeTakeFirstOrThrow();

    const needsOriginal = file.original_content_type !== null || source.view_ranges.length > 0;
    const sourceParts = await transaction
      .selectFrom("media_parts")
      .selectAll()
      .where("file_id", "=", sourceId)
      .execute();
    const parts = sourceParts.filter((part) => needsOriginal || part.variant !== "original");
    await recordParts(transaction, file.id, parts);
    return file;
  });
  return presentMediaRef(context, session, copiedFile);
}
