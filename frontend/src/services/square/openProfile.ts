import { router } from "expo-router";

export function openProfile(userId: string): void {
  router.push(`/users/${userId}`);
}
