import { getDateInZone, type AlbumVisibility, type CalendarDate } from "@moonthread/core";
import { sql, type SqlBool } from "kysely";

import type { Collection } from "../Collection";
import type { ExportScope } from "../ExportScope";
import { buildDirectoryName } from "../fileNames";
import { renderFile, renderGroups } from "../keepsake/fragments";
import { buildHtml } from "../keepsake/html";
import { selectExportedAlbumItems, selectExportedAlbums } from "../queries";

interface ExportedAlbum {
  id: string;
  name: string;
  visibility: AlbumVisibility;
  createdAt: Date;
}

interface ExportedAlbumItem {
  id: string;
  uploader: string;
  takenAt: Date;
  createdAt: Date;
}

function createAlbumCollection(scope: ExportScope, album: ExportedAlbum, index: number): Collection<ExportedAlbumItem> {
  const getDate = (item: ExportedAlbumItem): CalendarDate => getDateInZone(item.takenAt, scope.timeZone);
  return {
    section: "albums",
    directory: `albums/${buildDirectoryName(index, album.name)}`,
    title: album.name,
    metadata: album,
    fileOwnerType: "album_item",
    pageSize: 300,
    loadItems(previous, limit) {
      const query = selectExportedAlbumItems(scope)
        .innerJoin("users", "users.id", "album_items.uploader_id")
        .select([
          "album_items.id",
          "nickname as uploader",
          "taken_at as takenAt",
          "album_items.created_at as createdAt",
        ])
        .where("album_id", "=", album.id)
        .orderBy("taken_at")
        .orderBy("album_items.id")
        .limit(limit);
      if (!previous) return query.execute();
      return query.where(sql<SqlBool>`(taken_at, album_items.id) > (${previous.takenAt}, ${previous.id})`).execute();
    },
    getDate,
    renderItems: (items) =>
      renderGroups(items, "month", getDate, (group) => {
        const files = group.flatMap((item) => item.files);
        return buildHtml`<div class="grid">${files.map(renderFile)}</div>`;
      }),
  };
}

export async function listAlbumCollections(scope: ExportScope): Promise<Collection[]> {
  const albums = await selectExportedAlbums(scope)
    .select(["id", "name", "visibility", "created_at as createdAt"])
    .orderBy("created_at")
    .execute();
  return albums.map((album, index) => createAlbumCollection(scope, album, index));
}
