// Each operation calls the server, applies the same change to the model, and returns the item that it touched.
import { randomUUID } from "node:crypto";

import { api, type AnniversaryVisibility, type ReportTarget, type Visibility } from "@moonthread/core";

import { createTestImage, uploadMedia } from "../support/media";
import { isFromActiveCouple } from "./model";
import type { Model, ModelComment, ModelItem, ModelMemory, ModelUser } from "./model";

/** In every memory's text, so that a search for it matches them all. */
export const SEARCH_WORD = "secret";
/** One year before the model's clock, so that every memory is a candidate for On this day. */
const MEMORY_DATE = "2029-06-15";
/** The day on the model's clock. An anniversary on it is reminded of at once. */
const DAY_OF_MONTH = 15;

export async function postMemory(model: Model, author: ModelUser, visibility: Visibility) {
  const { objectKey } = await uploadMedia(author.client, await createTestImage());
  const text = `${SEARCH_WORD} ${model.memories.length}`;
  const body = { clientId: randomUUID(), text, visibility, date: MEMORY_DATE, media: [{ objectKey }] };
  const { id } = await author.client.call(api.createMemory, { body });
  const item = { id, author, visibility, coupleId: author.couple?.id, isDeleted: false };
  const memory: ModelMemory = { ...item, text, objectKey, likers: new Set(), isTakenDown: false };
  model.memories.push(memory);
  return memory;
}

function recordVisibility(item: ModelItem, visibility: Visibility) {
  item.visibility = visibility;
  if (visibility === "partner") item.coupleId = item.author.couple?.id;
  return item;
}

async function getMemoryVersion({ id, author }: ModelMemory) {
  return (await author.client.call(api.getMemory, { params: { id } })).version;
}

export async function editMemory(memory: ModelMemory, visibility: Visibility) {
  memory.text += " edited";
  const body = { version: await getMemoryVersion(memory), text: memory.text, visibility };
  await memory.author.client.call(api.updateMemory, { params: { id: memory.id }, body });
  return recordVisibility(memory, visibility);
}

export async function setMemoryVisibility(memory: ModelMemory, visibility: Visibility) {
  const memories = [{ id: memory.id, version: await getMemoryVersion(memory) }];
  await memory.author.client.call(api.changeMemoryVisibility, { body: { memories, visibility } });
  return recordVisibility(memory, visibility);
}

export async function toggleMemoryDeletion(memory: ModelMemory) {
  const route = memory.isDeleted ? api.restoreMemory : api.deleteMemory;
  await memory.author.client.call(route, { params: { id: memory.id } });
  memory.isDeleted = !memory.isDeleted;
  return memory;
}

export async function postAnniversary(
  model: Model,
  author: ModelUser,
  visibility: AnniversaryVisibility,
  daysLeft = 0,
) {
  const date = { calendar: "solar", year: 2020, month: 6, day: DAY_OF_MONTH + daysLeft } as const;
  const body = { clientId: randomUUID(), title: "The day", repeatYearly: true, remind: true, visibility, ...date };
  const { id } = await author.client.call(api.createAnniversary, { body });
  const anniversary: ModelItem = { id, author, visibility, coupleId: author.couple?.id, isDeleted: false };
  model.anniversaries.push(anniversary);
  return anniversary;
}

export async function setAnniversaryVisibility(anniversary: ModelItem, visibility: AnniversaryVisibility) {
  const params = { id: anniversary.id };
  const { version } = await anniversary.author.client.call(api.getAnniversary, { params });
  await anniversary.author.client.call(api.updateAnniversary, { params, body: { version, visibility } });
  return recordVisibility(anniversary, visibility);
}

export async function moveAnniversaryToToday(anniversary: ModelItem) {
  const params = { id: anniversary.id };
  const { version } = await anniversary.author.client.call(api.getAnniversary, { params });
  await anniversary.author.client.call(api.updateAnniversary, { params, body: { version, day: DAY_OF_MONTH } });
  return anniversary;
}

export async function toggleAnniversaryDeletion(anniversary: ModelItem) {
  const route = anniversary.isDeleted ? api.restoreAnniversary : api.deleteAnniversary;
  await anniversary.author.client.call(route, { params: { id: anniversary.id } });
  anniversary.isDeleted = !anniversary.isDeleted;
  return anniversary;
}

export async function toggleLike(user: ModelUser, memory: ModelMemory) {
  const wasLiked = memory.likers.delete(user);
  await user.client.call(wasLiked ? api.unlikeMemory : api.likeMemory, { params: { id: memory.id } });
  if (!wasLiked) memory.likers.add(user);
  return memory;
}

export async function postComment(model: Model, author: ModelUser, memory: ModelMemory, parent?: ModelComment) {
  const body = { clientId: randomUUID(), text: "Lovely", parentId: parent?.id };
  const { id } = await author.client.call(api.createComment, { params: { id: memory.id }, body });
  model.comments.push({ id, memory, author, parent, isDeleted: false });
  return memory;
}

export async function deleteComment(comment: ModelComment) {
  await comment.author.client.call(api.deleteComment, { params: { id: comment.id } });
  comment.isDeleted = true;
  return comment.memory;
}

/** The server refuses a report of the reporter's own content; the model then records nothing. */
export async function reportTarget(model: Model, reporter: ModelUser, target: ReportTarget) {
  const { status } = await reporter.client.request(api.createReport, { body: { ...target, reason: "spam" } });
  if (status === 204) model.reportedIds.add(target.targetId);
}

export async function resolveReport(model: Model, moderator: ModelUser, targetId: string, takeDown = false) {
  const { items: reports } = await moderator.client.call(api.listReports);
  const { id } = reports.find((report) => report.targetId === targetId)!;
  await moderator.client.call(api.resolveReport, { params: { id }, body: { takeDown } });
  model.reportedIds.delete(targetId);
}

export async function takeDownMemory(model: Model, moderator: ModelUser, memory: ModelMemory) {
  await resolveReport(model, moderator, memory.id, true);
  memory.isTakenDown = true;
  return recordVisibility(memory, isFromActiveCouple(memory.author, memory) ? "partner" : "private");
}
