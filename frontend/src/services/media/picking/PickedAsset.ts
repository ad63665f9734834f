import type { Instant } from "@moonthread/core/base";

import type { LocalFile, MediaPurpose } from "../LocalFile";

export type VisualKind = "image" | "video";

export interface ImportRequest {
  purpose: MediaPurpose;
  kinds: readonly VisualKind[];
  maxCount: number;
  /** Tells apart screens with the same purpose, such as two albums, when Android recovers a pending result. */
  targetId?: string;
  /** Receives each file as soon as it is stored, so a large selection starts to upload early. */
  onFileReady?(file: LocalFile): void;
}

export interface PickRequest extends ImportRequest {
  /** With "camera", `kinds` has one element: Android's camera intent takes either a photo or a video. */
  source: "library" | "camera";
}

export interface PixelSize {
  width: number;
  height: number;
}

/** A temporary file from a picker, a paste or a drop. */
export interface PickedAsset extends Partial<PixelSize> {
  uri: string;
  fileName?: string;
  contentType: string;
  sizeBytes: number;
  durationSec?: number;
  takenAt?: Instant;
}

/** A temporary file that the app encoded. */
export interface EncodedImage extends PixelSize {
  uri: string;
}

/** A field is missing when the device cannot decode the video. The size is as displayed, after rotation. */
export interface VideoDetails extends Partial<PixelSize> {
  durationSec?: number;
  posterUri?: string;
}
