import { selectOwnMediaFiles } from "../access/media";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import type { JobType } from "../jobs/queue";
import { loadOriginalParts, recordParts } from "./parts";
import { createSourceFile } from "./processing/SourceFile";
import { writeParts } from "./writeParts";

interface ConversionPayload {
  fileId: string;
  uploaderId: string;
}

export const convertVideoJob: JobType<ConversionPayload> = { name: "convert_video" };

/** Writes the view of a large WebM or fragmented MP4. It copies packets as a stream and decodes nothing. */
export async function convertVideo(context: ServerContext, { fileId, uploaderId }: ConversionPayload): Promise<void> {
  const file = await selectOwnMediaFiles(context.database, uploaderId)
    .select("size_bytes")
    .where("id", "=", fileId)
    .where("status", "=", "converting")
    .executeTakeFirst();
  if (!file) return;

  const { streamRemuxedVideo } = await import("./processing/remux");
  const source = createSourceFile(context.media, await loadOriginalParts(context.database, fileId));
  const stream = streamRemuxedVideo(source);
  const parts = await writeParts(context, stream, { sizeBytes: file.size_bytes }).finally(() => stream.destroy());
  const viewParts = parts.map((part) => ({ ...part, variant: "view" as const }));
  await runTransaction(context.database, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable("media_files")
      .set({ status: "ready" })
      .where("id", "=", fileId)
      .where("status", "=", "converting")
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await recordParts(transaction, fileId, viewParts);
  });
}
