export interface UploadRequest {
  fileUri: string;
  /** Byte offsets; `end` is exclusive. Without a range the whole file is sent. */
  range?: { start: number; end: number };
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentBytes: number, totalBytes: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}
