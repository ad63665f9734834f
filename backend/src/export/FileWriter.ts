import { once } from "node:events";
import { Readable } from "node:stream";

import { hasErrorCode, type CalendarDate, type MediaVariant } from "@moonthread/core";

import { checkSessionIsLive } from "../auth/liveSession";
import type { MediaOwnerType } from "../database/tables/media";
import { openMediaContent } from "../media/content";
import { loadMediaRefs } from "../media/mediaRefs";
import { StorageError } from "../media/storage/StorageError";
import type { ExportedFile, WithFiles } from "./Collection";
import type { ExportScope } from "./ExportScope";
import type { ZipWriter } from "./ZipWriter";

interface OpenFile {
  extension: string;
  bytes: Readable;
}

/** Copies the files of one collection into its directory, and remembers their paths for the collection's JSON. */
export class FileWriter {
  private readonly filesByOwnerId = new Map<string, ExportedFile[]>();
  private fileCount = 0;

  constructor(
    private readonly scope: ExportScope,
    private readonly zip: ZipWriter,
    private readonly directory: string,
  ) {}

  getFiles(ownerId: string): ExportedFile[] {
    return this.filesByOwnerId.get(ownerId) ?? [];
  }

  /** Mutates `owner`: in Node 20, spread copies with an added property stay in memory until a major GC. */
  attachFiles<Owner extends { id: string }>(owner: Owner): WithFiles<Owner> {
    return Object.assign(owner, { files: this.getFiles(owner.id) });
  }

  async writeFiles<Owner extends { id: string }>(
    ownerType: MediaOwnerType,
    owners: Owner[],
    getDate: (owner: Owner) => CalendarDate,
  ): Promise<void> {
    const ownerIds = owners.map((owner) => owner.id);
    const refsByOwnerId = await loadMediaRefs(this.scope.context, this.scope.session, ownerType, ownerIds);
    for (const owner of owners) {
      for (const { objectKey, kind, width, height, durationSec, thumbnailUrl } of refsByOwnerId.get(owner.id) ?? []) {
        const name = `${getDate(owner)}-${String(++this.fileCount).padStart(4, "0")}`;
        // Only the uploader gets the original. Voice is exported as AAC, which every player accepts.
        const path = await this.writeVariant(objectKey, kind === "audio" ? "view" : "original", `files/${name}`);
        const previewPath = thumbnailUrl && (await this.writeVariant(objectKey, "thumbnail", `previews/${name}`));
        const file = { kind, path, previewPath, width, height, durationSec };
        this.filesByOwnerId.set(owner.id, [...this.getFiles(owner.id), file]);
      }
    }
  }

  private async writeVariant(objectKey: string, variant: MediaVariant, basePath: string): Promise<string | null> {
    const content = await this.openIfAvailable(objectKey, variant);
    if (!content) return null;
    const path = `${basePath}.${content.extension}`;
    await this.zip.addEntry(`${this.directory}/${path}`, content.bytes, { compress: false });
    return path;
  }

  /** Access is checked as each file starts, because a large export runs for hours. */
  private async openIfAvailable(objectKey: string, variant: MediaVariant): Promise<OpenFile | undefined> {
    const { context, session } = this.scope;
    try {
      const content = await openMediaContent(context, session, objectKey, variant);
      const bytes = Readable.from(content.readBytes(), { objectMode: false });
      // A file can be skipped only before its entry has started.
      await once(bytes, "readable");
      return { extension: content.extension, bytes };
    } catch (error) {
      if (error instanceof StorageError) {
        // An outage of the store fails the export, because a later one can be whole.
        if (error.reason !== "damaged") throw error;
        context.logger.error({ err: error, objectKey }, "export skipped a damaged file");
      } else if (!hasErrorCode(error, "not_found", "unavailable", "unsupported_media")) {
        throw error;
      }
      await checkSessionIsLive(context, session);
      return undefined;
    }
  }
}
