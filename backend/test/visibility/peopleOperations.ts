// Each operation calls the server and applies the same change to the model.
import { randomUUID } from "node:crypto";

import { api } from "@moonthread/core";

import { createTestImage, uploadMedia } from "../support/media";
import { pairUsers } from "../support/pairUsers";
import type { TestServer } from "../support/testServer";
import { recordEndedMembership } from "./albumOperations";
import type { Model, ModelUser } from "./model";

const MODERATOR_EMAIL = "moderator@example.com";

/** A model needs a server of its own, because the Square shows every user's memories. */
export const MODEL_SERVER_OPTIONS = { environment: { MODERATOR_EMAILS: MODERATOR_EMAIL } };

async function createModelUser(server: TestServer, nickname: string, isModerator: boolean): Promise<ModelUser> {
  const email = isModerator ? MODERATOR_EMAIL : `${randomUUID()}@example.com`;
  const client = await server.createUser(nickname, { email });
  const { objectKey: avatarKey } = await uploadMedia(client, await createTestImage());
  await client.call(api.updateMe, { body: { avatarKey } });
  const socket = await client.openSocket();
  const relations = { blocked: new Set<ModelUser>(), following: new Set<ModelUser>() };
  return { id: client.id, nickname, isModerator, avatarKey, client, socket, heldLinks: new Map(), ...relations };
}

/** Four unrelated users, of whom the last is a moderator. */
export async function createModel(server: TestServer): Promise<Model> {
  server.clock.setTime("2030-06-15T12:00:00Z");
  // A deleted account is not in the model, so any list that shows it differs from the model.
  const { id: deletedUserId } = await server.createUser("User D");
  await server.context.pool.query("UPDATE users SET deleted_at = created_at WHERE id = $1", [deletedUserId]);

  const nicknames = ["User A", "User B", "User C", "User M"];
  const users = await Promise.all(
    nicknames.map((nickname) => createModelUser(server, nickname, nickname === "User M")),
  );
  return { users, memories: [], anniversaries: [], comments: [], albums: [], albumItems: [], reportedIds: new Set() };
}

export async function startCouple(sender: ModelUser, recipient: ModelUser) {
  const { id } = await pairUsers(sender.client, recipient.client);
  sender.couple = { id, partner: recipient };
  recipient.couple = { id, partner: sender };
}

async function recordEndedMemberships(model: Model, left: ModelUser, right: ModelUser) {
  for (const album of [...model.albums]) {
    if (album.owner === left) await recordEndedMembership(model, album, right);
    if (album.owner === right) await recordEndedMembership(model, album, left);
  }
}

function recordEndedCouple(model: Model, partners: ModelUser[]) {
  for (const item of [...model.memories, ...model.anniversaries]) {
    if (item.visibility === "partner" && partners.includes(item.author)) item.visibility = "private";
  }
  for (const user of partners) user.couple = undefined;
}

export async function endCouple(model: Model, actor: ModelUser) {
  const partner = actor.couple!.partner;
  await actor.client.call(api.unpair);
  recordEndedCouple(model, [actor, partner]);
  await recordEndedMemberships(model, actor, partner);
}

export async function toggleBlock(model: Model, blocker: ModelUser, target: ModelUser) {
  const params = { id: target.id };
  if (blocker.blocked.delete(target)) {
    await blocker.client.call(api.unblockUser, { params });
    return;
  }
  await blocker.client.call(api.blockUser, { params });
  blocker.blocked.add(target);
  blocker.following.delete(target);
  target.following.delete(blocker);
  if (blocker.couple?.partner === target) recordEndedCouple(model, [blocker, target]);
  await recordEndedMemberships(model, blocker, target);
}

export async function toggleFollow(follower: ModelUser, target: ModelUser) {
  const params = { id: target.id };
  if (follower.following.delete(target)) {
    await follower.client.call(api.unfollowUser, { params });
    return;
  }
  await follower.client.call(api.followUser, { params });
  follower.following.add(target);
}
