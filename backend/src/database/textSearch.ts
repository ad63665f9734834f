import { sql, type RawBuilder, type SqlBool } from "kysely";

/** A case-insensitive substring match that treats `%`, `_` and `\` in `searchText` as plain characters. */
export function containsText(column: string, searchText: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} ILIKE ${`%${searchText.replace(/[%_\\]/g, "\\$&")}%`}`;
}
