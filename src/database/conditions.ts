import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Like Drizzle's `inArray`, but with one bound parameter, so `values` may have any length. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** 1 for the newest row of each feed, 2 for the one before it, and so on. */
export function rankWithinFeed(feedId: SQLWrapper, publishedAt: SQLWrapper): SQL<number> {
  return sql`row_number() over (partition by ${feedId} order by ${publishedAt} desc)`;
}
