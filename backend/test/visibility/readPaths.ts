// Every way to read a record, besides the export. A new read path belongs in this file.
import { api, type Notification, type Push } from "@moonthread/core";

import type { Comparer } from "./Comparer";
import { SEARCH_WORD } from "./itemOperations";
import { canManageAlbum, canSeeAlbum, canSeeAlbumItem, canSeeComment, canSeeItem, canSeeParticipant } from "./model";
import { getRole, isBlocked, isFromActiveCouple, isOnHome, isOnSquare, listPublicTargets } from "./model";
import type { Model, ModelAlbum, ModelAlbumItem, ModelComment, ModelItem, ModelMemory, ModelUser } from "./model";

export function compareLists(comparer: Comparer, model: Model) {
  const { viewer } = comparer;
  const { memories, anniversaries, albums, users } = model;
  const partner = viewer.couple?.partner;
  const isHome = (memory: ModelMemory) => isOnHome(viewer, memory);
  const isSquare = (memory: ModelMemory) => isOnSquare(viewer, memory);
  const isOwnDeleted = (item: ModelItem) => item.author === viewer && item.isDeleted;
  const publicIds = listPublicTargets(model, viewer).map((target) => target.targetId);
  const reportedTargets = [...model.reportedIds].map((id) => ({ id }));

  return Promise.all([
    comparer.compareList([api.listMemories], memories, isHome),
    comparer.compareList([api.listMemories, { query: { query: SEARCH_WORD } }], memories, isHome),
    comparer.compareList(
      [api.listMemories, { query: { visibility: "private" } }],
      memories,
      (memory) => isHome(memory) && memory.visibility === "private",
    ),
    comparer.compareList(
      [api.listOnThisDay],
      memories,
      (memory) => isHome(memory) && (!memory.coupleId || isFromActiveCouple(viewer, memory)),
    ),
    comparer.compareList([api.listDeletedMemories], memories, isOwnDeleted),
    comparer.compareList(
      [api.previewMemories, { query: { viewer: "anyone" } }],
      memories,
      (memory) => memory.author === viewer && isSquare(memory),
    ),
    partner &&
      comparer.compareList(
        [api.previewMemories, { query: { viewer: "partner" } }],
        memories,
        (memory) => memory.author === viewer && canSeeItem(partner, memory),
      ),
    comparer.compareRecord([api.findHiddenMemories, { body: { ids: memories.map(({ id }) => id) } }], {
      ids: memories.filter((memory) => !canSeeItem(viewer, memory)).map(({ id }) => id),
    }),
    comparer.compareList([api.listSquare], memories, isSquare),
    comparer.compareList(
      [api.listSquare, { query: { feed: "following" } }],
      memories,
      (memory) => isSquare(memory) && viewer.following.has(memory.author),
    ),
    comparer.compareList([api.listAnniversaries], anniversaries, (item) => canSeeItem(viewer, item)),
    comparer.compareList([api.listDeletedAnniversaries], anniversaries, isOwnDeleted),
    comparer.compareList(
      [api.listAlbums],
      albums,
      (album) => canSeeAlbum(viewer, album) && getRole(viewer, album) !== undefined,
    ),
    comparer.compareList([api.listDeletedAlbums], albums, (album) => album.owner === viewer && album.isDeleted),
    // A search of up to three characters reads another table.
    ...["use", "user"].map((query) =>
      comparer.compareList(
        [api.searchUsers, { query: { query } }],
        users,
        (user) => user !== viewer && !isBlocked(viewer, user),
      ),
    ),
    viewer.isModerator &&
      comparer.compareList([api.listReports], reportedTargets, ({ id }) => publicIds.includes(id), "targetId"),
  ]);
}

export function compareMemory(comparer: Comparer, model: Model, memory: ModelMemory) {
  const { viewer } = comparer;
  const input = { params: { id: memory.id } };
  const isVisible = canSeeItem(viewer, memory);
  const isLiker = (user: ModelUser) => memory.likers.has(user) && canSeeParticipant(viewer, memory, user);
  const isComment = (comment: ModelComment) => comment.memory === memory && canSeeComment(viewer, comment);
  const fields = {
    text: memory.text,
    visibility: memory.visibility,
    canEdit: viewer === memory.author,
    likeCount: model.users.filter(isLiker).length,
    commentCount: model.comments.filter(isComment).length,
  };
  return Promise.all([
    comparer.compareRecord([api.getMemory, input], isVisible && fields),
    // Recently deleted shows the author their own files.
    comparer.compareFile(memory.objectKey, isVisible || viewer === memory.author),
    isVisible
      ? comparer.compareList([api.listLikes, input], model.users, isLiker)
      : comparer.compareRecord([api.listLikes, input], false),
    isVisible
      ? comparer.compareList([api.listComments, input], model.comments, isComment)
      : comparer.compareRecord([api.listComments, input], false),
  ]);
}

