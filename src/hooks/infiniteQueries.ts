import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

/** A query's `select`. An inline function would run again at each render. */
export function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
