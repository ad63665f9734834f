import {
  MAX_CLIP_BYTES,
  MAX_FILE_BYTES,
  MAX_RECORDING_SECONDS,
  RECORDING_TOLERANCE_SECONDS,
} from "@moonthread/core/base";

import { formatBytes, formatDuration, formatNumber } from "@/utils/format";

import type { LocalFile, MediaPurpose } from "../LocalFile";
import type { ImportRequest, VisualKind } from "./PickedAsset";

// Pickers treat limits as hints, so each is checked after the pick. The server checks them again.

/** `message` is shown to the user after the file's name. */
export class FileRefusal extends Error {}

export function getMaxVideoDurationSec(purpose: MediaPurpose): number | undefined {
  return purpose === "memory" ? MAX_RECORDING_SECONDS : undefined;
}

export function checkFileSize(sizeBytes: number, kind: VisualKind, purpose: MediaPurpose): void {
  const maxBytes = kind === "video" && purpose !== "album" ? MAX_CLIP_BYTES : MAX_FILE_BYTES[kind];
  if (sizeBytes === 0) throw new FileRefusal("is empty.");
  if (sizeBytes > maxBytes) throw new FileRefusal(`is too large. The limit here is ${formatBytes(maxBytes)}.`);
}

export function checkVideoDuration(durationSec: number | undefined, purpose: MediaPurpose): void {
  const maxDurationSec = getMaxVideoDurationSec(purpose);
  if (durationSec === undefined || maxDurationSec === undefined) return;
  if (durationSec > maxDurationSec + RECORDING_TOLERANCE_SECONDS) {
    throw new FileRefusal(`lasts ${formatDuration(durationSec)}. A video here can be up to ${maxDurationSec} seconds.`);
  }
}

/** Checks that one more file of `kind` can join `acceptedFiles`. */
export function checkSelection(acceptedFiles: LocalFile[], kind: VisualKind, request: ImportRequest): void {
  if (acceptedFiles.length >= request.maxCount) {
    throw new FileRefusal(`was left out. There's only room for ${formatNumber(request.maxCount)}.`);
  }
  const [firstFile] = acceptedFiles;
  if (request.purpose === "memory" && firstFile && [firstFile.kind, kind].includes("video")) {
    throw new FileRefusal("was left out. A memory holds photos or one video.");
  }
}
