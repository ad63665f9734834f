import { expect, test } from "vitest";

import { getValidationMessage, inviteCodeSchema, nicknameSchema, parseInput, signInCodeSchema } from "../src";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

test("a length limit counts a family emoji as one character", () => {
  expect(getValidationMessage(nicknameSchema, FAMILY_EMOJI.repeat(20))).toBeUndefined();
  expect(getValidationMessage(nicknameSchema, FAMILY_EMOJI.repeat(21))).toBe(
    "A nickname can have up to 20 characters.",
  );
});

test("text is trimmed before it is measured", () => {
  expect(parseInput(nicknameSchema, `\u3000${"a".repeat(20)}\n`)).toBe("a".repeat(20));
});

test.each(["", "   ", "\u200b", "\u3164\u3000"])("the blank text %j counts as empty", (text) => {
  expect(getValidationMessage(nicknameSchema, text)).toBe("A nickname can't be empty.");
});

test.each(["a\0b", "a\ud83d"])("the text %j, which PostgreSQL cannot store, is refused", (text) => {
  expect(getValidationMessage(nicknameSchema, text)).toBe("That text has a character that can't be saved.");
});

test("a number is not coerced to text", () => {
  expect(getValidationMessage(nicknameSchema, 42)).toContain("must be of type string");
});

test.each([
  ["An invite code has six letters and digits.", inviteCodeSchema],
  ["Enter the six digits from the e-mail.", signInCodeSchema],
])("a long text pasted as a code is refused with %j", (expectedMessage, schema) => {
  expect(getValidationMessage(schema, "a".repeat(100))).toBe(expectedMessage);
});
