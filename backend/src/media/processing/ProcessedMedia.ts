import type { ErrorDetail, MediaKind, MediaVariant } from "@moonthread/core/base";

import type { ByteRange } from "../storage/byteRanges";
import type { StoredPart } from "../storage/readParts";
import type { StorageFailureReason } from "../storage/StorageError";

export interface UploadTask {
  parts: StoredPart[];
  /** The uploader's zone, for a photo whose date has no UTC offset. */
  timeZone: string;
  now: Date;
}

export interface DerivedVariant {
  variant: MediaVariant;
  bytes: Uint8Array;
}

export interface Thumbnails {
  thumbhash: string;
  variants: DerivedVariant[];
}

export interface ProcessedMedia {
  kind: MediaKind;
  viewContentType: string;
  /** Without a `view` among them, the conversion job writes it. */
  variants: DerivedVariant[];
  /** Ranges of the original that follow the view's own bytes. */
  viewRanges?: ByteRange[];
  width?: number;
  height?: number;
  durationSec?: number;
  thumbhash?: string;
  waveform?: number[];
  takenAt?: Date;
}

export interface ProcessedUpload extends ProcessedMedia {
  originalContentType: string;
}

/** An error loses its class and fields between threads, so the expected ones are returned as data. */
export type TaskOutcome<Result> =
  { result: Result } | { refusal: ErrorDetail } | { storageFailure: { reason: StorageFailureReason; detail: string } };
