import { DEFAULT_HELP_NOTICE, SECOND_MS, type HelpNotice } from "@moonthread/core";

import { readOptional, readPositiveNumber, readRequired, readUrl, type Environment } from "../settings/readers";

interface ProviderSettings {
  baseUrl: string;
  model: string;
  apiKey: string | undefined;
  /** The longest wait for the first chunk, and between chunks. */
  idleTimeoutMs: number;
}

export interface AssistantSettings {
  /** Undefined without `AI_BASE_URL`: there is no default vendor. */
  provider: ProviderSettings | undefined;
  helpNotice: HelpNotice;
}

function readProviderSettings(environment: Environment): ProviderSettings | undefined {
  if (!readOptional(environment, "AI_BASE_URL")) return undefined;
  return {
    baseUrl: readUrl(environment, "AI_BASE_URL", ["http:", "https:"], "http://127.0.0.1:11434/v1"),
    model: readRequired(environment, "AI_MODEL", "the name of a model that AI_BASE_URL serves"),
    apiKey: readOptional(environment, "AI_API_KEY"),
    idleTimeoutMs: readPositiveNumber(environment, "AI_TIMEOUT_SEC", 60) * SECOND_MS,
  };
}

function readHelpline(environment: Environment): HelpNotice["helpline"] {
  const phone = readOptional(environment, "HELPLINE_PHONE") ?? null;
  const url = readOptional(environment, "HELPLINE_URL")
    ? readUrl(environment, "HELPLINE_URL", ["http:", "https:"], "https://988lifeline.org")
    : null;
  if (!phone && !url) return DEFAULT_HELP_NOTICE.helpline;
  return { name: readRequired(environment, "HELPLINE_NAME", "the name of the helpline"), phone, url };
}

export function readAssistantSettings(environment: Environment): AssistantSettings {
  return {
    provider: readProviderSettings(environment),
    helpNotice: { ...DEFAULT_HELP_NOTICE, helpline: readHelpline(environment) },
  };
}
