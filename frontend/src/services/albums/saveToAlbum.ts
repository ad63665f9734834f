import { api, hasErrorCode, type MediaRef } from "@moonthread/core/base";
import { router } from "expo-router";

import type { Account } from "@/services/account/Account";
import { showErrorToast, showToast } from "@/services/toasts";
import { createClientId } from "@/utils/clientId";

import { chooseAlbum } from "./chooseAlbum";

/** Asks for an album and adds a server-side copy of `media` to it. It reports its own errors. */
export async function saveToAlbum(account: Account, media: MediaRef): Promise<void> {
  const { client } = account;
  try {
    const album = await chooseAlbum(account, "Save to album");
    if (!album) return;
    showToast("Saving…");
    const clientId = createClientId();
    const { objectKey } = await client.call(api.copyMedia, {
      params: { objectKey: media.objectKey },
      body: { clientId },
    });
    const item = await client.call(api.addAlbumItem, {
      params: { id: album.id },
      body: { clientId, objectKey, seenVisibility: album.visibility },
    });
    showToast(`${item.isDuplicate ? "Already in" : "Saved to"} “${album.name}”`, { tone: "success" });
  } catch (error) {
    if (!hasErrorCode(error, "storage_full")) return showErrorToast(error);
    const action = { label: "Free up space", onPress: (): void => router.push("/me/storage") };
    showToast(error.message, { tone: "error", action });
  }
}
