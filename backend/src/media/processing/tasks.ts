// The tasks of a media worker thread. Decoders are imported on first use, because each costs memory and start-up time.
import { ApiError, DAY_MS } from "@moonthread/core/base";
import { fileTypeFromBuffer } from "file-type";
import { Piscina } from "piscina";

import { isSupportedContentType } from "../contentTypes";
import { checkFileSize } from "../fileSize";
import { createMediaStorage, type StorageSettings } from "../storage/MediaStorage";
import { moveResult } from "../storage/ownedBuffers";
import { StorageError } from "../storage/StorageError";
import { convertParserError } from "./parserErrors";
import type {
  DerivedVariant,
  ProcessedMedia,
  ProcessedUpload,
  TaskOutcome,
  Thumbnails,
  UploadTask,
} from "./ProcessedMedia";
import { createSourceFile, type SourceFile } from "./SourceFile";

/** A PNG is identified only after the chunks that precede its pixels, such as a colour profile. */
const SIGNATURE_BYTES = 256 * 1024;

const storage = createMediaStorage(Piscina.workerData as StorageSettings);

function describeFailure(error: unknown): TaskOutcome<never> {
  if (error instanceof StorageError) return { storageFailure: { reason: error.reason, detail: error.detail } };
  const { code, message } = convertParserError(error);
  return { refusal: { code, message } };
}

function moveVariants(result: { variants: DerivedVariant[] }): unknown {
  // Copied here and not on the main thread, because sharp's own buffers cannot be transferred.
  const variants = result.variants.map(({ variant, bytes }) => ({ variant, bytes: new Uint8Array(bytes) }));
  const buffers = variants.map(({ bytes }) => bytes.buffer);
  return moveResult({ result: { ...result, variants } }, buffers);
}

/** The main thread receives a `TaskOutcome`. */
function captureOutcome(work: () => Promise<ProcessedUpload | Thumbnails>): Promise<unknown> {
  return work().then(moveVariants, describeFailure);
}

async function detectContentType(bytes: Uint8Array): Promise<string> {
  const fileType = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES));
  if (fileType && isSupportedContentType(fileType.mime)) return fileType.mime;
  throw new ApiError(
    "unsupported_media",
    "That kind of file isn't supported. Use a JPEG, HEIC, PNG, WebP, GIF or AVIF photo, or an MP4, MOV or WebM video.",
  );
}

async function processFile(file: SourceFile, contentType: string, timeZone: string): Promise<ProcessedMedia> {
  if (contentType.startsWith("image/")) {
    checkFileSize("image", file.sizeBytes);
    const { processImage } = await import("./image");
    return processImage(await file.readBytes(0, file.sizeBytes), timeZone);
  }
  // The signature names only the container. Its tracks decide between video and voice.
  const { openContainer } = await import("./container");
  const container = await openContainer(file);
  if (container.videoTrack) {
    const { processVideo } = await import("./video");
    return processVideo(file, container, container.videoTrack);
  }
  checkFileSize("audio", file.sizeBytes);
  const { processVoice } = await import("./voice");
  return processVoice(container);
}

/** A camera without a set clock writes its epoch, or a date in the future. */
function isPlausibleDate(date: Date | undefined, now: Date): boolean {
  return date !== undefined && date.getTime() > DAY_MS && date.getTime() < now.getTime() + DAY_MS;
}

export function processUpload({ parts, timeZone, now }: UploadTask): Promise<unknown> {
  return captureOutcome(async () => {
    const file = createSourceFile(storage, parts);
    const originalContentType = await detectContentType(await file.readBytes(0, SIGNATURE_BYTES));
    const { takenAt, ...media } = await processFile(file, originalContentType, timeZone);
    return { ...media, originalContentType, takenAt: isPlausibleDate(takenAt, now) ? takenAt : undefined };
  });
}

export function processPoster(bytes: Uint8Array): Promise<unknown> {
  return captureOutcome(async () => {
    await detectContentType(bytes);
    const { createThumbnails } = await import("./thumbnails");
    return createThumbnails(bytes);
  });
}
