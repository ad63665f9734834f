import type { Message } from "@moonthread/core/base";

import { isLargeEmojiText, splitLinks } from "@/services/chat/messageText";
import { listThreadMessages } from "@/services/chat/threadMessages";
import { buildThreadRows } from "@/services/chat/threadRows";

import { CHAT, createMessage } from "../support/chatRecords";
import { PAIRED_USER } from "../support/records";

function createLocalInstant(day: number, hour: number, minute: number) {
  return new Date(2024, 4, day, hour, minute).toISOString();
}

function describeRows(messages: Message[], unreadAfterSeq?: number) {
  const options = { startsChat: true, endsChat: true, unreadAfterSeq };
  return buildThreadRows(listThreadMessages(CHAT, messages, [], []), options).map((row) =>
    row.type === "message" ? `${row.stored.seq}${row.joinsPrevious ? " joined" : ""}` : row.key,
  );
}

test("a new local day, a long pause and another sender each start a new group", () => {
  const rows = describeRows([
    createMessage(1, { createdAt: createLocalInstant(20, 23, 58) }),
    createMessage(2, { createdAt: createLocalInstant(20, 23, 59) }),
    createMessage(3, { createdAt: createLocalInstant(21, 0, 1) }),
    createMessage(4, { createdAt: createLocalInstant(21, 0, 30) }),
    createMessage(5, { createdAt: createLocalInstant(21, 0, 30), senderId: PAIRED_USER.id }),
  ]);
  expect(rows).toEqual(["2024-05-20", "1", "2 joined", "2024-05-21", "3", "4", "5"]);
});

test("the unread divider skips the user's own messages", () => {
  const messages = [createMessage(1), createMessage(2, { senderId: PAIRED_USER.id }), createMessage(3)];
  expect(describeRows(messages, 1).slice(1)).toEqual(["1", "2", "unread", "3"]);
});

test.each([
  ["❤️", true],
  ["👩‍❤️‍👨🇯🇵👍🏽", true],
  ["😂😂😂😂", false],
  ["520", false],
  ["ok 👍", false],
])("%s is drawn large: %s", (text, expected) => {
  expect(isLargeEmojiText(text)).toBe(expected);
});

test.each([
  ["(see https://example.com/a_(b)).", ["https://example.com/a_(b)"]],
  ["example.com/menu, or jun@example.com", ["http://example.com/menu", "mailto:jun@example.com"]],
  ["看这个https://example.com/a，好看吗", ["https://example.com/a"]],
  ["javascript:alert(1) moonthread://me/delete", []],
])("the links in %s are %j", (text, expectedUrls) => {
  const segments = splitLinks(text);
  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map((segment) => segment.text).join("")).toBe(text);
});
