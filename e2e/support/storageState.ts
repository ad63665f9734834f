import type { User } from "@moonthread/core";

/** The browser storage of a device on which `user` is signed in. */
export function createStorageState(origin: string, token: string, user: User) {
  const localStorage = [
    { name: "moonthread.token", value: token },
    { name: "moonthread.user", value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
