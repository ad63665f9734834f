import { array, number, string } from "yup";

import type { CalendarDate, Instant } from "../dates";
import { MAX_CHARACTERS, MAX_MEMORIES_PER_REQUEST } from "../limits";
import { MAX_IMAGES_PER_MEMORY } from "../mediaLimits";
import {
  attachmentSchema,
  calendarDateSchema,
  clientIdSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  pageQueryShape,
  searchTextSchema,
} from "../schemas";
import { VISIBILITIES, type Visibility } from "../visibility";
import type { Engagement } from "./engagement";
import type { MediaRef } from "./media";
import { declareResponse, defineRoute, type Page } from "./route";
import type { UserSummary } from "./users";

export const PREVIEW_VIEWERS = ["partner", "anyone"] as const;
export type PreviewViewer = (typeof PREVIEW_VIEWERS)[number];

export interface Memory extends Engagement {
  id: string;
  authorId: string;
  author: UserSummary;
  /** Null for anyone but the author. */
  clientId: string | null;
  /** Null for anyone outside that couple. */
  coupleId: string | null;
  text: string;
  media: MediaRef[];
  visibility: Visibility;
  /** The day that the memory is about. It orders Home. */
  date: CalendarDate;
  /** The `version` to send with an edit. */
  version: number;
  canEdit: boolean;
  canLike: boolean;
  canComment: boolean;
  /** When a public memory first became public; null while it is not public. */
  publishedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface DeletedMemory extends Memory {
  daysLeft: number;
}

export interface VisibilityChangeResult {
  items: Memory[];
  /** Memories that are gone, or whose change would widen a version that the caller has not seen. */
  skippedIds: string[];
}

export const memoryTextSchema = createTextSchema({
  subject: "A memory",
  maxCharacters: MAX_CHARACTERS.memory,
  allowEmpty: true,
});

const visibilitySchema = string().defined().oneOf(VISIBILITIES);
const versionSchema = number().defined().integer().min(0).max(Number.MAX_SAFE_INTEGER);

const contentShape = {
  /** If this couple has ended, `partner` is saved as `private`. */
  coupleId: idSchema.optional(),
  text: memoryTextSchema.optional(),
  media: array(attachmentSchema)
    .max(MAX_IMAGES_PER_MEMORY, `A memory can have up to ${MAX_IMAGES_PER_MEMORY} photos.`)
    .optional(),
  date: calendarDateSchema.optional(),
};

export const memoryRoutes = {
  createMemory: defineRoute({
    method: "POST",
    path: "/memories",
    summary: "Create a memory with text, up to 9 images or one video. `date` defaults to the author's today.",
    body: createObjectSchema({ ...contentShape, clientId: clientIdSchema, visibility: visibilitySchema }),
    response: declareResponse<Memory>(),
  }),
  listMemories: defineRoute({
    method: "GET",
    path: "/memories",
    summary: "List Home, latest date first: the user's memories and what the partner shares from this couple.",
    query: createObjectSchema({
      ...pageQueryShape,
      query: searchTextSchema,
      visibility: visibilitySchema.optional(),
    }),
    response: declareResponse<Page<Memory>>(),
  }),
  listOnThisDay: defineRoute({
    method: "GET",
    path: "/memories/on-this-day",
    summary: "List Home's memories from today's date in earlier years, without those of ended couples.",
    query: pageQuerySchema,
    response: declareResponse<Page<Memory>>(),
  }),
  previewMemories: defineRoute({
    method: "GET",
    path: "/memories/preview",
    summary: "List the user's memories that their partner, or any signed-in stranger, can see.",
    query: createObjectSchema({ ...pageQueryShape, viewer: string().defined().oneOf(PREVIEW_VIEWERS) }),
    response: declareResponse<Page<Memory>>(),
  }),
  listDeletedMemories: defineRoute({
    method: "GET",
    path: "/memories/deleted",
    summary: "List the user's memories that were deleted in the last 30 days.",
    query: pageQuerySchema,
    response: declareResponse<Page<DeletedMemory>>(),
  }),
  findHiddenMemories: defineRoute({
    method: "POST",
    path: "/memories/hidden-ids",
    summary: "Return those of `ids` that answer 404, so that a device that was offline can clear them from its cache.",
    body: createObjectSchema({ ids: array(idSchema).defined().max(MAX_MEMORIES_PER_REQUEST) }),
    response: declareResponse<{ ids: string[] }>(),
  }),
  getMemory: defineRoute({
    method: "GET",
    path: "/memories/:id",
    summary: "Get a memory.",
    response: declareResponse<Memory>(),
  }),
  updateMemory: defineRoute({
    method: "PATCH",
    path: "/memories/:id",
    summary: "Change the given fields. A stale `version` answers 409, though a narrower `visibility` still applies.",
    body: createObjectSchema({ ...contentShape, version: versionSchema, visibility: visibilitySchema.optional() }),
    response: declareResponse<Memory>(),
  }),
  changeMemoryVisibility: defineRoute({
    method: "PATCH",
    path: "/memories",
    summary: "Set the visibility of up to 100 memories.",
    body: createObjectSchema({
      coupleId: contentShape.coupleId,
      visibility: visibilitySchema,
      memories: array(createObjectSchema({ id: idSchema, version: versionSchema }))
        .defined()
        .min(1)
        .max(MAX_MEMORIES_PER_REQUEST, `You can change up to ${MAX_MEMORIES_PER_REQUEST} memories at once.`),
    }),
    response: declareResponse<VisibilityChangeResult>(),
  }),
  deleteMemory: defineRoute({
    method: "DELETE",
    path: "/memories/:id",
    summary: "Delete a memory. Its author can restore it for 30 days.",
    response: declareResponse(),
  }),
  restoreMemory: defineRoute({
    method: "POST",
    path: "/memories/:id/restore",
    summary: "Restore a deleted memory.",
    response: declareResponse<Memory>(),
  }),
  purgeMemory: defineRoute({
    method: "DELETE",
    path: "/memories/deleted/:id",
    summary: "Permanently remove a deleted memory and its files.",
    response: declareResponse(),
  }),
};

export type MemoryServerFrame =
  | { type: "memories.changed" }
  /** The recipient can no longer see these memories. */
  | { type: "memories.removed"; ids: string[] };
