import { randomUUID } from "node:crypto";

import { ALBUM_VISIBILITIES, api, type AlbumVisibility } from "@moonthread/core";
import { describe, expect, test } from "vitest";

import { addPhoto, binItem, createAlbum, setMember, uploadPhoto } from "../support/albums";
import { startServerForFile } from "../support/fixtures";
import type { TestUser } from "../support/testServer";

const server = await startServerForFile();

const ACTOR_NAMES = ["blocked", "stranger", "formerMember", "guest", "admin", "owner"] as const;
type ActorName = (typeof ACTOR_NAMES)[number];

const users = Object.fromEntries(
  await Promise.all([...ACTOR_NAMES, "other"].map(async (name) => [name, await server.createUser(name)])),
) as Record<ActorName | "other", TestUser>;
const { owner, other } = users;
await owner.call(api.blockUser, { params: { id: users.blocked.id } });

interface Fixture {
  id: string;
  itemId: string;
  objectKey: string;
}

async function createFixture(visibility: AlbumVisibility): Promise<Fixture> {
  const album = await createAlbum(owner, { visibility });
  await setMember(owner, album, users.admin, "admin");
  await setMember(owner, album, users.guest, "guest");
  await setMember(owner, album, users.formerMember, "admin");
  await owner.call(api.removeAlbumMember, { params: { id: album.id, userId: users.formerMember.id } });
  const item = await addPhoto(owner, album);
  return { id: album.id, itemId: item.id, objectKey: item.media.objectKey };
}

interface Action {
  /** "viewers" are the members and, for a public album, everyone who is not blocked. */
  allowedFor: "viewers" | ActorName[];
  /** The status for someone who sees the album but may not do this. 404 where the action's target is hidden too. */
  refusal?: 403 | 404;
  /** The same for a viewer who is not a member. */
  outsiderRefusal?: 403 | 404;
  /** Runs before each actor's attempt. */
  prepare?(fixture: Fixture): Promise<unknown>;
  perform(actor: TestUser, fixture: Fixture): Promise<{ status: number }>;
}

const MEMBERS: ActorName[] = ["owner", "admin", "guest"];
const MANAGERS: ActorName[] = ["owner", "admin"];
const binFixtureItem = ({ id, itemId }: Fixture) => binItem(owner, { id: itemId, albumId: id });
const deleteFixtureAlbum = ({ id }: Fixture) => owner.request(api.deleteAlbum, { params: { id } });

function buildRequest(
  route: Parameters<TestUser["request"]>[0],
  buildBody?: (fixture: Fixture) => object,
): Action["perform"] {
  return (actor, fixture) =>
    actor.request(route, { params: { ...fixture, userId: other.id }, body: buildBody?.(fixture) });
}

