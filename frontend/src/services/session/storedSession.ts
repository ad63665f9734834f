import type { SignInResult, User } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { tokenStorage } from "./tokenStorage";

const TOKEN_KEY = "moonthread.token";
const USER_KEY = "moonthread.user";

export async function loadSession(): Promise<SignInResult | undefined> {
  const [token, userJson] = await Promise.all([tokenStorage.getItem(TOKEN_KEY), AsyncStorage.getItem(USER_KEY)]);
  if (token && userJson) return { token, user: JSON.parse(userJson) as User };
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so this token is an earlier installation's.
  if (token) await tokenStorage.removeItem(TOKEN_KEY);
  return undefined;
}

export function saveSessionUser(user: User): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function saveSession({ token, user }: SignInResult): Promise<void> {
  await saveSessionUser(user);
  await tokenStorage.setItem(TOKEN_KEY, token);
}

export async function deleteSession(): Promise<void> {
  await tokenStorage.removeItem(TOKEN_KEY);
  await AsyncStorage.removeItem(USER_KEY);
}
