import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useArticleFeedsQuery } from '../../queries/feedQueries';
import { useFoldersQuery } from '../../queries/folderQueries';
import { useTagsQuery } from '../../queries/tagQueries';
import { joinMetadata } from '../../utils/formatting';

/** Names the chosen source or folder, and the chosen tags. Empty if there are none. */
export function useFilterName({ folderId, feedId, tagIds = [] }: ArticleFilter): string {
  const folder = useFoldersQuery().data?.find(({ id }) => id === folderId);
  const feed = useArticleFeedsQuery().data?.find(({ id }) => id === feedId);
  const tags = useTagsQuery().data?.filter(({ id }) => tagIds.includes(id)) ?? [];
  return joinMetadata(feed?.title ?? folder?.name, tags.map(({ name }) => name).join(' + '));
}
