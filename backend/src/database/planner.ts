import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely";

/**
 * Equals `condition`, in a form that the planner assumes nearly every row passes. Correlated conditions otherwise make
 * it expect less than a page of rows, and it then sorts every match instead of reading an index in order.
 */
export function assumeUnselective(condition: Expression<SqlBool>): RawBuilder<SqlBool> {
  return sql<SqlBool>`CASE WHEN ${condition} THEN true END IS NOT NULL`;
}
