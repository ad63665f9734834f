import { parseInput } from "@moonthread/core";
import fc from "fast-check";
import { expect, test } from "vitest";

import { parseSendFrame, textFrameSchema } from "../../src/chat/frameParsers";

function captureOutcome(parse: () => unknown) {
  try {
    return parse();
  } catch (error) {
    return error;
  }
}

test("the fast path for text frames agrees with the schema", () => {
  const unusualValue = fc.oneof(
    fc.string({ unit: fc.constantFrom("a", " ", "\n", "\0", "\ud83d", "\u200b", "🌙"), maxLength: 3 }),
    fc.constantFrom(undefined, null, 1, true, [], {}, "a".repeat(129), "a".repeat(4001)),
    fc.uuid(),
  );
  const fieldName = fc.constantFrom("clientId", "text", "media", "coupleId", "replyToId", "unknownField");
  fc.assert(
    fc.property(fieldName, unusualValue, (name, value) => {
      const frame = { type: "message.send", kind: "text", clientId: "c1", text: "hello", [name]: value };
      expect(captureOutcome(() => parseSendFrame(frame))).toEqual(
        captureOutcome(() => parseInput(textFrameSchema, frame)),
      );
    }),
    { seed: 1, numRuns: 1500 },
  );
});
