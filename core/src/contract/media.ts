import { array, number, string } from "yup";

import type { Instant } from "../dates";
import { MEDIA_KINDS, WAVEFORM_LENGTH, type MediaKind } from "../mediaLimits";
import { clientIdSchema, createObjectSchema, createStringSchema } from "../schemas";
import { declareResponse, defineRoute } from "./route";

/**
 * - `original`: the uploaded bytes for the uploader; anyone else receives `view`.
 * - `view`: full size, without metadata, in a format that every platform shows.
 * - `thumbnail`: sharp at a phone's full width. A video's is its poster.
 * - `tile`: a small thumbnail for grids and avatars.
 */
export const MEDIA_VARIANTS = ["original", "view", "thumbnail", "tile"] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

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
