import type { UseQueryResult } from '@tanstack/react-query';
import { listTags, type TagWithCount } from '../database/repositories/tagRepository';
import { articleTags, tags } from '../database/schema';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTags(): UseQueryResult<TagWithCount[]> {
  return useDatabaseQuery({ key: ['tags'], tables: [tags, articleTags], query: listTags });
}
