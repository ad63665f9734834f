import { getRandomValues } from "expo-crypto";

/** Uses `getRandomValues` because browsers withhold `randomUUID` outside https and localhost. */
export function createClientId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
