import type { Environment } from "../settings/readers";

export type AccountSettings = Record<never, never>;

export function readAccountSettings(_environment: Environment): AccountSettings {
  return {};
}