const ACTIONS: Record<string, Action> = {
  "opening the album": { allowedFor: "viewers", perform: buildRequest(api.getAlbum) },
  "listing items": { allowedFor: "viewers", perform: buildRequest(api.listAlbumItems) },
  "opening an item": { allowedFor: "viewers", perform: buildRequest(api.getAlbumItem) },
  "downloading a file": { allowedFor: "viewers", perform: buildRequest(api.getMediaLink) },
  "listing members": { allowedFor: MEMBERS, refusal: 404, perform: buildRequest(api.listAlbumMembers) },
  uploading: {
    allowedFor: MANAGERS,
    async perform(actor, { id }) {
      const { objectKey } = await uploadPhoto(actor);
      return actor.request(api.addAlbumItem, { params: { id }, body: { clientId: randomUUID(), objectKey } });
    },
  },
  "binning an item": { allowedFor: MANAGERS, perform: buildRequest(api.binAlbumItem) },
  "binning many": {
    allowedFor: MANAGERS,
    perform: buildRequest(api.binAlbumItems, ({ itemId }) => ({ itemIds: [itemId] })),
  },
  "listing the bin": { allowedFor: MANAGERS, refusal: 404, perform: buildRequest(api.listAlbumBin) },
  "opening a binned item": {
    allowedFor: MANAGERS,
    refusal: 404,
    prepare: binFixtureItem,
    perform: buildRequest(api.getAlbumItem),
  },
  "downloading a binned file": {
    allowedFor: MANAGERS,
    refusal: 404,
    prepare: binFixtureItem,
    perform: buildRequest(api.getMediaLink),
  },
  "restoring an item": { allowedFor: MANAGERS, prepare: binFixtureItem, perform: buildRequest(api.restoreAlbumItem) },
  "restoring many": {
    allowedFor: MANAGERS,
    perform: buildRequest(api.restoreAlbumItems, ({ itemId }) => ({ itemIds: [itemId] })),
  },
  "restoring the whole bin": { allowedFor: MANAGERS, perform: buildRequest(api.restoreAlbumBin) },
  "emptying the bin": { allowedFor: MANAGERS, perform: buildRequest(api.emptyAlbumBin) },
  "deleting the owner's item forever": {
    allowedFor: ["owner"],
    prepare: binFixtureItem,
    perform: buildRequest(api.purgeAlbumItems, ({ itemId }) => ({ itemIds: [itemId] })),
  },
  "adding a guest": { allowedFor: MANAGERS, perform: buildRequest(api.setAlbumMember, () => ({ role: "guest" })) },
  "appointing an admin": {
    allowedFor: ["owner"],
    perform: buildRequest(api.setAlbumMember, () => ({ role: "admin" })),
  },
  "demoting an admin": {
    allowedFor: ["owner"],
    prepare: (album) => setMember(owner, album, other, "admin"),
    perform: buildRequest(api.setAlbumMember, () => ({ role: "guest" })),
  },
  "removing a guest": {
    allowedFor: MANAGERS,
    outsiderRefusal: 404,
    prepare: (album) => setMember(owner, album, other, "guest"),
    perform: buildRequest(api.removeAlbumMember),
  },
  "removing an admin": {
    allowedFor: ["owner"],
    outsiderRefusal: 404,
    prepare: (album) => setMember(owner, album, other, "admin"),
    perform: buildRequest(api.removeAlbumMember),
  },
  leaving: {
    allowedFor: ["admin", "guest"],
    refusal: 404,
    perform: (actor, { id }) => actor.request(api.removeAlbumMember, { params: { id, userId: actor.id } }),
  },
  renaming: { allowedFor: ["owner"], perform: buildRequest(api.updateAlbum, () => ({ name: "Renamed" })) },
  "choosing the cover": {
    allowedFor: ["owner"],
    perform: buildRequest(api.updateAlbum, ({ itemId }) => ({ coverItemId: itemId })),
  },
  "changing visibility": {
    allowedFor: ["owner"],
    perform: buildRequest(api.updateAlbum, () => ({ visibility: "public" })),
  },
  "deleting the album": { allowedFor: ["owner"], perform: buildRequest(api.deleteAlbum) },
  "restoring the deleted album": {
    allowedFor: ["owner"],
    refusal: 404,
    prepare: deleteFixtureAlbum,
    perform: buildRequest(api.restoreAlbum),
  },
  "deleting the album forever": {
    allowedFor: ["owner"],
    refusal: 404,
    prepare: deleteFixtureAlbum,
    perform: buildRequest(api.purgeAlbum),
  },
};

function getExpectedOutcome(action: Action, actorName: ActorName, visibility: AlbumVisibility) {
  const { allowedFor, refusal = 403, outsiderRefusal = refusal } = action;
  const isMember = MEMBERS.includes(actorName);
  if (!isMember && (visibility === "private" || actorName === "blocked")) return 404;
  if (allowedFor === "viewers" || allowedFor.includes(actorName)) return "allowed";
  return isMember ? refusal : outsiderRefusal;
}

describe.each(ALBUM_VISIBILITIES)("in a %s album", (visibility) => {
  test.each(Object.entries(ACTIONS))("%s follows each role's permissions", async (_name, action) => {
    const fixture = await createFixture(visibility);
    const outcomes: Record<string, unknown> = {};
    for (const actorName of ACTOR_NAMES) {
      await action.prepare?.(fixture);
      const { status } = await action.perform(users[actorName], fixture);
      outcomes[actorName] = status < 300 ? "allowed" : status;
    }
    expect(outcomes).toEqual(
      Object.fromEntries(ACTOR_NAMES.map((name) => [name, getExpectedOutcome(action, name, visibility)])),
    );
  });
});
