import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { removeDeletedCriteria } from '../articles/removeDeletedCriteria';
import {
  type AdjacentArticles,
  type ArticleDetail,
  type ArticleFilter,
  type ArticleListDefinition,
  type ArticleSearchResult,
  countArticles,
  findArticleIdByUrl,
  getAdjacentArticles,
  getArticle,
  getReadingPosition,
  hasAnyArticle,
  listArticles,
  type ReadingPosition,
  searchArticles,
} from '../database/repositories/articleRepository';
import {
  articleContents,
  articles,
  articleTags,
  feeds,
  folders,
  queueItems,
  readingPositions,
  tags,
} from '../database/schema';
import { addListExcerpts, type ExcerptedArticle } from '../library/addListExcerpts';
import { useAllServices } from './servicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type ArticleListQuery = PagedQuery<ExcerptedArticle>;

const ARTICLE_LIST_TABLES = [articles, articleContents, articleTags, feeds, queueItems];
const PAGE_SIZE = 50;

/** Pages through the articles. One that was read at or after `readSince` stays in the list. */
export function useArticleListQuery(filter: ArticleFilter, readSince: Date): ArticleListQuery {
  return usePagedQuery<ExcerptedArticle>({
    key: ['articleList', filter, readSince],
    tables: ARTICLE_LIST_TABLES,
    pageSize: PAGE_SIZE,
    query: async (database, cursor) => {
      const page = await listArticles(database, filter, { limit: PAGE_SIZE, cursor, readSince });
      return addListExcerpts(database, page);
    },
  });
}

export function useIsLibraryEmpty(): boolean {
  const query = useDatabaseQuery({
    key: ['hasAnyArticle'],
    tables: [articles],
    query: hasAnyArticle,
  });
  return query.data === false;
}

export function useArticleQuery(id: number | undefined): UseQueryResult<ArticleDetail | null> {
  return useDatabaseQuery({
    key: ['article', id],
    tables: [articles, articleContents, feeds],
    query: async (database) => (id === undefined ? null : getArticle(database, id)),
  });
}

/** The result has its own `view`, because the previous filter's count stays while the next loads. */
export function useArticleCountQuery(
  filter: ArticleFilter,
): UseQueryResult<{ count: number; view: ArticleFilter['view'] }> {
  return useDatabaseQuery({
    key: ['articleCount', filter],
    tables: ARTICLE_LIST_TABLES,
    query: async (database) => ({
      count: await countArticles(database, filter),
      view: filter.view,
    }),
    keepsPreviousResult: true,
  });
}

export function useArticleSearchQuery(
  text: string,
  limit: number,
): UseQueryResult<ArticleSearchResult[]> {
  return useDatabaseQuery({
    key: ['search', text, limit],
    tables: ARTICLE_LIST_TABLES,
    query: (database) => searchArticles(database, text, limit),
    keepsPreviousResult: true,
  });
}

/** Loads `filter` without any folder, feed or tag that has been deleted. */
export function useValidFilterQuery(filter: ArticleFilter): UseQueryResult<ArticleFilter> {
  return useDatabaseQuery({
    key: ['validFilter', filter],
    tables: [folders, feeds, tags],
    query: (database) => removeDeletedCriteria(database, filter),
  });
}

/** Returns a function that finds the id of the stored article at a URL. */
export function useArticleIdLookup(): (url: string) => Promise<number | undefined> {
  const { database } = useAllServices();
  return (url) => findArticleIdByUrl(database, url);
}

export function useAdjacentArticlesQuery(
  list: ArticleListDefinition | undefined,
  { id, publishedAt }: ArticleDetail,
): UseQueryResult<AdjacentArticles> {
  return useDatabaseQuery({
    key: ['adjacentArticles', list, id, publishedAt],
    tables: ARTICLE_LIST_TABLES,
    query: async (database) =>
      list ? getAdjacentArticles(database, list, { id, publishedAt }) : {},
  });
}

/** Only the first result is used, so the key has `useId`: a cached one could be out of date. */
export function useReadingPositionQuery(articleId: number): UseQueryResult<ReadingPosition | null> {
  return useDatabaseQuery({
    key: ['readingPosition', articleId, useId()],
    tables: [articles, readingPositions],
    query: (database) => getReadingPosition(database, articleId),
  });
}
