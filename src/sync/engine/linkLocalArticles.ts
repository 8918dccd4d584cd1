import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { pick } from 'es-toolkit/object';
import type { Database } from '../../database/createDatabase';
import { linkArticle } from '../../database/repositories/articleRepository';
import { type ItemIdentity, matchItems } from '../../feeds/storing/matchItems';
import type { Article } from '../../types';
import type { SyncedArticle } from './convertRemoteArticle';

/** An article that was read or saved before its feed was synced, unknown to the service. */
export interface DivergentArticle {
  article: Article;
  item: Pick<SyncedArticle, 'remoteId' | 'read' | 'saved'>;
}

const MAX_TIME_ZONE_OFFSET_HOURS = 14;

/**
 * Links one feed's `localArticles` to the `items` that they match. A divergent article is left
 * unlinked, because reconciliation would clear its state.
 */
export async function linkLocalArticles(
  database: Database,
  localArticles: Article[],
  items: SyncedArticle[],
  adoptLink?: (item: SyncedArticle) => Promise<Article | undefined>,
): Promise<{ unmatchedItems: SyncedArticle[]; divergentArticles: DivergentArticle[] }> {
  const matches = matchLocalArticles(localArticles, items);
  const unmatchedItems: SyncedArticle[] = [];
  const divergentArticles: DivergentArticle[] = [];

  for (const item of items) {
    const article = matches.get(item) ?? (await adoptLink?.(item));
    if (!article) {
      unmatchedItems.push(item);
    } else if ((article.read && !item.read) || (article.saved && !item.saved)) {
      divergentArticles.push({ article, item: pick(item, ['remoteId', 'read', 'saved']) });
    } else {
      await linkArticle(database, article, item);
    }
  }
  return { unmatchedItems, divergentArticles };
}

export function matchLocalArticles(
  localArticles: Article[],
  items: SyncedArticle[],
): Map<SyncedArticle, Article> {
  if (localArticles.length === 0) return new Map();
  const matches = matchItems(
    { values: items, getIdentity: getSyncIdentity },
    { values: localArticles, getIdentity: getSyncIdentity },
  );
  return new Map([...matches].filter(([item, article]) => !isOtherIssue(item, article)));
}

/**
 * `matchItems` ignores the dates at a unique link, because a service replaces a missing one. If
 * `article` has its publisher's date, an item of another time is another issue of a bulletin.
 */
function isOtherIssue(item: SyncedArticle, { title, publishedAt, fetchedAt }: Article): boolean {
  const isUndated = differenceInMinutes(fetchedAt, publishedAt) === 0;
  if (isUndated) return false;
  if (item.title !== title) return differenceInMinutes(item.publishedAt, publishedAt) !== 0;
  // A service may assume another time zone, or report the time of the last edit.
  return (
    differenceInHours(publishedAt, item.publishedAt) > MAX_TIME_ZONE_OFFSET_HOURS ||
    differenceInHours(item.publishedAt, fetchedAt) > MAX_TIME_ZONE_OFFSET_HOURS
  );
}

/** Omits the content, which a service rewrites. */
export function getSyncIdentity(article: Article | SyncedArticle): ItemIdentity {
  const { guid, url = null, title, publishedAt } = article;
  return { guid, url, title, publishedAt, html: null };
}
