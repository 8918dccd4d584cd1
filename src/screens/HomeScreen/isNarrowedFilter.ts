import type { ArticleFilter } from '../../database/repositories/articleRepository';

export function isNarrowedFilter({ folderId, feedId, tagIds = [] }: ArticleFilter): boolean {
  return folderId !== undefined || feedId !== undefined || tagIds.length > 0;
}
