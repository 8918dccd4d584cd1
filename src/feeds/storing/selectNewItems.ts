import type { ArticleIdentity } from '../../database/repositories/articleRepository';
import { findSharedUrls, type IdentifiedItem } from './identifyItems';

/** Starts the guid of an article from a sync service, which reports no guid of the publisher's. */
export const SYNC_GUID_PREFIX = 'sync:';

/** Returns the `items` that match none of `knownArticles`, by guid or by URL and title. */
export function selectNewItems(
  items: IdentifiedItem[],
  knownArticles: ArticleIdentity[],
): IdentifiedItem[] {
  const knownGuids = new Set(knownArticles.map(({ guid }) => guid));
  const knownKeys = new Set(knownArticles.map(getUrlAndTitleKey));
  const syncedUrls = new Set(
    knownArticles.filter(({ guid }) => guid.startsWith(SYNC_GUID_PREFIX)).map(({ url }) => url),
  );
  const sharedUrls = findSharedUrls(items);
  const knownItemsByKey = new Map(
    items.filter(({ guid }) => knownGuids.has(guid)).map((item) => [getUrlAndTitleKey(item), item]),
  );

  return items.filter((item) => {
    if (knownGuids.has(item.guid)) return false;
    if (item.url === null) return true;
    // A sync service may have rewritten the title, so its articles match by URL alone.
    if (syncedUrls.has(item.url) && !sharedUrls.has(item.url)) return false;

    const key = getUrlAndTitleKey(item);
    const knownItem = knownItemsByKey.get(key);
    if (!knownItem) return !knownKeys.has(key);
    // The guids are unchanged, so the feed repeats a URL and title, as a daily forecast does.
    return knownItem.publishedAt.getTime() !== item.publishedAt.getTime();
  });
}

function getUrlAndTitleKey({ url, title }: ArticleIdentity): string {
  return `${url} ${title}`;
}
