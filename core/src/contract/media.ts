import { array, number, string } from "yup";

import type { Instant } from "../dates";
import { GIBIBYTE, MEBIBYTE } from "../limits";
import { clientIdSchema, createObjectSchema, createStringSchema } from "../schemas";
import { declareResponse, defineRoute } from "./route";

export const MEDIA_KINDS = ["image", "video", "audio"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/**
 * - `original`: the uploaded bytes for the uploader; anyone else receives `view`.
 * - `view`: full size, without metadata, in a format that every platform shows.
 * - `thumbnail`: sharp at a phone's full width. A video's is its poster.
 * - `tile`: a small thumbnail for grids and avatars.
 */
export const MEDIA_VARIANTS = ["original", "view", "thumbnail", "tile"] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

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

export interface MediaLink {
  /** Absolute, and needs no headers. */
  url: string;
  expiresAt: Instant;
}

/** `url` links to the `view` variant, and `expiresAt` applies to all three links. */
export interface MediaRef extends MediaLink {
  objectKey: string;
  kind: MediaKind;
  /** As displayed, after rotation. */
  width: number | null;
  height: number | null;
  durationSec: number | null;
  /** The size that counts against the quota. */
  sizeBytes: number;
  /** The content type behind `url`. */
  contentType: string;
  /** Null for audio and for a video without a poster, as are `tileUrl` and `thumbhash`. */
  thumbnailUrl: string | null;
  tileUrl: string | null;
  /** Base64. */
  thumbhash: string | null;
  /** Camera metadata, so it is null for anyone but the uploader. */
  takenAt: Instant | null;
  /** Audio only: levels from 0 to 1. Null for an AAC recording whose upload came without one. */
  waveform: number[] | null;
}

export interface Upload {
  objectKey: string;
  /**
   * Absolute, and needs no headers. PUT the whole file to it, or each part to `${uploadUrl}/parts/${index}`.
   * PUT a video's poster image to `${uploadUrl}/poster` at any time before the video is attached.
   */
  uploadUrl: string;
  partSizeBytes: number;
  /** The zero-based indexes of the parts that are stored. */
  receivedParts: number[];
}

/** Accepts any path parameters: the token's signature covers the object key, and is checked before either is used. */
const signedParamSchemas = {};

export const mediaRoutes = {
  createUpload: defineRoute({
    method: "POST",
    path: "/media/upload-url",
    summary: "Reserve storage for a file and get its upload URL. An upload not attached within 24 hours is released.",
    body: createObjectSchema({
      kind: string().defined().oneOf(MEDIA_KINDS),
      sizeBytes: number().defined().integer().min(1, "That file is empty.").max(Number.MAX_SAFE_INTEGER),
      clientId: clientIdSchema.optional(),
      /** The levels that the recorder measured. The server decodes Opus and measures it itself, but not AAC. */
      waveform: array(number().defined().min(0).max(1)).max(WAVEFORM_LENGTH).optional(),
    }),
    response: declareResponse<Upload>(),
  }),
  getUpload: defineRoute({
    method: "GET",
    path: "/media/:objectKey/upload",
    summary: "Get the parts that have arrived and a fresh upload URL. A released upload answers `upload_expired`.",
    response: declareResponse<Upload>(),
  }),
  uploadFile: defineRoute({
    method: "PUT",
    path: "/uploads/:objectKey/:token",
    summary: "The upload URL: store the request body as the whole file, and complete the upload.",
    open: true,
    params: signedParamSchemas,
    response: declareResponse<MediaRef>(),
  }),
  uploadPart: defineRoute({
    method: "PUT",
    path: "/uploads/:objectKey/:token/parts/:index",
    summary: "Store the request body as one part. Parts can be repeated, and sent in any order.",
    open: true,
    params: { ...signedParamSchemas, index: createStringSchema(4).matches(/^\d+$/) },
    response: declareResponse(),
  }),
  uploadPoster: defineRoute({
    method: "PUT",
    path: "/uploads/:objectKey/:token/poster",
    summary: "Make a video's thumbnails from the image in the request body.",
    open: true,
    params: signedParamSchemas,
    response: declareResponse(),
  }),
  completeUpload: defineRoute({
    method: "POST",
    path: "/media/:objectKey/complete",
    summary: "Check a file whose parts have all arrived. Repeatable. A refused file is released.",
    response: declareResponse<MediaRef>(),
  }),
  cancelUpload: defineRoute({
    method: "DELETE",
    path: "/media/:objectKey",
    summary: "Release an upload that is not attached.",
    response: declareResponse(),
  }),
  copyMedia: defineRoute({
    method: "POST",
    path: "/media/:objectKey/copy",
    summary: "Get an own, unattached copy of a visible file, to attach like an upload.",
    body: createObjectSchema({ clientId: clientIdSchema }),
    response: declareResponse<MediaRef>(),
  }),
  getMedia: defineRoute({
    method: "GET",
    path: "/media/:objectKey",
    summary: "Get a visible file with fresh links.",
    response: declareResponse<MediaRef>(),
  }),
  getMediaLink: defineRoute({
    method: "GET",
    path: "/media/:objectKey/link",
    summary: "Get a link that lasts an hour. The default variant is `view`.",
    query: createObjectSchema({ variant: string().oneOf(MEDIA_VARIANTS).optional() }),
    response: declareResponse<MediaLink>(),
  }),
  downloadMedia: defineRoute({
    method: "GET",
    path: "/files/:objectKey/:token/:fileName",
    summary: "A link's target. Every request checks the session and its access again. Supports Range and HEAD.",
    open: true,
    params: signedParamSchemas,
    response: declareResponse(),
  }),
};

export type MediaServerFrame = never;
