import type { Database } from '../database/createDatabase';
import { type ArticleFilter, listArticles } from '../database/repositories/articleRepository';
import type { QueueRef } from '../types';

const MAX_ARTICLE_COUNT = 50;

/** Lists what "Play all" queues: the first articles that match `filter` and have text to speak. */
export async function listPlayableArticles(
  database: Database,
  filter: ArticleFilter,
): Promise<QueueRef[]> {
  const articles = await listArticles(
    database,
    { ...filter, excludesVideos: true },
    { limit: MAX_ARTICLE_COUNT },
  );
  return articles.map(({ id }) => ({ refType: 'article', refId: id }));
}
