import type { Environment } from "../settings/readers";

export type AssistantSettings = Record<never, never>;

export function readAssistantSettings(_environment: Environment): AssistantSettings {
  return {};
}
