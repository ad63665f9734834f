import { createHash } from "node:crypto";

import { ALBUM_MEMBER_ROLES, ALBUM_VISIBILITIES, ANNIVERSARY_VISIBILITIES, VISIBILITIES } from "@moonthread/core";
import type { Visibility } from "@moonthread/core";

import type { TestServer } from "../support/testServer";
import * as albums from "./albumOperations";
import type { Tally } from "./Comparer";
import { compareReadPaths, runStep, type Step } from "./comparison";
import * as items from "./itemOperations";
import { canManageAlbum, canSeeComment, canSeeItem, isBlocked, isOnSquare, listPublicTargets } from "./model";
import type { Model, ModelMemory, ModelUser } from "./model";
import * as people from "./peopleOperations";

/** Few records, so that later steps keep changing the same ones. */
const MAX_RECORD_COUNTS = { memories: 10, anniversaries: 4, albums: 3, albumItems: 6, comments: 10 };

function createPicker(seed: number) {
  let callCount = 0;
  return <Item>(candidates: readonly Item[]): Item | undefined =>
    candidates[createHash("sha256").update(`${seed}:${callCount++}`).digest().readUInt32BE() % candidates.length];
}

/** One candidate of each kind of operation for `actor`; an operation that the state does not allow is falsy. */
function listCandidates(model: Model, actor: ModelUser, pickOne: ReturnType<typeof createPicker>) {
  const pickVisibility = <Option extends Visibility>(options: readonly Option[], memory?: ModelMemory) =>
    pickOne(
      options.filter(
        (option) => (option !== "partner" || actor.couple) && (option !== "public" || !memory?.isTakenDown),
      ),
    )!;
  const hasCapacity = (kind: keyof typeof MAX_RECORD_COUNTS) => model[kind].length < MAX_RECORD_COUNTS[kind];

  const other = pickOne(model.users.filter((user) => user !== actor && !isBlocked(actor, user)));
  const single = pickOne(model.users.filter((user) => user !== actor && !user.couple && !isBlocked(actor, user)));
  const blocked = pickOne([...actor.blocked]);
  const ownMemory = pickOne(model.memories.filter(({ author }) => author === actor));
  const editableMemory = ownMemory?.isDeleted === false && ownMemory;
  const anniversary = pickOne(model.anniversaries.filter(({ author }) => author === actor));
  const likeable = pickOne(
    model.memories.filter((memory) => canSeeItem(actor, memory) && memory.visibility !== "private"),
  );
  const publicMemory = pickOne(model.memories.filter((memory) => isOnSquare(actor, memory)));
  const comment = pickOne(model.comments.filter((candidate) => canSeeComment(actor, candidate)));
  const target = pickOne(listPublicTargets(model, actor));
  const ownAlbum = pickOne(model.albums.filter(({ owner }) => owner === actor));
  const editableAlbum = ownAlbum?.isDeleted === false && ownAlbum;
  const member = editableAlbum && pickOne([...editableAlbum.members.keys()]);
  const managedAlbum = pickOne(model.albums.filter((album) => canManageAlbum(actor, album)));
  const upload = pickOne(model.albumItems.filter((item) => item.uploader === actor && item.album === managedAlbum));

  const candidates: Record<string, Step | false | undefined> = {
    pair: !actor.couple && single && (() => people.startCouple(actor, single)),
    unpair: actor.couple && actor.couple.partner === other && (() => people.endCouple(model, actor)),
    block: !blocked && other && (() => people.toggleBlock(model, actor, other)),
    unblock: blocked && (() => people.toggleBlock(model, actor, blocked)),
    follow: other && (() => people.toggleFollow(actor, other)),
    postMemory: hasCapacity("memories") && (() => items.postMemory(model, actor, pickVisibility(VISIBILITIES))),
    editMemory:
      editableMemory && (() => items.editMemory(editableMemory, pickVisibility(VISIBILITIES, editableMemory))),
    setMemoryVisibility:
      editableMemory && (() => items.setMemoryVisibility(editableMemory, pickVisibility(VISIBILITIES, editableMemory))),
    deleteMemory: ownMemory && (() => items.toggleMemoryDeletion(ownMemory)),
    postAnniversary:
      hasCapacity("anniversaries") &&
      (() => items.postAnniversary(model, actor, pickVisibility(ANNIVERSARY_VISIBILITIES))),
    setAnniversaryVisibility:
      anniversary?.isDeleted === false &&
      (() => items.setAnniversaryVisibility(anniversary, pickVisibility(ANNIVERSARY_VISIBILITIES))),
    deleteAnniversary: anniversary && (() => items.toggleAnniversaryDeletion(anniversary)),
    like: likeable && (() => items.toggleLike(actor, likeable)),
    comment: hasCapacity("comments") && publicMemory && (() => items.postComment(model, actor, publicMemory)),
    reply:
      hasCapacity("comments") &&
      comment &&
      (() => items.postComment(model, actor, comment.memory, comment.parent ?? comment)),
    deleteComment: comment?.author === actor && (() => items.deleteComment(comment)),
    report: target && model.reportedIds.size < 10 && (() => items.reportTarget(model, actor, target)),
    takeDown:
      actor.isModerator &&
      publicMemory &&
      model.reportedIds.has(publicMemory.id) &&
      (() => items.takeDownMemory(model, actor, publicMemory)),
    createAlbum: hasCapacity("albums") && (() => albums.createAlbum(model, actor, pickOne(ALBUM_VISIBILITIES)!)),
    setAlbumVisibility: editableAlbum && (() => albums.toggleAlbumVisibility(editableAlbum)),
    deleteAlbum: ownAlbum && (() => albums.toggleAlbumDeletion(ownAlbum)),
    setMember: editableAlbum && other && (() => albums.setMember(editableAlbum, other, pickOne(ALBUM_MEMBER_ROLES)!)),
    removeMember: editableAlbum && member && (() => albums.removeMember(model, editableAlbum, member)),
    addAlbumItem: hasCapacity("albumItems") && managedAlbum && (() => albums.addAlbumItem(model, managedAlbum, actor)),
    publishUploads:
      upload?.isMembersOnly &&
      upload.album.visibility === "public" &&
      (() => albums.publishUploads(model, upload.album, actor)),
    binAlbumItem: upload && (() => albums.toggleBinned(upload)),
  };
  return Object.entries(candidates).flatMap(([name, step]) => (step ? { name, step } : []));
}