export function compareAnniversary(comparer: Comparer, anniversary: ModelItem) {
  const { id, visibility } = anniversary;
  return comparer.compareRecord(
    [api.getAnniversary, { params: { id } }],
    canSeeItem(comparer.viewer, anniversary) && { visibility },
  );
}

export function compareProfile(comparer: Comparer, model: Model, user: ModelUser) {
  const { viewer } = comparer;
  const input = { params: { id: user.id } };
  const avatarComparison = comparer.compareFile(user.avatarKey, !isBlocked(viewer, user));
  if (isBlocked(viewer, user)) {
    const routes = [api.getProfile, api.listUserMemories, api.listUserAlbums, api.listFollowers];
    return Promise.all([avatarComparison, ...routes.map((route) => comparer.compareRecord([route, input], false))]);
  }
  const isListed = (memory: ModelMemory) => memory.author === user && isOnSquare(viewer, memory);
  const isFollower = (candidate: ModelUser) => candidate.following.has(user) && !isBlocked(viewer, candidate);
  return Promise.all([
    avatarComparison,
    comparer.compareRecord([api.getProfile, input], {
      memoryCount: model.memories.filter(isListed).length,
      followerCount: model.users.filter(isFollower).length,
    }),
    comparer.compareList([api.listUserMemories, input], model.memories, isListed),
    comparer.compareList([api.listFollowers, input], model.users, isFollower),
    comparer.compareList(
      [api.listUserAlbums, input],
      model.albums,
      (album) => album.owner === user && album.visibility === "public" && canSeeAlbum(viewer, album),
    ),
  ]);
}

export async function compareAlbum(comparer: Comparer, model: Model, album: ModelAlbum) {
  const { viewer } = comparer;
  const input = { params: { id: album.id } };
  const isVisible = canSeeAlbum(viewer, album);
  const items = model.albumItems.filter((item) => item.album === album);
  const isInGrid = (item: ModelAlbumItem) => canSeeAlbumItem(viewer, item) && !item.isBinned;
  const isInBin = (item: ModelAlbumItem) => canSeeAlbumItem(viewer, item) && item.isBinned;
  const members = getRole(viewer, album) ? [...album.members.keys()].filter((user) => !isBlocked(viewer, user)) : [];
  const fields = {
    itemCount: items.filter(isInGrid).length,
    binnedItemCount: items.filter(isInBin).length,
    memberCount: members.length,
  };
  return Promise.all([
    comparer.compareRecord([api.getAlbum, input], isVisible && fields),
    isVisible
      ? comparer.compareList([api.listAlbumItems, input], items, isInGrid)
      : comparer.compareRecord([api.listAlbumItems, input], false),
    canManageAlbum(viewer, album) && comparer.compareList([api.listAlbumBin, input], items, isInBin),
    ...items.map((item) =>
      comparer.compareFile(item.objectKey, canSeeAlbumItem(viewer, item) || viewer === item.uploader),
    ),
  ]);
}

function canSeeNotification(
  model: Model,
  viewer: ModelUser,
  { userId, type, targetId, commentId, ...rest }: Notification,
) {
  const actor = model.users.find(({ id }) => id === rest.actor?.id);
  if (userId !== viewer.id || (actor && isBlocked(viewer, actor))) return false;
  // A takedown notice stays with the author, and holds no content.
  if (type === "moderation") return true;
  const comment = model.comments.find(({ id }) => id === commentId);
  if (comment) return canSeeComment(viewer, comment);
  const memory = model.memories.find(({ id }) => id === targetId);
  if (type === "like") return memory!.likers.has(actor!) && canSeeParticipant(viewer, memory!, actor!);
  if (type === "newPost") return isOnSquare(viewer, memory!);
  const item = memory ?? model.anniversaries.find(({ id }) => id === targetId);
  const album = model.albums.find(({ id }) => id === targetId);
  return (!item || canSeeItem(viewer, item)) && (!album || canSeeAlbum(viewer, album));
}

export async function compareNotifications(comparer: Comparer, model: Model) {
  const { viewer } = comparer;
  const [notifications, pushes] = await Promise.all([
    comparer.readAllPages<Notification>(api.listNotifications),
    comparer.readAllPages<Push>(api.listPendingPushes),
  ]);
  await comparer.compareRecord([api.countUnreadNotifications], { count: notifications.length });
  for (const notification of notifications) {
    comparer.compareValues(
      `${notification.type} notification is allowed`,
      canSeeNotification(model, viewer, notification),
      true,
    );
  }
  for (const memory of model.memories.filter(
    (candidate) => candidate.author !== viewer && isOnHome(viewer, candidate),
  )) {
    const isNotified = notifications.some(({ type, targetId }) => type === "sharedMemory" && targetId === memory.id);
    comparer.compareValues(`notified of shared memory ${memory.id}`, isNotified, true);
  }
  for (const push of pushes) {
    const isListed = notifications.some(({ id }) => id === push.notificationId);
    comparer.compareValues(
      `${push.type} push is allowed`,
      isListed && !JSON.stringify(push).includes(SEARCH_WORD),
      true,
    );
  }
}
