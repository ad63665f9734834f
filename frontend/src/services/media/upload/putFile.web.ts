import type { UploadRequest, UploadResponse } from "./UploadRequest";

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export async function putFile({
  fileUri,
  range,
  url,
  headers,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  const blob = await (await fetch(fileUri)).blob();
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("PUT", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = ({ type }) => reject(new Error(`XMLHttpRequest ${type}`));
    signal.addEventListener("abort", () => request.abort());
    request.send(blob.slice(range?.start, range?.end));
  });
}
