import type { ErrorDetail, Instant } from "@moonthread/core/base";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { LocalFile } from "@/services/media/LocalFile";

/** A write that the server has not confirmed. This is a stored format: a change needs a migration in store.ts. */
export interface OutboxEntry<Payload = unknown> {
  clientId: string;
  operationName: string;
  /** Entries with the same queue key are sent one at a time, in order. */
  queueKey: string;
  /** Orders entries; the device's clock can move backwards. */
  sequence: number;
  userId: string;
  /** The couple that was active when the user made the write. */
  coupleId: string | null;
  payload: Payload;
  files: LocalFile[];
  status: "sending" | "failed";
  attemptCount: number;
  error?: ErrorDetail;
  createdAt: Instant;
}

/** Keyed by `clientId`. */
export type OutboxState = Record<string, OutboxEntry>;

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: {} as OutboxState,
  reducers: {
    addEntry(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      state[entry.clientId] = entry;
    },
    updateEntry(state, { payload }: PayloadAction<{ clientId: string; changes: Partial<OutboxEntry> }>) {
      const entry = state[payload.clientId];
      if (entry) Object.assign(entry, payload.changes);
    },
    updateEntryFile(state, { payload }: PayloadAction<{ clientId: string; file: LocalFile }>) {
      const entry = state[payload.clientId];
      if (entry) entry.files = entry.files.map((file) => (file.name === payload.file.name ? payload.file : file));
    },
    removeEntry(state, { payload: clientId }: PayloadAction<string>) {
      delete state[clientId];
    },
  },
});
