import { ApiError, isCalendarDate, isUuid, PAGE_SIZE, type Page } from "@moonthread/core";
import { sql, type SelectQueryBuilder } from "kysely";

const FIELD_SEPARATOR = "_";

const CURSOR_FIELD_VALIDATORS = {
  uuid: isUuid,
  integer: (value: string): boolean => /^\d{1,15}$/.test(value),
  date: (value: string): boolean => isCalendarDate(value) && value >= "0001",
  instant: (value: string): boolean => new Date(value).toJSON() === value && value >= "0001",
};

type CursorFieldType = keyof typeof CURSOR_FIELD_VALIDATORS;

/** Returns the sort key that `buildPage` encoded, each field checked so that it is safe as a query parameter. */
export function decodeCursor<const FieldTypes extends CursorFieldType[]>(
  cursor: string,
  fieldTypes: FieldTypes,
): { [Index in keyof FieldTypes]: string } {
  const fields = Buffer.from(cursor, "base64url").toString().split(FIELD_SEPARATOR);
  const isValid =
    fields.length === fieldTypes.length &&
    fieldTypes.every((fieldType, index) => CURSOR_FIELD_VALIDATORS[fieldType](fields[index] ?? ""));
  if (!isValid) throw new ApiError("invalid_input", "cursor must be the nextCursor of a previous page.");
  return fields as { [Index in keyof FieldTypes]: string };
}

interface PageOrder {
  /** Defaults to "desc", which is newest first. */
  direction?: "asc" | "desc";
  pageSize?: number;
}

/** Orders `query` by an instant and a UUID column, and limits it to the `buildPage` input that follows `cursor`. */
export function selectPage<Schema, Table extends keyof Schema, Output>(
  query: SelectQueryBuilder<Schema, Table, Output>,
  [instantColumn, idColumn]: [string, string],
  cursor: string | undefined,
  { direction = "desc", pageSize = PAGE_SIZE }: PageOrder = {},
): SelectQueryBuilder<Schema, Table, Output> {
  const [instantRef, idRef] = [sql.ref(instantColumn), sql.ref(idColumn)];
  const orderedQuery = query
    .orderBy(instantRef, direction)
    .orderBy(idRef, direction)
    .limit(pageSize + 1);
  if (!cursor) return orderedQuery;
  const [instant, id] = decodeCursor(cursor, ["instant", "uuid"]);
  return orderedQuery.where(sql`(${instantRef}, ${idRef})`, direction === "desc" ? "<" : ">", sql`(${instant}, ${id})`);
}

/** Builds a page from a query with `LIMIT pageSize + 1`; the extra row only shows that a next page exists. */
export function buildPage<Item>(
  rows: Item[],
  getSortKey: (row: Item) => (string | number | Date)[],
  pageSize: number = PAGE_SIZE,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
  const fields = getSortKey(lastItem).map((field) => (field instanceof Date ? field.toISOString() : field));
  return { items, nextCursor: Buffer.from(fields.join(FIELD_SEPARATOR)).toString("base64url") };
}
