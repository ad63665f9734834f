import type { CalendarDate, ExportSection, MediaKind } from "@moonthread/core";

import type { MediaOwnerType } from "../database/tables/media";
import type { Html } from "./keepsake/html";

/** Paths are relative to the collection's directory. */
export interface ExportedFile {
  kind: MediaKind;
  /** Null when the file is damaged, was removed during the export, or has no copy for this user yet. */
  path: string | null;
  previewPath: string | null;
  width: number | null;
  height: number | null;
  durationSec: number | null;
}

export type WithFiles<Item> = Item & { files: ExportedFile[] };

/** An ordered list of records that becomes one directory of the archive: the memories, one chat, one album. */
export interface Collection<Item extends { id: string } = { id: string }> {
  section: ExportSection;
  directory: string;
  title: string;
  /** Written to `data.json` beside the items. */
  metadata?: object;
  fileOwnerType?: MediaOwnerType;
  /** Items for which this is false are left out of the file query. Defaults to true. */
  canHaveFiles?(item: Item): boolean;
  /** Items on one keepsake page, which is also all that is held in memory. */
  pageSize: number;
  /** Returns the query's own result array, not a copy, so that `readPages` can release the rows. */
  loadItems(previousItem: Item | undefined, limit: number): Promise<Item[]>;
  getDate(item: Item): CalendarDate;
  renderItems(items: WithFiles<Item>[]): Html;
}

/** What the keepsake's cover says about a collection. */
export interface CollectionSummary extends Pick<Collection, "section" | "directory" | "title"> {
  itemCount: number;
  missingFileCount: number;
  coverPath: string | undefined;
}
