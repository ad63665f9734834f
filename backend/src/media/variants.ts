import { ApiError, type MediaVariant } from "@moonthread/core";

import type { Row } from "../database/schema";
import { THUMBNAIL_CONTENT_TYPE } from "./contentTypes";

export type VariantSource = Pick<
  Row<"media_files">,
  "uploader_id" | "status" | "original_content_type" | "view_content_type"
>;

export interface ServedVariant {
  variant: MediaVariant;
  contentType: string;
}

export function isThumbnailVariant(variant: MediaVariant): boolean {
  return variant === "thumbnail" || variant === "tile";
}

/** Decides which stored variant answers a request. This is the only rule that lets an original, with its metadata, out. */
export function resolveVariant(file: VariantSource, viewerId: string, requested: MediaVariant): ServedVariant {
  if (isThumbnailVariant(requested)) return { variant: requested, contentType: THUMBNAIL_CONTENT_TYPE };
  const prefersOriginal = requested === "original" || file.status !== "ready";
  if (prefersOriginal && file.uploader_id === viewerId && file.original_content_type !== null) {
    return { variant: "original", contentType: file.original_content_type };
  }
  return { variant: "view", contentType: file.view_content_type };
}

export function createMissingViewError({ status }: VariantSource): ApiError {
  if (status === "unconvertible")
    return new ApiError("unsupported_media", "This video is damaged, so it can't be played.");
  return new ApiError("unavailable", "This video is still being prepared. Please try again in a moment.");
}
