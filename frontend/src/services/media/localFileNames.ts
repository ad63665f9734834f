import { createClientId } from "@/utils/clientId";

/** The name starts with its creation time, which IndexedDB does not record. iOS players need the extension. */
export function createLocalFileName(extension: string): string {
  return `${Date.now()}-${createClientId()}.${extension}`;
}

export function getCreationTimeMs(name: string): number {
  return parseInt(name, 10);
}

const EXTENSIONS: Record<string, string> = {
  "audio/mp4": "m4a",
  "image/avif": "avif",
  "image/gif": "gif",
  "image/heic": "heic",
  "image/heif": "heif",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
  "video/webm": "webm",
};

export function getExtension(contentType: string): string {
  return EXTENSIONS[contentType] ?? (contentType.startsWith("video/") ? "mp4" : "jpg");
}

/** Returns "" for an extension that the app does not support. */
export function inferContentType(fileName: string): string {
  const extension = fileName.toLowerCase().split(".").at(-1);
  return Object.keys(EXTENSIONS).find((contentType) => EXTENSIONS[contentType] === extension) ?? "";
}
