import { randomUUID } from "node:crypto";

/** JSON texts that replace one field at a time. They are text because `JSON.stringify` cannot nest this deep. */
export const UNEXPECTED_JSON_VALUES = [
  "null",
  "true",
  "-1",
  "1.5",
  "2147483648",
  "1e999",
  '""',
  '"%\\\\\'; --"',
  '"a\\u0000b"',
  '"\\ud83d"',
  '"9999-12-31"',
  '"0000-00-00T00:00:00.000Z"',
  `"${randomUUID()}"`,
  `"${"x".repeat(100_000)}"`,
  "{}",
  '{"toString":1,"length":1e9}',
  "[null]",
  `[${Array(20_000).fill("{}")}]`,
  "[".repeat(20_000) + "]".repeat(20_000),
];

export const UNEXPECTED_QUERY_VALUES = [
  "",
  "%00",
  "%ff",
  "%25%5C",
  "-1",
  "1e30",
  "9999-12-31",
  "0000-01-01",
  randomUUID(),
  "x".repeat(5000),
];

/** Returns a value that `schema` accepts, so that one bad field at a time reaches the code behind the validation. */
export function createValidValue(schema) {
  if (schema.type === "object") {
    const requiredFields = Object.entries(schema.fields).filter(([, field]) => !field.describe().optional);
    return Object.fromEntries(requiredFields.map(([name, field]) => [name, createValidValue(field)]));
  }
  const candidates = [
    ...schema.describe().oneOf,
    randomUUID(),
    "123456",
    "a@example.com",
    "2024-05-20",
    "UTC",
    1,
    2024,
    true,
    [],
  ];
  if (schema.type === "array") candidates.push([createValidValue(schema.innerType)]);
  return candidates.find((candidate) => schema.isValidSync(candidate, { strict: true }));
}

/** Serializes `validInput` with the field `name` set to the JSON text `value`. */
export function replaceField(validInput, name, value) {
  return JSON.stringify({ ...validInput, [name]: "PLACEHOLDER" }).replace('"PLACEHOLDER"', () => value);
}
