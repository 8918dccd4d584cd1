import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  ARTICLE_LIST_TABLES,
  type ArticleCursor,
  type ArticleFilter,
  type ArticleListItem,
  listArticles,
} from '../../database/repositories/articleListRepository';
import { flattenPages } from '../../hooks/infiniteQueries';
import { useServices } from '../../hooks/useServices';

export type ArticleListQuery = UseInfiniteQueryResult<ArticleListItem[]>;

const PAGE_SIZE = 50;

/** Pages through the articles. One that was read at or after `readSince` stays in the list. */
export function useArticleList(filter: ArticleFilter, readSince: Date): ArticleListQuery {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['articleList', filter, readSince],
    queryFn: ({ pageParam: cursor }) =>
      listArticles(database, filter, { limit: PAGE_SIZE, cursor, readSince }),
    initialPageParam: undefined as ArticleCursor | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A cached list would show stale rows for a moment when its filter is chosen again.
    gcTime: 0,
    meta: { tables: ARTICLE_LIST_TABLES },
  });
}
