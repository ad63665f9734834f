import { GIBIBYTE, MEBIBYTE } from "./limits";

export const MEDIA_KINDS = ["image", "video", "audio"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Every part of an upload has this size, except the last. */
export const UPLOAD_PART_BYTES = 8 * MEBIBYTE;

export const MAX_FILE_BYTES: Record<MediaKind, number> = {
  image: 100 * MEBIBYTE,
  video: 4 * GIBIBYTE,
  audio: 16 * MEBIBYTE,
};

export const FILE_TOO_LARGE_MESSAGES: Record<MediaKind, string> = {
  image: "A photo can be up to 100 MB.",
  video: "A video can be up to 4 GB.",
  audio: "A voice message can be up to 16 MB.",
};

/** The limit for a video in a message or a memory. */
export const MAX_CLIP_BYTES = 200 * MEBIBYTE;
/** The limit for a voice message and for a memory's video. */
export const MAX_RECORDING_SECONDS = 60;
/** Cameras and recorders overshoot their limit by up to this much. */
export const RECORDING_TOLERANCE_SECONDS = 0.5;
export const MAX_IMAGES_PER_MEMORY = 9;
export const WAVEFORM_LENGTH = 64;
