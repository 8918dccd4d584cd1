import type { Database } from '../../database/createDatabase';
import { linkArticle } from '../../database/repositories/articleRepository';
import { type ItemIdentity, matchItems } from '../../feeds/storing/matchItems';
import type { Article } from '../../types';
import type { SyncedArticle } from './convertRemoteArticle';

/** An article that was read or saved before its feed was synced, unknown to the service. */
export interface DivergentArticle {
  article: Article;
  remoteId: string;
}

/**
 * Links one feed's `localArticles` to the `items` that they match. A divergent article is left
 * unlinked, because reconciliation would clear its state.
 */
export async function linkLocalArticles(
  database: Database,
  localArticles: Article[],
  items: SyncedArticle[],
  adoptLink: (item: SyncedArticle) => Promise<Article | undefined>,
): Promise<{ unmatchedItems: SyncedArticle[]; divergentArticles: DivergentArticle[] }> {
  const matches = matchLocalArticles(localArticles, items);
  const unmatchedItems: SyncedArticle[] = [];
  const divergentArticles: DivergentArticle[] = [];

  for (const item of items) {
    const article = matches.get(item) ?? (await adoptLink(item));
    if (!article) {
      unmatchedItems.push(item);
    } else if ((article.read && !item.read) || (article.saved && !item.saved)) {
      divergentArticles.push({ article, remoteId: item.remoteId });
    } else {
      await linkArticle(database, article, item.remoteId);
    }
  }
  return { unmatchedItems, divergentArticles };
}

export function matchLocalArticles(
  localArticles: Article[],
  items: SyncedArticle[],
): Map<SyncedArticle, Article> {
  return matchItems(
    { values: items, getIdentity: getSyncIdentity },
    { values: localArticles, getIdentity: getSyncIdentity },
  );
}

/** Omits the content, which a service rewrites. */
export function getSyncIdentity(article: Article | SyncedArticle): ItemIdentity {
  const { guid, url = null, title, publishedAt } = article;
  return { guid, url, title, publishedAt, html: null };
}
