import { array, boolean, number, string } from "yup";

import { MAX_CHARACTERS } from "../limits";
import {
  clientIdSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  pageQueryShape,
} from "../schemas";
import { ALBUM_MEMBER_ROLES, ALBUM_VISIBILITIES } from "./albumRecords";
import type { AddedAlbumItem, Album, AlbumItem, AlbumMember, DeletedAlbum } from "./albumRecords";
import { declareResponse, defineRoute, type Page } from "./route";

export * from "./albumRecords";

export const MAX_ALBUM_MEMBERS = 200;
export const MAX_ALBUM_PAGE_SIZE = 120;

/** The ids of one bulk request travel in one frame, which must fit a NOTIFY payload. */
export const MAX_ALBUM_BULK_ITEMS = 100;

export const albumNameSchema = createTextSchema({
  subject: "An album's name",
  maxCharacters: MAX_CHARACTERS.albumName,
});

const visibilitySchema = string().defined().oneOf(ALBUM_VISIBILITIES);
const itemIdsSchema = createObjectSchema({ itemIds: array(idSchema).defined().min(1).max(MAX_ALBUM_BULK_ITEMS) });

export const albumRoutes = {
  createAlbum: defineRoute({
    method: "POST",
    path: "/albums",
    summary: "Create an album. With `shareWithPartner`, the partner (of `coupleId`, if given) becomes an admin.",
    body: createObjectSchema({
      clientId: clientIdSchema,
      name: albumNameSchema,
      visibility: visibilitySchema,
      shareWithPartner: boolean().optional(),
      coupleId: idSchema.optional(),
    }),
    response: declareResponse<Album>(),
  }),
  listAlbums: defineRoute({
    method: "GET",
    path: "/albums",
    summary: "List own and shared albums, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<Album>>(),
  }),
  listUserAlbums: defineRoute({
    method: "GET",
    path: "/users/:id/albums",
    summary: "List a user's public albums, newest first.",
    query: pageQuerySchema,
    response: declareResponse<Page<Album>>(),
  }),
  getAlbum: defineRoute({
    method: "GET",
    path: "/albums/:id",
    summary: "Get an album.",
    response: declareResponse<Album>(),
  }),
  updateAlbum: defineRoute({
    method: "PATCH",
    path: "/albums/:id",
    summary: "Change the given fields. Owner only.",
    body: createObjectSchema({
      name: albumNameSchema.optional(),
      visibility: visibilitySchema.optional(),
      coverItemId: idSchema.nullable().optional(),
    }),
    response: declareResponse<Album>(),
  }),
  deleteAlbum: defineRoute({
    method: "DELETE",
    path: "/albums/:id",
    summary: "Delete an album. Its owner can restore it for 30 days.",
    response: declareResponse(),
  }),
  listDeletedAlbums: defineRoute({
    method: "GET",
    path: "/albums/deleted",
    summary: "List own deleted albums, most recently deleted first.",
    query: pageQuerySchema,
    response: declareResponse<Page<DeletedAlbum>>(),
  }),
  restoreAlbum: defineRoute({
    method: "POST",
    path: "/albums/:id/restore",
    summary: "Restore a deleted album with its members and visibility.",
    response: declareResponse<Album>(),
  }),
  purgeAlbum: defineRoute({
    method: "DELETE",
    path: "/albums/:id/forever",
    summary: "Delete a deleted album forever. Members' uploads move to albums of their own.",
    response: declareResponse(),
  }),

  listAlbumItems: defineRoute({
    method: "GET",
    path: "/albums/:id/items",
    summary:
      "List an album's items by date taken, newest first: 20 a page, or `limit`. With `endCursor`, the list ends where the page with that `nextCursor` ended.",
    query: createObjectSchema({
      ...pageQueryShape,
      endCursor: pageQueryShape.cursor,
      limit: number().integer().min(1).max(MAX_ALBUM_PAGE_SIZE).optional(),
    }),
    response: declareResponse<Page<AlbumItem>>(),
  }),
  addAlbumItem: defineRoute({
    method: "POST",
    path: "/albums/:id/items",
    summary: "Add an upload. `seenVisibility` is the album's visibility when the uploader chose the file.",
    body: createObjectSchema({
      clientId: clientIdSchema,
      objectKey: idSchema,
      seenVisibility: visibilitySchema.optional(),
    }),
    response: declareResponse<AddedAlbumItem>(),
  }),
  getAlbumItem: defineRoute({
    method: "GET",
    path: "/albums/:id/items/:itemId",
    summary: "Get one item.",
    response: declareResponse<AlbumItem>(),
  }),
  binAlbumItem: defineRoute({
    method: "DELETE",
    path: "/albums/:id/items/:itemId",
    summary: "Move an item to the recycle bin.",
    response: declareResponse(),
  }),
  restoreAlbumItem: defineRoute({
    method: "POST",
    path: "/albums/:id/items/:itemId/restore",
    summary: "Restore an item from the recycle bin.",
    response: declareResponse<AlbumItem>(),
  }),
  listAlbumBin: defineRoute({
    method: "GET",
    path: "/albums/:id/bin",
    summary: "List the recycle bin, most recently deleted first. Owner and admins only.",
    query: pageQuerySchema,
    response: declareResponse<Page<AlbumItem>>(),
  }),
  binAlbumItems: defineRoute({
    method: "POST",
    path: "/albums/:id/bin",
    summary: "Move items to the recycle bin. Ids that are not in the album are skipped.",
    body: itemIdsSchema,
    response: declareResponse(),
  }),
  restoreAlbumItems: defineRoute({
    method: "POST",
    path: "/albums/:id/bin/restore",
    summary: "Restore items. Ids that are not in the recycle bin are skipped.",
    body: itemIdsSchema,
    response: declareResponse(),
  }),
  restoreAlbumBin: defineRoute({
    method: "POST",
    path: "/albums/:id/bin/restore-all",
    summary: "Restore every item in the recycle bin.",
    response: declareResponse(),
  }),
  purgeAlbumItems: defineRoute({
    method: "POST",
    path: "/albums/:id/bin/purge",
    summary: "Delete binned items forever: any for the owner, their own uploads for an admin.",
    body: itemIdsSchema,
    response: declareResponse(),
  }),
  emptyAlbumBin: defineRoute({
    method: "DELETE",
    path: "/albums/:id/bin",
    summary: "Delete forever every binned item that the caller may.",
    response: declareResponse(),
  }),
  publishAlbumUploads: defineRoute({
    method: "POST",
    path: "/albums/:id/publish-uploads",
    summary: "Agree that this public album shows the caller's earlier uploads to everyone.",
    response: declareResponse<Album>(),
  }),

  listAlbumMembers: defineRoute({
    method: "GET",
    path: "/albums/:id/members",
    summary: "List guests and admins in the order they joined. Owner and members only.",
    query: pageQuerySchema,
    response: declareResponse<Page<AlbumMember>>(),
  }),
  setAlbumMember: defineRoute({
    method: "PUT",
    path: "/albums/:id/members/:userId",
    summary: "Add a member or change their role. Admins manage guests only.",
    body: createObjectSchema({ role: string().defined().oneOf(ALBUM_MEMBER_ROLES) }),
    response: declareResponse<AlbumMember>(),
  }),
  removeAlbumMember: defineRoute({
    method: "DELETE",
    path: "/albums/:id/members/:userId",
    summary: "Remove a member, or leave. Their uploads move to a private album of their own.",
    response: declareResponse(),
  }),
};

export type AlbumServerFrame =
  | { type: "album.changed"; albumId: string }
  /** To the owner and members. */
  | { type: "albumItems.binned"; albumId: string; itemIds: string[] }
  /** The recipient may have lost access to the album or to some of its items, and discards the cached copy. */
  | { type: "album.narrowed"; albumId: string }
  /** The same, sent to everyone, for recipients who are not members. */
  | { type: "publicAlbum.narrowed"; albumId: string };
