import { PAGE_SIZE, type StorageUsage, type StoredFile } from "@moonthread/core";

import { selectOwnMediaFiles } from "../access/media";
import { buildLocationExpression, sumOwnBytesByCategory } from "../access/storage";
import type { Session } from "../auth/Session";
import type { ServerContext } from "../context";
import { MEDIA_FILE_COLUMNS } from "../media/MediaFile";
import { presentMediaRef } from "../media/mediaRefs";

async function listLargestFiles(context: ServerContext, session: Session): Promise<StoredFile[]> {
  const { database, clock } = context;
  const files = await selectOwnMediaFiles(database, session.userId)
    .select(MEDIA_FILE_COLUMNS)
    .select(buildLocationExpression(database, session.userId, clock.now()).as("location"))
    .where("owner_type", "in", ["message", "memory", "album_item"])
    .orderBy("size_bytes", "desc")
    .orderBy("id")
    .limit(PAGE_SIZE)
    .execute();
  return files.flatMap(({ location, ...file }) =>
    location ? { media: presentMediaRef(context, session, file), location } : [],
  );
}

export async function getStorageUsage(context: ServerContext, session: Session): Promise<StorageUsage> {
  const sums = await sumOwnBytesByCategory(context.database, session.userId);
  const bytesByCategory = { albums: 0, memories: 0, chat: 0, bin: 0, other: 0 };
  for (const { category, sizeBytes } of sums) bytesByCategory[category] = sizeBytes;
  return {
    usedBytes: sums.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    quotaBytes: context.settings.storageQuotaBytes,
    bytesByCategory,
    largestFiles: await listLargestFiles(context, session),
  };
}
