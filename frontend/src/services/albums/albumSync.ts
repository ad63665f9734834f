import { api, hasErrorCode, SECOND_MS, type Album } from "@moonthread/core/base";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import type { Account } from "@/services/account/Account";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";

import { discardCachedAlbum, findCachedAlbum, refreshAlbum, removeCachedItems, updateCachedAlbum } from "./albumCache";
import { albumKeys } from "./albumKeys";
import { removeUploadResults } from "./uploadResults";

/** An upload of hundreds of files sends a frame for each. */
const MIN_REFRESH_INTERVAL_MS = SECOND_MS;

/** Discards the cached album if the user may no longer see it. After any other failure the next connection asks again. */
async function checkAlbumAccess(account: Account, albumId: string): Promise<void> {
  const { client, queryClient } = account;
  try {
    const album = await client.call(api.getAlbum, { params: { id: albumId } });
    if (album.role !== findCachedAlbum(queryClient, albumId)?.role) {
      queryClient.removeQueries({ queryKey: albumKeys.contents(albumId), type: "inactive" });
      updateCachedAlbum(queryClient, albumId, album);
    }
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) return;
    discardCachedAlbum(queryClient, albumId);
    removeUploadResults(account, (item) => item.albumId === albumId);
  }
}

/** Catches up on the `album.narrowed` frames that were sent while this device was away. */
async function checkOpenedAlbums(account: Account): Promise<void> {
  for (const [, album] of account.queryClient.getQueriesData<Album>({ queryKey: albumKeys.details })) {
    if (album) await checkAlbumAccess(account, album.id);
  }
}

export function startAlbumSync(account: Account): Cleanup {
  const { socket, queryClient } = account;
  const changedAlbumIds = new Set<string>();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshChangedAlbums(): void {
    refreshTimer = changedAlbumIds.size > 0 ? setTimeout(refreshChangedAlbums, MIN_REFRESH_INTERVAL_MS) : undefined;
    for (const albumId of changedAlbumIds) refreshAlbum(queryClient, albumId);
    changedAlbumIds.clear();
  }

  function handleChange(albumId: string): void {
    changedAlbumIds.add(albumId);
    if (refreshTimer === undefined) refreshChangedAlbums();
  }

  function handleNarrowing(albumId: string): void {
    queryClient.removeQueries({ queryKey: albumKeys.contents(albumId), type: "inactive" });
    // The cover may be one of the items that are now hidden.
    updateCachedAlbum(queryClient, albumId, { cover: null, coverKey: null });
    refreshAlbum(queryClient, albumId);
    refreshQueries(queryClient, queryKeys.notifications);
    void checkAlbumAccess(account, albumId);
  }

  return combineCleanups(
    () => clearTimeout(refreshTimer),
    socket.onFrame("ready", () => void checkOpenedAlbums(account)),
    socket.onFrame("blocks.changed", () => void checkOpenedAlbums(account)),
    socket.onFrame("album.changed", ({ albumId }) => handleChange(albumId)),
    socket.onFrame("albumItems.binned", ({ albumId, itemIds }) => {
      removeCachedItems(queryClient, albumKeys.items(albumId), itemIds);
      handleChange(albumId);
    }),
    socket.onFrame("album.narrowed", ({ albumId }) => handleNarrowing(albumId)),
    socket.onFrame("publicAlbum.narrowed", ({ albumId }) => {
      if (findCachedAlbum(queryClient, albumId)?.role === null) handleNarrowing(albumId);
    }),
  );
}
