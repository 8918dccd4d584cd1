import type { Database } from '../database/createDatabase';
import { type ArticleLink, listArticleLinks } from '../database/repositories/articleRepository';
import { getUrlKey } from '../utils/urlKeys';

/**
 * Maps the id of each article to that of the first one with its URL, if that is in another feed.
 * Articles of one feed are never copies, because some feeds link all their items to one page.
 */
export async function findOriginalArticleIds(
  database: Database,
  ids: number[],
): Promise<Map<number, number>> {
  const links = await listArticleLinks(database, ids);
  const originalByUrl = new Map<string, ArticleLink>();
  const originalIds = new Map<number, number>();
  for (const link of links) {
    const url = getUrlKey(link.url);
    const original = originalByUrl.get(url);
    if (!original) originalByUrl.set(url, link);
    else if (original.feedId !== link.feedId) originalIds.set(link.id, original.id);
  }
  return originalIds;
}
