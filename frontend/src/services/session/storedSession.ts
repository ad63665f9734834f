import type { SignInResult, User } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Cleanup } from "@/utils/cleanup";

import { subscribeToExternalWrites, tokenStorage } from "./tokenStorage";

const TOKEN_KEY = "moonthread.token";
const USER_KEY = "moonthread.user";

export async function loadSession(): Promise<SignInResult | undefined> {
  const [token, userJson] = await Promise.all([tokenStorage.getItem(TOKEN_KEY), AsyncStorage.getItem(USER_KEY)]);
  if (token && userJson) return { token, user: JSON.parse(userJson) as User };
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so this token is an earlier installation's.
  if (token) await tokenStorage.removeItem(TOKEN_KEY);
  return undefined;
}

export async function saveSession({ token, user }: SignInResult): Promise<void> {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  await tokenStorage.setItem(TOKEN_KEY, token);
}

/** Does nothing unless `token` is the stored one: a user record beside another's token would mix two accounts. */
export async function updateSessionUser({ token, user }: SignInResult): Promise<void> {
  if ((await tokenStorage.getItem(TOKEN_KEY)) === token) await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Keeps a newer session that another browser tab has stored in place of `token`. */
export async function deleteSession(token: string): Promise<void> {
  const storedToken = await tokenStorage.getItem(TOKEN_KEY).catch(() => null);
  if (storedToken !== null && storedToken !== token) return;
  await tokenStorage.removeItem(TOKEN_KEY);
  await AsyncStorage.removeItem(USER_KEY);
}

/** Calls `listener` when another browser tab signs in or out. */
export function subscribeToSessionChanges(listener: () => void): Cleanup {
  return subscribeToExternalWrites(TOKEN_KEY, listener);
}
