import type { Database } from '../../database/createDatabase';
import {
  listManualArticleLinks,
  moveManualArticle,
  type NewArticle,
} from '../../database/repositories/articleRepository';
import type { Article } from '../../types';
import { getUrlKey } from '../../utils/urlKeys';

/** Moves the manual article at the URL of `article` into the feed and returns it, if there is one. */
type LinkAdopter = (feedId: number, article: NewArticle) => Promise<Article | undefined>;

/**
 * For the links that the user saved before a feed listed them among `articles`. Adopting one,
 * instead of inserting its article, keeps its state and its queue item.
 */
export async function createLinkAdopter(
  database: Database,
  articles: Pick<NewArticle, 'url'>[],
): Promise<LinkAdopter> {
  const urls = articles.flatMap(({ url }) => url ?? []);
  const links = await listManualArticleLinks(database, urls);
  const idsByKey = new Map(links.map(({ id, url }) => [getUrlKey(url), id]));

  return async (feedId, article) => {
    if (idsByKey.size === 0 || !article.url) return undefined;
    const key = getUrlKey(article.url);
    const id = idsByKey.get(key);
    idsByKey.delete(key);
    return id === undefined ? undefined : moveManualArticle(database, id, feedId, article);
  };
}
