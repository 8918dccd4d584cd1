import type { Database } from '../../database/createDatabase';
import { insertArticles } from '../../database/repositories/articleRepository';
import {
  type ArticleIdentity,
  listKnownArticles,
  releasePrunedArticles,
} from '../../database/repositories/feedItemRepository';
import type { Feed } from '../../types';
import { buildArticle } from './buildArticle';
import type { IdentifiedItem } from './identifyItems';

/** Starts the guid of an article from a sync service, which reports no guid of the publisher's. */
export const SYNC_GUID_PREFIX = 'sync:';

/** Inserts the `items` that `feed` has never had, by guid or by URL and title. */
export async function storeArticles(
  database: Database,
  { id, prunedThrough }: Feed,
  items: IdentifiedItem[],
): Promise<void> {
  if (items.length === 0) return;
  const isKnown = createIdentityMatcher(await listKnownArticles(database, id, items));
  const newArticles = items
    .filter((item) => !isKnown(item))
    .map((item) => ({
      ...buildArticle(item),
      // The publisher may have listed a pruned article again after its record was released.
      read: prunedThrough !== null && item.publishedAt <= prunedThrough,
    }));
  await insertArticles(database, id, newArticles);
  await releasePrunedArticles(database, id, items);
}

function createIdentityMatcher(articles: ArticleIdentity[]): (item: ArticleIdentity) => boolean {
  const guids = new Set(articles.map(({ guid }) => guid));
  const urlsWithTitles = new Set(articles.map(({ url, title }) => `${url} ${title}`));
  // A sync service may also have rewritten the title, so its articles match by URL alone.
  const syncedUrls = new Set(
    articles.filter(({ guid }) => guid.startsWith(SYNC_GUID_PREFIX)).map(({ url }) => url),
  );
  return ({ guid, url, title }) =>
    guids.has(guid) ||
    (url !== null && (urlsWithTitles.has(`${url} ${title}`) || syncedUrls.has(url)));
}
