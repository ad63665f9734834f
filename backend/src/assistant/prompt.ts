import { ASSISTANT_CONTEXT_TURNS, type Anniversary, type AssistantRequest, type AssistantTurn } from "@moonthread/core";

import {
  ANNIVERSARY_INSTRUCTIONS,
  COMMON_INSTRUCTIONS,
  DATA_INSTRUCTIONS,
  MODE_INSTRUCTIONS,
  SAFETY_INSTRUCTIONS,
} from "./instructions";
import type { Prompt } from "./provider";

/** Some providers answer 400 unless the turns start with the user and alternate. */
function normalizeTurns(messages: AssistantTurn[]): AssistantTurn[] {
  const turns: AssistantTurn[] = [];
  for (const { role, text } of messages) {
    const previousTurn = turns.at(-1);
    if (previousTurn?.role === role) previousTurn.text += `\n\n${text}`;
    else if (previousTurn || role === "user") turns.push({ role, text });
  }
  return turns;
}

export function buildPrompt(
  { mode, roleName, messages }: AssistantRequest,
  anniversary: Anniversary | undefined,
): Prompt {
  const data = {
    roleName: roleName ?? undefined,
    anniversary: anniversary && {
      title: anniversary.title,
      firstYear: anniversary.year,
      nextDate: anniversary.nextOccurrence,
      daysLeft: anniversary.daysLeft,
    },
  };
  const sections = [
    COMMON_INSTRUCTIONS,
    MODE_INSTRUCTIONS[mode],
    anniversary && ANNIVERSARY_INSTRUCTIONS,
    SAFETY_INSTRUCTIONS,
    (roleName || anniversary) && `${DATA_INSTRUCTIONS}\n${JSON.stringify(data)}`,
  ];
  return {
    instructions: sections.filter(Boolean).join("\n\n"),
    turns: normalizeTurns(messages.slice(-ASSISTANT_CONTEXT_TURNS)),
  };
}
