import { api, ApiError, UPLOAD_PART_BYTES, type MediaRef } from "@moonthread/core/base";
import { File, type UploadOptions, type UploadResult } from "expo-file-system";

import type { InMemoryServer } from "../InMemoryServer";
import { createUuid } from "../records";

const UPLOAD_URL_PREFIX = "https://moonthread.test/uploads/";

export function createMediaRef({ objectKey = createUuid(900), ...fields }: Partial<MediaRef> = {}): MediaRef {
  const linkPrefix = `https://moonthread.test/files/${objectKey}`;
  return {
    objectKey,
    kind: "image",
    width: 1600,
    height: 1200,
    durationSec: null,
    sizeBytes: 1000,
    contentType: "image/jpeg",
    url: `${linkPrefix}/view`,
    thumbnailUrl: `${linkPrefix}/thumbnail`,
    tileUrl: `${linkPrefix}/tile`,
    expiresAt: "2999-01-01T00:00:00.000Z",
    thumbhash: null,
    takenAt: null,
    waveform: null,
    ...fields,
  };
}

/** Adds the upload routes to `server`, and receives what the native uploader sends. */
export class FakeUploadServer {
  /** The indexes of the received parts, by object key. Deleting an entry expires that reservation. */
  readonly reservations = new Map<string, number[]>();
  /** `target` is "file", "poster" or "parts/<index>". */
  readonly receivedBodies: { objectKey: string; target: string; content: string }[] = [];
  /** Returns a promise to answer a PUT in place of the server. */
  interceptPut: (target: string, options: UploadOptions, content: string) => Promise<UploadResult> | undefined = () =>
    undefined;
  private reservationCount = 0;

  constructor(
    server: InMemoryServer,
    private readonly partSizeBytes = UPLOAD_PART_BYTES,
  ) {
    server
      .setHandler(api.createUpload, () => {
        const objectKey = createUuid(1000 + ++this.reservationCount);
        this.reservations.set(objectKey, []);
        return this.getUpload(objectKey);
      })
      .setHandler(api.getUpload, ({ params }) => this.getUpload(params.objectKey))
      .setHandler(api.completeUpload, ({ params }) => createMediaRef(params))
      .setHandler(api.cancelUpload, ({ params }) => void this.reservations.delete(params.objectKey));

    const receivePut = this.receivePut.bind(this);
    jest.spyOn(File.prototype, "upload").mockImplementation(function (this: File, url, options) {
      return receivePut(this.textSync(), url, options);
    });
  }

  private getUpload(objectKey: string) {
    const receivedParts = this.reservations.get(objectKey);
    if (!receivedParts) throw new ApiError("upload_expired", "This upload has expired.");
    return { objectKey, uploadUrl: UPLOAD_URL_PREFIX + objectKey, partSizeBytes: this.partSizeBytes, receivedParts };
  }

  private async receivePut(content: string, url: string, options: UploadOptions): Promise<UploadResult> {
    if (options.httpMethod !== "PUT") return { status: 404, body: "", headers: {} };
    const [objectKey, ...segments] = url.slice(UPLOAD_URL_PREFIX.length).split("/");
    const target = segments.join("/") || "file";
    const interceptedResult = this.interceptPut(target, options, content);
    if (interceptedResult) return interceptedResult;

    options.onProgress({ bytesSent: content.length, totalBytes: content.length });
    this.receivedBodies.push({ objectKey, target, content });
    if (target !== "poster") this.reservations.get(objectKey).push(Number(segments[1] ?? 0));
    return { status: target === "file" ? 200 : 204, body: "", headers: {} };
  }
}
