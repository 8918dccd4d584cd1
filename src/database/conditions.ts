import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Like Drizzle's `inArray`, but with one bound parameter, so `values` may have any length. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
