import type { Database } from '../../database/createDatabase';
import {
  listManualArticleLinks,
  moveManualArticle,
  type NewArticle,
} from '../../database/repositories/articleRepository';
import type { Article } from '../../types';
import { getUrlKey } from '../../utils/urlKeys';

/**
 * Moves into the feed each link that the user saved before the feed listed it among `newArticles`,
 * so that it keeps its state and its queue item. Returns the moved articles.
 */
export async function adoptManualArticles<Item extends NewArticle>(
  database: Database,
  feedId: number,
  newArticles: Item[],
): Promise<Map<Item, Article>> {
  const adoptedArticles = new Map<Item, Article>();
  if (newArticles.length === 0) return adoptedArticles;
  const urls = newArticles.flatMap(({ url }) => url ?? []);
  for (const link of await listManualArticleLinks(database, urls)) {
    const key = getUrlKey(link.url);
    const item = newArticles.find(({ url }) => url && getUrlKey(url) === key);
    const article = item && (await moveManualArticle(database, link.id, feedId, item));
    if (article) adoptedArticles.set(item, article);
  }
  return adoptedArticles;
}
