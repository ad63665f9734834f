import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "@/store/KeyValueStorage";

/** Browsers have no keychain, so the token is in the origin's local storage. */
export const tokenStorage: KeyValueStorage = AsyncStorage;
