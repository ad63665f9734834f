import { setTimeout as sleep } from "node:timers/promises";

import { MODE_INSTRUCTIONS } from "@moonthread/backend/assistant/instructions";
import { startMockProvider, type MockProvider, type ProviderCall } from "@moonthread/backend/test/support/mockProvider";
import { ASSISTANT_MODES, type AssistantMode } from "@moonthread/core";

const FIRST_WORD_DELAY_MS = 600;
const WORD_INTERVAL_MS = 40;

const DISCLAIMER =
  "*I'm a stand-in with one fixed reply for each mode. Set AI_BASE_URL and AI_MODEL for a real model.*";

const SAMPLE_REPLIES: Record<AssistantMode, string> = {
  advice: `1. **Pick a calm moment**, not the end of a long day.
2. **Say what you miss** before what went wrong.
3. **Ask for one small thing** that fits into this week.

> I've missed having time with you. Can we keep Thursday evening for us?`,
  tips: `Ask about one moment, not the whole day. Try one of these tonight:

> What almost made you text me today?
> What did you see that I would have loved?
> Which hour would you do again?`,
  comfort: "That sounds like a lot to carry on your own. Which part feels heaviest right now?",
  story: `A fox found a red thread caught on the tip of the moon, and followed it over seven hills.

At the far end sat another fox, who had been holding on all night, just in case.`,
  roleplay: "*looks up from a notebook* Oh, hello. I didn't think anyone else knew about this bench.",
};

async function streamSampleReply(call: ProviderCall): Promise<void> {
  const instructions = call.body.messages[0]?.content ?? "";
  const mode = ASSISTANT_MODES.find((candidate) => instructions.includes(MODE_INSTRUCTIONS[candidate])) ?? "advice";
  await sleep(FIRST_WORD_DELAY_MS);
  for (const word of `${DISCLAIMER}\n\n${SAMPLE_REPLIES[mode]}`.split(/(?= )/)) {
    call.sendText(word);
    await sleep(WORD_INTERVAL_MS);
  }
  call.finishReply();
}

export function startAssistantStandIn(port: number): Promise<MockProvider> {
  return startMockProvider(streamSampleReply, port);
}
