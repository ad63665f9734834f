// The reference model: plain state, and the visibility rules stated directly. It shares no code with the server.
import type { AlbumMemberRole, AlbumVisibility, ReportTargetType, Visibility } from "@moonthread/core";

import type { TestUser } from "../support/testServer";
import type { TestSocket } from "../support/TestSocket";

export interface ModelUser {
  id: string;
  nickname: string;
  isModerator: boolean;
  couple?: { id: string; partner: ModelUser };
  blocked: Set<ModelUser>;
  following: Set<ModelUser>;
  avatarKey: string;
  client: TestUser;
  socket: TestSocket;
  /** The first link that this user was given for each object key. */
  heldLinks: Map<string, string>;
}

/** A memory or an anniversary. */
export interface ModelItem {
  id: string;
  author: ModelUser;
  visibility: Visibility;
  coupleId?: string;
  isDeleted: boolean;
}

export interface ModelMemory extends ModelItem {
  text: string;
  objectKey: string;
  likers: Set<ModelUser>;
  isTakenDown: boolean;
}

export interface ModelComment {
  id: string;
  memory: ModelMemory;
  author: ModelUser;
  parent?: ModelComment;
  isDeleted: boolean;
}

export interface ModelAlbum {
  id: string;
  owner: ModelUser;
  visibility: AlbumVisibility;
  members: Map<ModelUser, AlbumMemberRole>;
  isDeleted: boolean;
}

export interface ModelAlbumItem {
  id: string;
  album: ModelAlbum;
  uploader: ModelUser;
  objectKey: string;
  isBinned: boolean;
  isMembersOnly: boolean;
}

export interface Model {
  users: ModelUser[];
  memories: ModelMemory[];
  anniversaries: ModelItem[];
  comments: ModelComment[];
  albums: ModelAlbum[];
  albumItems: ModelAlbumItem[];
  reportedIds: Set<string>;
}

export function isBlocked(left: ModelUser, right: ModelUser) {
  return left.blocked.has(right) || right.blocked.has(left);
}

export function isFromActiveCouple(viewer: ModelUser, item: ModelItem) {
  return viewer.couple !== undefined && viewer.couple.id === item.coupleId;
}

/** The table in docs/visibility.md. */
export function canSeeItem(viewer: ModelUser, item: ModelItem) {
  if (item.isDeleted || isBlocked(viewer, item.author)) return false;
  if (viewer === item.author || item.visibility === "public") return true;
  return item.visibility === "partner" && isFromActiveCouple(viewer, item);
}

export function isOnHome(viewer: ModelUser, memory: ModelMemory) {
  return canSeeItem(viewer, memory) && (viewer === memory.author || isFromActiveCouple(viewer, memory));
}

export function isOnSquare(viewer: ModelUser, memory: ModelMemory) {
  return canSeeItem(viewer, memory) && memory.visibility === "public";
}

/** Whether `viewer` sees a like or a comment that `user` left on `memory`. */
export function canSeeParticipant(viewer: ModelUser, memory: ModelMemory, user: ModelUser) {
  return canSeeItem(viewer, memory) && canSeeItem(user, memory) && !isBlocked(viewer, user);
}

export function canSeeComment(viewer: ModelUser, { memory, author, parent, isDeleted }: ModelComment): boolean {
  if (isDeleted || (parent && !canSeeComment(viewer, parent))) return false;
  return isOnSquare(viewer, memory) && canSeeParticipant(viewer, memory, author);
}

export function getRole(user: ModelUser, album: ModelAlbum) {
  return user === album.owner ? "owner" : album.members.get(user);
}

export function canSeeAlbum(viewer: ModelUser, album: ModelAlbum) {
  if (album.isDeleted || isBlocked(viewer, album.owner)) return false;
  return album.visibility === "public" || getRole(viewer, album) !== undefined;
}

export function canManageAlbum(user: ModelUser, album: ModelAlbum) {
  return canSeeAlbum(user, album) && (user === album.owner || album.members.get(user) === "admin");
}

export function canSeeAlbumItem(viewer: ModelUser, { album, uploader, isBinned, isMembersOnly }: ModelAlbumItem) {
  if (!canSeeAlbum(viewer, album) || isBlocked(viewer, uploader)) return false;
  if (isBinned) return canManageAlbum(viewer, album);
  return !isMembersOnly || getRole(viewer, album) !== undefined;
}

/** What `viewer` can report, which is also what they can see as a moderator. */
export function listPublicTargets(model: Model, viewer: ModelUser) {
  const recordsByType: [ReportTargetType, { id: string }[]][] = [
    ["memory", model.memories.filter((memory) => isOnSquare(viewer, memory))],
    ["comment", model.comments.filter((comment) => canSeeComment(viewer, comment))],
    ["album", model.albums.filter((album) => canSeeAlbum(viewer, album) && album.visibility === "public")],
    ["profile", model.users.filter((user) => !isBlocked(viewer, user))],
  ];
  return recordsByType.flatMap(([targetType, records]) => records.map(({ id }) => ({ targetType, targetId: id })));
}
