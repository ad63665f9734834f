import { ApiError, MAX_CLIP_BYTES, MAX_IMAGES_PER_MEMORY } from "@moonthread/core";
import { MAX_RECORDING_SECONDS, RECORDING_TOLERANCE_SECONDS } from "@moonthread/core";

import type { MediaOwnerType } from "../database/tables/media";
import type { MediaFile } from "./MediaFile";

function checkClipSize(files: MediaFile[]): void {
  if (files.some((file) => file.size_bytes > MAX_CLIP_BYTES)) {
    throw new ApiError("too_large", "A video can be up to 200 MB here. Albums take larger ones.");
  }
}

function checkMemoryFiles(files: MediaFile[]): void {
  const isPhotoSet = files.length <= MAX_IMAGES_PER_MEMORY && files.every((file) => file.kind === "image");
  const isSingleVideo = files.length === 1 && files[0]?.kind === "video";
  if (!isPhotoSet && !isSingleVideo) {
    throw new ApiError("invalid_input", "A memory can have up to 9 photos or one video.");
  }
  if (files.some((file) => (file.duration_sec ?? 0) > MAX_RECORDING_SECONDS + RECORDING_TOLERANCE_SECONDS)) {
    throw new ApiError("too_large", "A memory's video can be up to 60 seconds long.");
  }
  checkClipSize(files);
}

function checkAlbumFiles(files: MediaFile[]): void {
  if (files.some((file) => file.kind === "audio")) {
    throw new ApiError("invalid_input", "An album holds photos and videos.");
  }
}

function checkAvatarFiles(files: MediaFile[]): void {
  if (files.some((file) => file.kind !== "image")) {
    throw new ApiError("invalid_input", "Choose a photo for your profile.");
  }
}

const CHECKS: Record<MediaOwnerType, (files: MediaFile[]) => void> = {
  message: checkClipSize,
  memory: checkMemoryFiles,
  album_item: checkAlbumFiles,
  avatar: checkAvatarFiles,
};

export function checkOwnerLimits(ownerType: MediaOwnerType, files: MediaFile[]): void {
  CHECKS[ownerType](files);
}
