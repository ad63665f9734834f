import type { Instant } from "../dates";
import { createObjectSchema, createStringSchema, idSchema } from "../schemas";
import type { MediaRef } from "./media";
import { declareResponse, defineRoute } from "./route";

/** `bin` also covers deleted memories and albums. `other` is the avatar and uploads that are not attached yet. */
export const STORAGE_CATEGORIES = ["albums", "memories", "chat", "bin", "other"] as const;
export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

export type FileLocation =
  | { type: "chat"; messageId: string }
  | { type: "closedChat"; chatId: string }
  | { type: "memory"; memoryId: string }
  | { type: "album" | "albumBin"; albumId: string; albumName: string; itemId: string }
  | { type: "deletedMemories" | "deletedAlbums" };

export interface StoredFile {
  media: MediaRef;
  location: FileLocation;
}

export interface StorageUsage {
  /** The sum of `bytesByCategory`. */
  usedBytes: number;
  quotaBytes: number;
  bytesByCategory: Record<StorageCategory, number>;
  /** Largest first. */
  largestFiles: StoredFile[];
}

export type ExportSection = "memories" | "anniversaries" | "chats" | "albums" | "assistant";

export interface ExportSummary {
  /** Memories, anniversaries, messages, album items and messages with the assistant. */
  itemCounts: Record<ExportSection, number>;
  fileCount: number;
  /** The archive is compressed as it is sent, so its exact size is not known in advance. */
  estimatedBytes: number;
}

export interface ExportLink {
  id: string;
  url: string;
  fileName: string;
  /** The download must start by then; it may take longer. */
  expiresAt: Instant;
}

/** With `chatId`, the export holds that chat only. */
const exportScopeSchema = createObjectSchema({ chatId: idSchema.optional() });

export const accountRoutes = {
  getStorageUsage: defineRoute({
    method: "GET",
    path: "/me/storage",
    summary: "Get the used storage by category, and the user's largest files.",
    response: declareResponse<StorageUsage>(),
  }),
  getExportSummary: defineRoute({
    method: "GET",
    path: "/me/export",
    summary: "Count what an export would hold. `chatId` limits it to one chat.",
    query: exportScopeSchema,
    response: declareResponse<ExportSummary>(),
  }),
  createExportLink: defineRoute({
    method: "POST",
    path: "/me/export/link",
    summary: "Sign a five-minute link to an export. `chatId` limits it to one chat.",
    body: exportScopeSchema,
    response: declareResponse<ExportLink>(),
  }),
  downloadExport: defineRoute({
    method: "GET",
    path: "/exports/:id/:token",
    summary: "Stream the ZIP archive behind a signed export link.",
    open: true,
    params: { id: idSchema, token: createStringSchema(100) },
    query: exportScopeSchema,
    response: declareResponse(),
  }),
  deleteMe: defineRoute({
    method: "DELETE",
    path: "/me",
    summary: "Delete the account. The requesting session must be less than ten minutes old.",
    response: declareResponse(),
  }),
};

export type ExportStatus = "running" | "finished" | "failed";

export type AccountServerFrame = { type: "export.progress"; exportId: string; status: ExportStatus; sentBytes: number };