/** Gives even a short history a couple and a memory of each visibility to work on. */
function listOpeningSteps(model: Model): Step[] {
  const [first, second] = model.users as [ModelUser, ModelUser];
  return [
    () => people.startCouple(first, second),
    ...VISIBILITIES.map((visibility) => () => items.postMemory(model, first, visibility)),
    () => items.postMemory(model, second, "partner"),
    () => items.postAnniversary(model, second, "partner"),
  ];
}

/**
 * Runs `stepCount` random operations on an empty `server`. After each it compares every list and frame, and the routes
 * of one record of each kind: the one that the step touched, or else a random one.
 */
export async function runRandomHistory(server: TestServer, seed: number, stepCount: number, tally: Tally) {
  const model = await people.createModel(server);
  for (const step of listOpeningSteps(model)) await runStep(server, model, tally, step);

  const pickOne = createPicker(seed);
  const history: string[] = [];
  try {
    while (history.length < stepCount) {
      const actor = pickOne(model.users)!;
      const candidate = pickOne(listCandidates(model, actor, pickOne));
      if (!candidate) continue;
      history.push(`${actor.nickname}: ${candidate.name}`);
      const subjectId = await runStep(server, model, tally, candidate.step);
      await compareReadPaths(model, tally, (records) => {
        const record = records.find(({ id }) => id === subjectId) ?? pickOne(records);
        return record ? [record] : [];
      });
    }
  } catch (cause) {
    throw new Error(`seed ${seed} failed after: ${history.join(", ")}`, { cause });
  }
}
