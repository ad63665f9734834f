import type { MediaVariant } from "@moonthread/core";

import type { Database } from "../database/schema";
import { selectStoredParts } from "./parts";
import { collectBytes } from "./storage/collectBytes";
import type { MediaStorage } from "./storage/MediaStorage";
import { readParts } from "./storage/readParts";
import { StorageError } from "./storage/StorageError";

interface VerificationReport {
  partCount: number;
  faults: { objectKey: string; variant: MediaVariant; detail: string }[];
}

const BATCH_SIZE = 200;
const NIL_UUID = "00000000-0000-0000-0000-000000000000";

async function* listFileIds(database: Database): AsyncGenerator<string> {
  for (let lastId: string | undefined = NIL_UUID; lastId !== undefined;) {
    const files: { id: string }[] = await database
      .selectFrom("media_files")
      .select("id")
      .where("id", ">", lastId)
      .orderBy("id")
      .limit(BATCH_SIZE)
      .execute();
    for (const file of files) yield file.id;
    lastId = files.at(-1)?.id;
  }
}

/** Reads and authenticates every stored part. */
export async function verifyStoredFiles(database: Database, storage: MediaStorage): Promise<VerificationReport> {
  const report: VerificationReport = { partCount: 0, faults: [] };
  for await (const objectKey of listFileIds(database)) {
    const parts = await selectStoredParts(database).select("variant").where("file_id", "=", objectKey).execute();
    for (const part of parts) {
      report.partCount++;
      await collectBytes(readParts(storage, [part])).catch((error: unknown) => {
        const detail = error instanceof StorageError ? error.detail : String(error);
        report.faults.push({ objectKey, variant: part.variant, detail });
      });
    }
  }
  return report;
}
