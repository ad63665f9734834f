import type { Environment } from "../settings/readers";

export type MediaSettings = Record<never, never>;

export function readMediaSettings(_environment: Environment): MediaSettings {
  return {};
}
