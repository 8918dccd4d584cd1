import type { ArticleFilter } from '../../database/repositories/articleListRepository';

export function isNarrowedFilter({ folderId, feedId, tagIds = [] }: ArticleFilter): boolean {
  return folderId !== undefined || feedId !== undefined || tagIds.length > 0;
}
