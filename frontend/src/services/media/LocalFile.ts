import type { MediaKind } from "@moonthread/core/base";

/** A picked or recorded file in the app's own storage. It is JSON, so drafts and the outbox can persist it. */
export interface LocalFile {
  /** Unique, and relative to the user's storage: the absolute path of an iOS app's directory changes with updates. */
  name: string;
  kind: MediaKind;
  sizeBytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
  /** Set once the server has reserved the upload, so that a later attempt resumes it. */
  objectKey?: string;
}
