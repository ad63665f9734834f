// Each operation calls the server, applies the same change to the model, and returns the album that it touched.
import { randomUUID } from "node:crypto";

import { api, type AlbumMemberRole, type AlbumVisibility } from "@moonthread/core";

import { createTestImage, uploadMedia } from "../support/media";
import type { Model, ModelAlbum, ModelAlbumItem, ModelUser } from "./model";

function recordAlbum(model: Model, id: string, owner: ModelUser, visibility: AlbumVisibility) {
  const album: ModelAlbum = { id, owner, visibility, members: new Map(), isDeleted: false };
  model.albums.push(album);
  return album;
}

export async function createAlbum(model: Model, owner: ModelUser, visibility: AlbumVisibility) {
  const { id } = await owner.client.call(api.createAlbum, {
    body: { clientId: randomUUID(), name: "Trip", visibility },
  });
  return recordAlbum(model, id, owner, visibility);
}

export async function toggleAlbumVisibility(album: ModelAlbum) {
  album.visibility = album.visibility === "public" ? "private" : "public";
  await album.owner.client.call(api.updateAlbum, { params: { id: album.id }, body: { visibility: album.visibility } });
  return album;
}

export async function toggleAlbumDeletion(album: ModelAlbum) {
  await album.owner.client.call(album.isDeleted ? api.restoreAlbum : api.deleteAlbum, { params: { id: album.id } });
  album.isDeleted = !album.isDeleted;
  return album;
}

export async function setMember(album: ModelAlbum, user: ModelUser, role: AlbumMemberRole) {
  await album.owner.client.call(api.setAlbumMember, { params: { id: album.id, userId: user.id }, body: { role } });
  album.members.set(user, role);
  return album;
}

/** The server has moved the former member's uploads to a new private album; this finds that album's id. */
export async function recordEndedMembership(model: Model, album: ModelAlbum, user: ModelUser) {
  album.members.delete(user);
  const uploads = model.albumItems.filter((item) => item.album === album && item.uploader === user);
  if (uploads.length === 0) return;
  for (const { id } of (await user.client.call(api.listAlbums)).items) {
    const { status } = await user.client.request(api.getAlbumItem, { params: { id, itemId: uploads[0]!.id } });
    if (status !== 200) continue;
    const ownAlbum = recordAlbum(model, id, user, "private");
    for (const item of uploads) Object.assign(item, { album: ownAlbum, isMembersOnly: false });
  }
}

export async function removeMember(model: Model, album: ModelAlbum, user: ModelUser) {
  await album.owner.client.call(api.removeAlbumMember, { params: { id: album.id, userId: user.id } });
  await recordEndedMembership(model, album, user);
  return album;
}

export async function addAlbumItem(model: Model, album: ModelAlbum, uploader: ModelUser) {
  const { objectKey } = await uploadMedia(uploader.client, await createTestImage());
  const body = { clientId: randomUUID(), objectKey };
  const { id } = await uploader.client.call(api.addAlbumItem, { params: { id: album.id }, body });
  const isMembersOnly = uploader !== album.owner && album.visibility === "private";
  model.albumItems.push({ id, album, uploader, objectKey, isBinned: false, isMembersOnly });
  return album;
}

export async function publishUploads(model: Model, album: ModelAlbum, uploader: ModelUser) {
  await uploader.client.call(api.publishAlbumUploads, { params: { id: album.id } });
  for (const item of model.albumItems) {
    if (item.album === album && item.uploader === uploader && !item.isBinned) item.isMembersOnly = false;
  }
  return album;
}

export async function toggleBinned(item: ModelAlbumItem) {
  const params = { id: item.album.id, itemId: item.id };
  await item.uploader.client.call(item.isBinned ? api.restoreAlbumItem : api.binAlbumItem, { params });
  item.isBinned = !item.isBinned;
  return item.album;
}
