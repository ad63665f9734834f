import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "@/store/KeyValueStorage";
import type { Cleanup } from "@/utils/cleanup";

// The background check runs while the phone is locked, when the default accessibility level denies reads.
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

/** Reports writes to `key` from other browser tabs. On a phone only this process writes to the keychain. */
export function subscribeToExternalWrites(_key: string, _listener: () => void): Cleanup {
  return () => undefined;
}
