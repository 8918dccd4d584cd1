import type { PageCursor } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { ArticleFilter } from './filters';
import { type ArticleListItem, countArticles, listArticles } from './lists';

/** The arguments of `listArticles` for a list on screen, in a form that can be a route parameter. */
export interface ArticleListDefinition {
  filter: ArticleFilter;
  readSinceMs?: number;
}

export interface AdjacentArticles {
  previous?: ArticleListItem;
  next?: ArticleListItem;
  /** Set only for the `unread` view. */
  unreadCount?: number;
}

/** Finds the articles on either side of `cursor`, which need not be in the list any more. */
export async function getAdjacentArticles(
  database: Database,
  { filter, readSinceMs }: ArticleListDefinition,
  cursor: PageCursor,
): Promise<AdjacentArticles> {
  const page = { limit: 1, cursor, readSince: readSinceMs ? new Date(readSinceMs) : undefined };
  const [previous] = await listArticles(
    database,
    { ...filter, isOldestFirst: !filter.isOldestFirst },
    page,
  );
  const [next] = await listArticles(database, filter, page);
  const unreadCount = filter.view === 'unread' ? await countArticles(database, filter) : undefined;
  return { previous, next, unreadCount };
}
