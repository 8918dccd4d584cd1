import type { Database } from '../../database/createDatabase';
import { linkArticle } from '../../database/repositories/articleRepository';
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
): Promise<{ unmatchedItems: SyncedArticle[]; divergentArticles: DivergentArticle[] }> {
  let candidates = localArticles;
  const unmatchedItems: SyncedArticle[] = [];
  const divergentArticles: DivergentArticle[] = [];

  for (const item of items) {
    const article = candidates.find((candidate) => isSameArticle(candidate, item));
    candidates = candidates.filter((candidate) => candidate !== article);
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

/** Services send no guid and may rewrite a URL, a title or a date, so two of the three suffice. */
export function isSameArticle(article: Article, item: SyncedArticle): boolean {
  const hasSameUrl = article.url !== null && article.url === item.url;
  const hasSameTitle = article.title === item.title;
  const hasSameDate = article.publishedAt.getTime() === item.publishedAt.getTime();
  return hasSameUrl ? hasSameTitle || hasSameDate : hasSameTitle && hasSameDate;
}
