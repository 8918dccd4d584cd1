import {
  ARTICLE_LIST_TABLES,
  type ArticleFilter,
  type ArticleListItem,
  listArticles,
} from '../../database/repositories/articleRepository';
import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';

export type ArticleListQuery = PagedQuery<ArticleListItem>;

const PAGE_SIZE = 50;

/** Pages through the articles. One that was read at or after `readSince` stays in the list. */
export function useArticleList(filter: ArticleFilter, readSince: Date): ArticleListQuery {
  return usePagedQuery<ArticleListItem>({
    key: ['articleList', filter, readSince],
    tables: ARTICLE_LIST_TABLES,
    pageSize: PAGE_SIZE,
    query: (database, cursor) =>
      listArticles(database, filter, { limit: PAGE_SIZE, cursor, readSince }),
  });
}
