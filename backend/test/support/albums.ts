import { randomUUID } from "node:crypto";

import { api, type AlbumMemberRole, type AlbumVisibility, type RouteBody } from "@moonthread/core";
import type { Pool } from "pg";

import { createTestImage, uploadMedia } from "./media";
import { listAllItems } from "./square";
import type { TestClient } from "./TestClient";
import type { TestServer } from "./testServer";

interface Identified {
  id: string;
}

export function createAlbum(owner: TestClient, fields: Partial<RouteBody<typeof api.createAlbum>> = {}) {
  return owner.call(api.createAlbum, {
    body: { clientId: randomUUID(), name: "Us", visibility: "private", ...fields },
  });
}

export function setMember(actor: TestClient, { id }: Identified, user: Identified, role: AlbumMemberRole) {
  return actor.call(api.setAlbumMember, { params: { id, userId: user.id }, body: { role } });
}

export function setVisibility(owner: TestClient, { id }: Identified, visibility: AlbumVisibility) {
  return owner.call(api.updateAlbum, { params: { id }, body: { visibility } });
}

/** Creates two unpaired users, and an album of one with the other as admin. */
export async function createSharedAlbum(server: TestServer, visibility: AlbumVisibility = "private") {
  const [owner, admin] = await Promise.all([server.createUser("Mei"), server.createUser("Cleo")]);
  const album = await createAlbum(owner, { visibility });
  await setMember(owner, album, admin, "admin");
  return { owner, admin, album };
}

/** Without `bytes`, each call uploads a different picture. */
export async function uploadPhoto(user: TestClient, bytes?: Buffer) {
  return uploadMedia(user, bytes ?? (await createTestImage()));
}

export function addUpload(user: TestClient, { id }: Identified, { objectKey }: { objectKey: string }) {
  return user.call(api.addAlbumItem, { params: { id }, body: { clientId: objectKey, objectKey } });
}

export async function addPhoto(user: TestClient, album: Identified, bytes?: Buffer) {
  return addUpload(user, album, await uploadPhoto(user, bytes));
}

export function binItem(user: TestClient, item: Identified & { albumId: string }) {
  return user.call(api.binAlbumItem, { params: { id: item.albumId, itemId: item.id } });
}

/** Follows the cursor through the album's items or, with `route`, its recycle bin. */
export function listItems(
  viewer: TestClient,
  { id }: Identified,
  route: typeof api.listAlbumItems | typeof api.listAlbumBin = api.listAlbumItems,
) {
  return listAllItems(viewer, route, { params: { id } });
}

export async function listItemIds(viewer: TestClient, album: Identified) {
  return (await listItems(viewer, album)).map((item) => item.id);
}

/** Bulk-loads `count` copies of an item, 40 minutes apart. They share its stored tile and have no other variant. */
export async function cloneItem(pool: Pool, item: Identified, count: number) {
  await pool.query(
    `WITH items AS (
       INSERT INTO album_items (album_id, uploader_id, content_hash, is_members_only, taken_at, created_at)
       SELECT album_id, uploader_id, sha256(int4send(index)), is_members_only,
              taken_at - index * interval '40 minutes', created_at
       FROM album_items, generate_series(1, $2::integer) AS index WHERE id = $1
       RETURNING id
     ), source AS (
       SELECT * FROM media_files WHERE owner_id = $1
     ), files AS (
       INSERT INTO media_files (uploader_id, status, kind, size_bytes, view_content_type, width, height, thumbhash,
                                owner_type, owner_id, created_at)
       SELECT uploader_id, status, kind, size_bytes, view_content_type, width, height, thumbhash,
              owner_type, items.id, created_at
       FROM source, items
       RETURNING id
     )
     INSERT INTO media_parts (file_id, variant, part_index, blob_id, size_bytes, digest)
     SELECT files.id, variant, part_index, blob_id, media_parts.size_bytes, digest
     FROM files, source JOIN media_parts ON file_id = source.id AND variant = 'tile'`,
    [item.id, count],
  );
  await pool.query("ANALYZE album_items, media_files, media_parts");
}
