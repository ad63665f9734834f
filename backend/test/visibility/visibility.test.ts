import { VISIBILITIES } from "@moonthread/core";
import { expect, test } from "vitest";

import { startServerForTest } from "../support/fixtures";
import * as albums from "./albumOperations";
import { compareReadPaths, runStep, type Step } from "./comparison";
import * as items from "./itemOperations";
import { listPublicTargets } from "./model";
import * as people from "./peopleOperations";
import { runRandomHistory } from "./randomHistory";

// A short random history can miss a rule. This one reaches a state that depends on each condition in access/.
test("a scripted history matches the model on every read path", async () => {
  const server = await startServerForTest(people.MODEL_SERVER_OPTIONS);
  const model = await people.createModel(server);
  const { memories, anniversaries, comments, albumItems } = model;
  const [author, partner, follower, moderator] = model.users;
  const tally = { requestCount: 0, comparisonCount: 0 };

  async function runSteps(...steps: Step[]) {
    for (const step of steps) await runStep(server, model, tally, step);
  }

  await runSteps(
    () => people.toggleFollow(follower, author),
    () => items.postMemory(model, author, "public"),
    () => people.startCouple(author, partner),
    ...VISIBILITIES.map((visibility) => () => items.postMemory(model, author, visibility)),
    () => items.postMemory(model, author, "public"),
    () => items.postAnniversary(model, author, "private"),
    () => items.postAnniversary(model, author, "partner"),
    () => items.postAnniversary(model, partner, "partner"),
    () => albums.createAlbum(model, author, "private"),
    () => albums.createAlbum(model, author, "public"),
  );
  const [earlierMemory, , partnerMemory, publicMemory, narrowedMemory] = memories;
  const partnerAnniversary = anniversaries.at(-1);
  const [sharedAlbum, narrowedAlbum] = model.albums;
  await runSteps(
    ...[publicMemory, narrowedMemory].flatMap((memory) => [
      () => items.toggleLike(follower, memory),
      () => items.toggleLike(partner, memory),
      () => items.postComment(model, follower, memory),
    ]),
    () => items.postComment(model, moderator, publicMemory, comments[0]),
    () => items.postComment(model, author, publicMemory),
    () => items.postComment(model, follower, publicMemory, comments.at(-1)),
    () => items.postComment(model, partner, publicMemory),
    () => items.deleteComment(comments.at(-1)),
    () => albums.setMember(sharedAlbum, partner, "admin"),
    () => albums.setMember(sharedAlbum, follower, "guest"),
    ...[partner, author, author].map((uploader) => () => albums.addAlbumItem(model, sharedAlbum, uploader)),
    () => albums.toggleBinned(albumItems.at(-1)),
    () => albums.toggleAlbumVisibility(sharedAlbum),
  );
  await runSteps(
    ...listPublicTargets(model, partner).map((target) => () => items.reportTarget(model, partner, target)),
  );

  // A reminder that the partner once had becomes due while its anniversary is private.
  await runSteps(
    () => items.postAnniversary(model, author, "partner", 1),
    () => items.setAnniversaryVisibility(anniversaries.at(-1), "private"),
    () => items.moveAnniversaryToToday(anniversaries.at(-1)),
  );

  // Narrowing, and a block between two users who are not the author.
  await runSteps(
    () => items.setMemoryVisibility(narrowedMemory, "partner"),
    () => albums.setMember(narrowedAlbum, moderator, "guest"),
    () => albums.toggleAlbumVisibility(narrowedAlbum),
    () => items.toggleAnniversaryDeletion(partnerAnniversary),
    () => people.toggleBlock(model, partner, follower),
  );
  await compareReadPaths(model, tally);

  // A former partner, and a later partner who was a follower.
  await runSteps(
    () => items.resolveReport(model, moderator, author.id),
    () => people.endCouple(model, partner),
    () => people.startCouple(author, follower),
    () => items.editMemory(earlierMemory, "partner"),
    () => items.toggleMemoryDeletion(partnerMemory),
    () => albums.toggleAlbumDeletion(narrowedAlbum),
  );
  await compareReadPaths(model, tally);

  // The author blocks that partner, and shares a reported memory with the next one, who is a moderator.
  await runSteps(
    () => people.toggleBlock(model, author, follower),
    () => people.startCouple(author, moderator),
    () => items.setMemoryVisibility(narrowedMemory, "partner"),
    () => items.toggleMemoryDeletion(partnerMemory),
  );
  await compareReadPaths(model, tally);
  expect(tally.comparisonCount).toBeGreaterThan(1000);
});

test("a seeded random history matches the model after every step", async () => {
  const tally = { requestCount: 0, comparisonCount: 0 };
  await runRandomHistory(await startServerForTest(people.MODEL_SERVER_OPTIONS), 1, 20, tally);
  expect(tally.comparisonCount).toBeGreaterThan(1000);
});
