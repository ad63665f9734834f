import type { Instant, MediaKind, MediaRef } from "@moonthread/core/base";

/** Decides a file's limits, and whether it is resized. */
export type MediaPurpose = "chat" | "memory" | "album" | "avatar";

/** A picked or recorded file in the app's own storage. It is JSON, so drafts and the outbox can persist it. */
export interface LocalFile {
  /** Unique, and relative to the user's storage: the absolute path of an iOS app's directory changes with updates. */
  name: string;
  kind: MediaKind;
  purpose: MediaPurpose;
  sizeBytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
  takenAt?: Instant;
  /** The camera saves nothing to the photo library, so this is the only copy. */
  isFromCamera?: boolean;
  /** The stored name of a video's first frame. */
  posterName?: string;
  /** A recording's levels, on the scale of `MediaRef.waveform`. */
  waveform?: number[];
  /** Set once the server has reserved the upload, so that a later attempt resumes it. */
  objectKey?: string;
}

/** A file on the server, or one that is still on this device. */
export type DisplayMedia = MediaRef | LocalFile;

export function isLocalFile(media: DisplayMedia): media is LocalFile {
  return "name" in media;
}

export function getMediaKey(media: DisplayMedia): string {
  return isLocalFile(media) ? media.name : media.objectKey;
}

/** Width divided by height, or 1 while the size is unknown. */
export function getAspectRatio({ width, height }: DisplayMedia): number {
  return width && height ? width / height : 1;
}
