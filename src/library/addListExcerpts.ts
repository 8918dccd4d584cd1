import type { Database } from '../database/createDatabase';
import {
  type ArticleListItem,
  listArticleOpenings,
} from '../database/repositories/articleRepository';
import { buildListExcerpt } from './buildListExcerpt';

export type ExcerptedArticle = ArticleListItem & { excerpt: string | null };

/** Excerpts are derived when a page loads, so they follow corrections and translations. */
export async function addListExcerpts(
  database: Database,
  articles: ArticleListItem[],
): Promise<ExcerptedArticle[]> {
  const openings = await listArticleOpenings(
    database,
    articles.map(({ id }) => id),
  );
  const openingsById = new Map(openings.map((opening) => [opening.articleId, opening]));
  return articles.map((article) => {
    const opening = openingsById.get(article.id);
    return { ...article, excerpt: opening ? buildListExcerpt(article.title, opening) : null };
  });
}
