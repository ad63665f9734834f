import { sql, type RawBuilder } from "kysely";

/** The right side of `column = ANY(values)`. Unlike `in`, it takes one parameter and accepts an empty list. */
export function matchAny(values: readonly string[]): RawBuilder<string> {
  return sql`ANY(${values})`;
}
