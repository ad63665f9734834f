import fc from "fast-check";
import { expect, test } from "vitest";

import { serializePlainMessage } from "../../src/chat/messageJson";

const userText = fc.oneof(fc.string({ unit: "binary", maxLength: 200 }), fc.string({ unit: "binary-ascii" }));
const instant = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
const plainMessage = fc.record({
  id: fc.uuid(),
  chatId: fc.uuid(),
  coupleId: fc.uuid(),
  senderId: fc.uuid(),
  clientId: userText,
  seq: fc.maxSafeNat(),
  rev: fc.maxSafeNat(),
  kind: fc.constant("text"),
  text: fc.option(userText),
  media: fc.constant(null),
  status: fc.constantFrom("sent", "delivered", "read"),
  replyTo: fc.constant(null),
  reactions: fc.array(fc.record({ userId: fc.uuid(), emoji: userText }), { maxLength: 2 }),
  editableUntil: fc.option(instant),
  editedAt: fc.option(instant),
  unsentAt: fc.option(instant),
  playedAt: fc.option(instant),
  createdAt: instant,
});

test("a serialized plain message parses back to the same message", () => {
  const property = fc.property(plainMessage, (message) => {
    expect(JSON.parse(serializePlainMessage(message))).toEqual(message);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
