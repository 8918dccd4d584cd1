import { gt, lt, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Like Drizzle's `inArray`, but with one bound parameter, so `values` may have any length. */
export function isAnyOf(
  column: SQLWrapper,
  values: readonly (string | number)[] | Placeholder,
): SQL {
  const json = sql.param(values, { mapToDriverValue: JSON.stringify });
  return sql`${column} in (select value from json_each(${json}))`;
}

/** 1 for the newest row of each feed, 2 for the one before it, and so on. */
export function rankWithinFeed(feedId: SQLWrapper, publishedAt: SQLWrapper): SQL<number> {
  return sql`row_number() over (partition by ${feedId} order by ${publishedAt} desc)`;
}

/** The last row of a page that is ordered by `publishedAt` and then by `id`. */
export interface PageCursor {
  publishedAt: Date;
  id: number;
}

/** Matches the rows of `table` that follow `cursor`, or all rows if there is none. */
export function isAfterCursor(
  table: Record<keyof PageCursor, SQLWrapper>,
  cursor: PageCursor | undefined,
  isOldestFirst = false,
): SQL | undefined {
  if (!cursor) return undefined;
  const rowKey = sql`(${table.publishedAt}, ${table.id})`;
  const cursorKey = sql`(${cursor.publishedAt.getTime()}, ${cursor.id})`;
  return isOldestFirst ? gt(rowKey, cursorKey) : lt(rowKey, cursorKey);
}
