import { object, setLocale, string, ValidationError } from "yup";
import type { AnyObject, InferType, ObjectSchema, ObjectShape, Schema, StringSchema, TypeFromShape } from "yup";

import { isCalendarDate, isTimeZone } from "./dates";
import { ApiError } from "./errors";
import { MAX_CHARACTERS } from "./limits";
import { countCharacters, normalizeEmail, trimText } from "./text";

// yup's default message serializes the rejected value, which may be huge or deeply nested.
setLocale({ mixed: { notType: ({ path, type }) => `${path} must be of type ${type}.` } });

/** The longest standard emoji has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding. */
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/u;

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMAIL_PATTERN = /^[^\s\p{C}@<>(),;:"\\[\]]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export function isUuid(value: string): boolean {
  return UUID_PATTERN.test(value);
}

/** Adapts a string predicate to a yup test, leaving absent values to `defined`, `optional` and `nullable`. */
export function testIfPresent(predicate: (value: string) => boolean): (value: string | null | undefined) => boolean {
  return (value) => typeof value !== "string" || predicate(value);
}

/** A machine-generated string of at most `maxLength` code units. Every string schema starts from this one. */
export function createStringSchema(maxLength: number, tooLongMessage?: string): StringSchema<string> {
  return string()
    .defined()
    .max(maxLength, tooLongMessage)
    .test(
      "storable",
      "That text has a character that can't be saved.",
      testIfPresent((value) => !UNSTORABLE_PATTERN.test(value)),
    );
}

interface TextOptions {
  /** The subject of the error message, such as "A nickname". */
  subject: string;
  maxCharacters: number;
  allowEmpty?: boolean;
}

/** Text that a user typed: trimmed, and measured in grapheme clusters. */
export function createTextSchema({ subject, maxCharacters, allowEmpty = false }: TextOptions): StringSchema<string> {
  const tooLongMessage = `${subject} can have up to ${maxCharacters.toLocaleString("en-US")} characters.`;
  return createStringSchema(maxCharacters * MAX_CODE_UNITS_PER_CHARACTER, tooLongMessage)
    .transform((value: unknown) => (typeof value === "string" ? trimText(value) : value))
    .test(
      "not-blank",
      `${subject} can't be empty.`,
      testIfPresent((value) => allowEmpty || trimText(value) !== ""),
    )
    .test(
      "max-characters",
      tooLongMessage,
      testIfPresent((value) => value.length <= maxCharacters || countCharacters(value.trim()) <= maxCharacters),
    );
}

type ObjectOf<Shape extends ObjectShape> = ObjectSchema<TypeFromShape<Shape, AnyObject>>;

/** An object that rejects unknown fields. */
export function createObjectSchema<Shape extends ObjectShape>(shape: Shape): ObjectOf<Shape> {
  const schema = object(shape).default(undefined).defined().noUnknown("The request has an unknown field.");
  return schema as unknown as ObjectOf<Shape>;
}

export const idSchema = string().defined().matches(UUID_PATTERN, "${path} must be a UUID.");

/** Names an upload. A whole MediaRef is accepted, and only its key is used. */
export const attachmentSchema = object({ objectKey: idSchema }).default(undefined).defined();

/** The idempotency key of a create request. */
export const clientIdSchema = createStringSchema(128).min(1);

export const calendarDateSchema = createStringSchema(10).test(
  "calendar-date",
  "Choose a date that exists, in 1901 or later.",
  testIfPresent((value) => isCalendarDate(value) && value >= "1901-01-01"),
);

export const timeZoneSchema = createStringSchema(64).test(
  "time-zone",
  "That time zone isn't known.",
  testIfPresent(isTimeZone),
);

export const emailSchema = createStringSchema(254, "That e-mail address is too long.")
  .transform((value: unknown) => (typeof value === "string" ? normalizeEmail(value) : value))
  .test(
    "email",
    "Enter an e-mail address like you@example.com.",
    testIfPresent((value) => EMAIL_PATTERN.test(value.trim())),
  );

/** An optional filter of a list. */
export const searchTextSchema = createTextSchema({
  subject: "A search",
  maxCharacters: MAX_CHARACTERS.searchQuery,
  allowEmpty: true,
}).optional();

/** Query fields of every paginated list. */
export const pageQueryShape = { cursor: createStringSchema(512).optional() };
export const pageQuerySchema = createObjectSchema(pageQueryShape);

function convertValidationError<Result>(validate: () => Result): Result {
  try {
    return validate();
  } catch (error) {
    throw error instanceof ValidationError ? new ApiError("invalid_input", error.message) : error;
  }
}

/** Validates JSON input without type coercion, then applies the schema's transforms and defaults. */
export function parseInput<InputSchema extends Schema>(schema: InputSchema, input: unknown): InferType<InputSchema> {
  convertValidationError(() => schema.validateSync(input, { strict: true }));
  return schema.cast(input);
}

/** True for a field that may be absent, and for which null has no meaning of its own. */
function isNullSameAsAbsent(schema: Schema, fieldName: string): boolean {
  const { fields } = schema as ObjectSchema<AnyObject>;
  if (!Object.hasOwn(fields, fieldName)) return false;
  const { optional, nullable } = (fields[fieldName] as Schema).describe();
  return optional && !nullable;
}

/** Like `parseInput`, for an object schema. It accepts null for an optional field, as many JSON encoders write it. */
export function parseBody<BodySchema extends Schema>(schema: BodySchema, body: unknown = {}): InferType<BodySchema> {
  if (typeof body !== "object" || Array.isArray(body)) return parseInput(schema, body);
  const entries = Object.entries(body ?? {}).filter(
    ([name, value]) => value !== null || !isNullSameAsAbsent(schema, name),
  );
  return parseInput(schema, Object.fromEntries(entries));
}

/** Validates a query string. Its values are all strings, so they are coerced; unknown parameters are dropped. */
export function parseQuery<QuerySchema extends Schema>(schema: QuerySchema, query: unknown): InferType<QuerySchema> {
  return convertValidationError(() => schema.validateSync(query));
}

/** Returns the message that the server would answer for `value`, or undefined when it is valid. For form fields. */
export function getValidationMessage(schema: Schema, value: unknown): string | undefined {
  try {
    parseInput(schema, value);
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) return error.message;
    throw error;
  }
}
