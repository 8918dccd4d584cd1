import type { UseQueryResult } from '@tanstack/react-query';
import {
  listArticleTagIds,
  listTags,
  type TagWithCount,
} from '../database/repositories/tagRepository';
import { articles, articleTags, tags } from '../database/schema';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTagsQuery(): UseQueryResult<TagWithCount[]> {
  return useDatabaseQuery({
    key: ['tags'],
    tables: [tags, articleTags, articles],
    query: listTags,
  });
}

export function useArticleTagIdsQuery(articleId: number): UseQueryResult<number[]> {
  return useDatabaseQuery({
    key: ['articleTagIds', articleId],
    tables: [articleTags, tags],
    query: (database) => listArticleTagIds(database, articleId),
  });
}
