import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "@/store/KeyValueStorage";
import type { Cleanup } from "@/utils/cleanup";

/** Browsers have no keychain, so the token is in the origin's local storage. */
export const tokenStorage: KeyValueStorage = AsyncStorage;

export function subscribeToExternalWrites(key: string, listener: () => void): Cleanup {
  function handleStorage(event: StorageEvent): void {
    // `event.key` is null when the whole storage was cleared.
    if (event.key === key || event.key === null) listener();
  }
  window.addEventListener("storage", handleStorage);
  return () => window.removeEventListener("storage", handleStorage);
}
