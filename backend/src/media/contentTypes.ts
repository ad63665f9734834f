const EXTENSIONS: Record<string, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/apng": "png",
  "image/webp": "webp",
  "image/gif": "gif",
  "image/avif": "avif",
  "image/heic": "heic",
  "image/heif": "heif",
  "video/mp4": "mp4",
  "video/x-m4v": "m4v",
  "video/3gpp": "3gp",
  "video/quicktime": "mov",
  "video/webm": "webm",
  "video/matroska": "mkv",
  "audio/mp4": "m4a",
  "audio/x-m4a": "m4a",
  "audio/aac": "aac",
  "audio/webm": "webm",
  "audio/ogg; codecs=opus": "opus",
};

export function isSupportedContentType(contentType: string): boolean {
  return contentType in EXTENSIONS;
}

export function getExtension(contentType: string): string {
  return EXTENSIONS[contentType] ?? "bin";
}

export const THUMBNAIL_CONTENT_TYPE = "image/webp";
