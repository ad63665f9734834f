import type { AssistantSettings } from "./settings";

export type AssistantProvider = Record<never, never>;

export function createAssistantProvider(_settings: AssistantSettings): AssistantProvider | undefined {
  return undefined;
}
