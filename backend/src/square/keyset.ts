import { PAGE_SIZE } from "@moonthread/core";
import { sql, type SelectQueryBuilder } from "kysely";

import { decodeCursor } from "../database/pagination";

/** Orders `query` by an instant and a UUID column, descending, and limits it to the `buildPage` input after `cursor`. */
export function pageNewestFirst<Schema, Table extends keyof Schema, Output>(
  query: SelectQueryBuilder<Schema, Table, Output>,
  [instantColumn, idColumn]: [string, string],
  cursor: string | undefined,
): SelectQueryBuilder<Schema, Table, Output> {
  const [instantRef, idRef] = [sql.ref(instantColumn), sql.ref(idColumn)];
  const orderedQuery = query
    .orderBy(instantRef, "desc")
    .orderBy(idRef, "desc")
    .limit(PAGE_SIZE + 1);
  if (!cursor) return orderedQuery;
  const [instant, id] = decodeCursor(cursor, ["instant", "uuid"]);
  return orderedQuery.where(sql<boolean>`(${instantRef}, ${idRef}) < (${instant}, ${id})`);
}
