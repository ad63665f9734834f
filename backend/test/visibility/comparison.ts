import type { TestServer } from "../support/testServer";
import { Comparer, type Tally } from "./Comparer";
import { compareExportArchive, compareExportSummary } from "./exportPaths";
import { canSeeAlbum, canSeeItem, getRole, type Model, type ModelUser } from "./model";
import {
  compareAlbum,
  compareAnniversary,
  compareLists,
  compareMemory,
  compareNotifications,
  compareProfile,
} from "./readPaths";

/** Performs one operation, and resolves to the memory, anniversary or album that it touched, if it touched only one. */
export type Step = () => Promise<{ id: string } | void>;

type RecordSelector = <Item extends { id: string }>(records: Item[]) => Item[];

/** Sockets that connect and the previous comparison's exports cause these; no step does. */
const UNRELATED_FRAME_TYPES = ["presence.changed", "export.progress"];

/** The owner and members of a deleted album have seen its id, and are still told when a membership of it ends. */
function listKnownIds(model: Model, viewer: ModelUser) {
  const items = [...model.memories, ...model.anniversaries].filter((item) => canSeeItem(viewer, item));
  return [...items, ...model.albums.filter((album) => canSeeAlbum(viewer, album) || getRole(viewer, album))].map(
    ({ id }) => id,
  );
}

/** Runs `step`, and checks the socket frames that it causes for every viewer. */
export async function runStep(server: TestServer, model: Model, tally: Tally, step: Step) {
  const knownIdsBefore = new Map(model.users.map((viewer) => [viewer, listKnownIds(model, viewer)]));
  const subjectId = (await step())?.id;
  await server.runRecurringJob("send_reminders");

  const comparisons = model.users.map(async (viewer) => {
    const comparer = new Comparer(viewer, tally);
    const frames = (await viewer.socket.drainFrames()).filter((frame) => !UNRELATED_FRAME_TYPES.includes(frame.type));
    const mentionsId = (id: string) => JSON.stringify(frames).includes(id);
    const [idsBefore, idsAfter] = [knownIdsBefore.get(viewer)!, listKnownIds(model, viewer)];
    const isHidden = (id: string) => !idsBefore.includes(id) && !idsAfter.includes(id);

    const hiddenIds = [...model.memories, ...model.anniversaries, ...model.albums].map(({ id }) => id).filter(isHidden);
    comparer.compareValues("hidden ids in frames", hiddenIds.filter(mentionsId), []);
    if (subjectId && isHidden(subjectId)) comparer.compareValues("frames caused by a hidden record", frames, []);

    const item = [...model.memories, ...model.anniversaries].find(({ id }) => id === subjectId);
    if (item && item.author !== viewer && idsBefore.includes(item.id) && !idsAfter.includes(item.id)) {
      comparer.compareValues(`removal frame for ${item.id}`, mentionsId(item.id), true);
    }
  });
  await Promise.all(comparisons);
  return subjectId;
}

/**
 * Compares every read path for every viewer. `selectRecords` chooses the records whose own routes are read, and the
 * users who download their export.
 */
export async function compareReadPaths(
  model: Model,
  tally: Tally,
  selectRecords: RecordSelector = (records) => records,
) {
  const memories = selectRecords(model.memories);
  const anniversaries = selectRecords(model.anniversaries);
  const albums = selectRecords(model.albums);
  const users = selectRecords(model.users);
  for (const viewer of model.users) {
    const comparer = new Comparer(viewer, tally);
    await Promise.all([
      compareLists(comparer, model),
      compareNotifications(comparer, model),
      compareExportSummary(comparer, model),
      users.includes(viewer) && compareExportArchive(comparer, model),
      ...memories.map((memory) => compareMemory(comparer, model, memory)),
      ...anniversaries.map((anniversary) => compareAnniversary(comparer, anniversary)),
      ...albums.map((album) => compareAlbum(comparer, model, album)),
      ...users.map((user) => compareProfile(comparer, model, user)),
    ]);
  }
}
