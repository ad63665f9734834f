import { File, FileMode, Paths } from "expo-file-system";

import { createClientId } from "@/utils/clientId";

import type { UploadRequest, UploadResponse } from "./UploadRequest";

/** The native uploader sends whole files, and `File.slice` reads the whole file into memory. */
function copyRangeToCache(source: File, start: number, end: number): File {
  const handle = source.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    const part = new File(Paths.cache, `upload-part-${createClientId()}`);
    part.create();
    part.write(handle.readBytes(end - start));
    return part;
  } finally {
    handle.close();
  }
}

/** Resolves for every HTTP status, and rejects when the connection fails or `signal` aborts. */
export async function putFile({
  fileUri,
  range,
  url,
  headers,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  const source = new File(fileUri);
  const part = range && copyRangeToCache(source, range.start, range.end);
  try {
    return await (part ?? source).upload(url, {
      httpMethod: "PUT",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
  } finally {
    part?.delete();
  }
}
