// The export as a read path: its summary, and the archive itself.
import { api } from "@moonthread/core";

import { fetchBytes } from "../support/media";
import { readArchive } from "../support/readArchive";
import type { Comparer } from "./Comparer";
import { canSeeAlbum, canSeeAlbumItem, canSeeItem, getRole, isOnHome, type Model, type ModelUser } from "./model";

function listExportedRecords(model: Model, viewer: ModelUser) {
  const albums = model.albums.filter((album) => canSeeAlbum(viewer, album) && getRole(viewer, album));
  return {
    memories: model.memories.filter((memory) => isOnHome(viewer, memory)),
    anniversaries: model.anniversaries.filter((anniversary) => canSeeItem(viewer, anniversary)),
    albums,
    albumItems: model.albumItems.filter(
      (item) => albums.includes(item.album) && canSeeAlbumItem(viewer, item) && !item.isBinned,
    ),
  };
}

function listSortedIds(records: { id: string }[]) {
  return records.map(({ id }) => id).sort();
}

export function compareExportSummary(comparer: Comparer, model: Model) {
  const { memories, anniversaries, albumItems } = listExportedRecords(model, comparer.viewer);
  const itemCounts = { memories: memories.length, anniversaries: anniversaries.length, albums: albumItems.length };
  return comparer.compareRecord([api.getExportSummary], {
    itemCounts: { ...itemCounts, chats: 0, assistant: 0 },
    fileCount: memories.length + albumItems.length,
  });
}

export async function compareExportArchive(comparer: Comparer, model: Model) {
  const { body: link } = await comparer.sendRequest(api.createExportLink, { body: {} });
  const entries = await readArchive(await fetchBytes(link.url));
  const listPaths = (pattern: RegExp) => Object.keys(entries).filter((path) => pattern.test(path));
  const readJson = (path: string) => JSON.parse(String(entries[path]));
  const albums = listPaths(/^albums\/.*\/data\.json$/).map(readJson);
  const actual = {
    memories: readJson("memories/data.json").items,
    anniversaries: readJson("anniversaries/data.json").items,
    albums: albums.map((album) => album.metadata),
    albumItems: albums.flatMap((album) => album.items),
  };

  const expected = listExportedRecords(model, comparer.viewer);
  for (const kind of ["memories", "anniversaries", "albums", "albumItems"] as const) {
    comparer.compareValues(
      `exported ${kind}`,
      listSortedIds(actual[kind]),
      listSortedIds(expected[kind]),
      model[kind].length,
    );
  }
  const fileCount = listPaths(/^(memories|albums\/.*)\/files\//).length;
  comparer.compareValues("exported files", fileCount, expected.memories.length + expected.albumItems.length);
  const keepsakeText = listPaths(/\.html$/)
    .map((path) => entries[path])
    .join();
  const quotedMemories = model.memories.filter((memory) => keepsakeText.includes(memory.text));
  comparer.compareValues("memories in the keepsake", listSortedIds(quotedMemories), listSortedIds(expected.memories));
}
