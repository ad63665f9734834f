import type { CalendarDate } from "@moonthread/core";

import { checkSessionIsLive } from "../auth/liveSession";
import type { Collection, CollectionSummary } from "./Collection";
import type { ExportScope } from "./ExportScope";
import { FileWriter } from "./FileWriter";
import {
  CONTENTS_FILE_NAME,
  getPageFileName,
  renderCollectionPage,
  renderContentsPage,
} from "./keepsake/collectionPages";
import type { ZipWriter } from "./ZipWriter";

/** Keeps a typical chunk out of V8's large-object space, where surviving one minor GC promotes it. */
const JSON_CHUNK_ITEMS = 200;

/** One short query a page, so no database connection is held while the client downloads. */
async function* readPages(
  scope: ExportScope,
  collection: Collection,
): AsyncGenerator<{ items: { id: string }[]; hasNextPage: boolean }> {
  let items: { id: string }[] = [];
  for (let hasNextPage = true; hasNextPage;) {
    await checkSessionIsLive(scope.context, scope.session);
    const loadedItems = await collection.loadItems(items.at(-1), collection.pageSize + 1);
    // pg's query callback references the result array until a major GC. `splice` lets a minor GC free the rows.
    items = loadedItems.splice(0, collection.pageSize);
    hasNextPage = loadedItems.length > 0;
    if (items.length > 0) yield { items, hasNextPage };
  }
}

/** Reads the items a second time: ZIP entries cannot interleave, and the whole list may not fit in memory. */
async function* generateJson(
  scope: ExportScope,
  collection: Collection,
  fileWriter: FileWriter,
): AsyncGenerator<string> {
  yield `{"metadata": ${JSON.stringify({ title: collection.title, ...collection.metadata })}, "items": [`;
  let separator = "\n";
  for await (const { items } of readPages(scope, collection)) {
    for (let start = 0; start < items.length; start += JSON_CHUNK_ITEMS) {
      const chunk = items.slice(start, start + JSON_CHUNK_ITEMS);
      yield separator + chunk.map((item) => JSON.stringify(fileWriter.attachFiles(item))).join(",\n");
      separator = ",\n";
    }
  }
  yield "\n]}\n";
}

/** Writes a collection's files, keepsake pages and `data.json`. */
export async function writeCollection(
  scope: ExportScope,
  zip: ZipWriter,
  collection: Collection,
): Promise<CollectionSummary> {
  const { section, directory, title, fileOwnerType } = collection;
  const summary: CollectionSummary = {
    section,
    directory,
    title,
    itemCount: 0,
    missingFileCount: 0,
    coverPath: undefined,
  };
  const fileWriter = new FileWriter(scope, zip, directory);
  const pageStartDates: CalendarDate[] = [];

  for await (const page of readPages(scope, collection)) {
    const fileOwners = page.items.filter((item) => collection.canHaveFiles?.(item) ?? true);
    if (fileOwnerType) await fileWriter.writeFiles(fileOwnerType, fileOwners, collection.getDate);
    const items = page.items.map((item) => fileWriter.attachFiles(item));
    if (items[0]) pageStartDates.push(collection.getDate(items[0]));
    const pageNumber = pageStartDates.length;
    const content = collection.renderItems(items);
    await zip.addEntry(
      `${directory}/${getPageFileName(pageNumber)}`,
      renderCollectionPage(collection, { pageNumber, hasNextPage: page.hasNextPage }, content),
    );
    summary.itemCount += items.length;
    const files = items.flatMap((item) => item.files);
    summary.missingFileCount += files.filter((file) => file.path === null).length;
    summary.coverPath ??= files.flatMap((file) => file.previewPath ?? [])[0];
  }

  if (pageStartDates.length > 1) {
    await zip.addEntry(`${directory}/${CONTENTS_FILE_NAME}`, renderContentsPage(collection, pageStartDates));
  }
  await zip.addEntry(`${directory}/data.json`, generateJson(scope, collection, fileWriter));
  return summary;
}
