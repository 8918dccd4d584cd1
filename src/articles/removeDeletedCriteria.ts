import { intersection } from 'es-toolkit/array';
import type { Database } from '../database/createDatabase';
import type { ArticleFilter } from '../database/repositories/articleRepository';
import { getFeed } from '../database/repositories/feedRepository';
import { listFolders } from '../database/repositories/folderRepository';
import { listTags } from '../database/repositories/tagRepository';

/** Returns `filter` without any folder, feed or tag that has been deleted. */
export async function removeDeletedCriteria(
  database: Database,
  filter: ArticleFilter,
): Promise<ArticleFilter> {
  const { folderId, feedId, tagIds } = filter;
  const folders = folderId === undefined ? [] : await listFolders(database);
  const feed = feedId === undefined ? undefined : await getFeed(database, feedId);
  const tags = tagIds === undefined ? [] : await listTags(database);
  const existingTagIds = tags.map(({ id }) => id);
  return {
    ...filter,
    folderId: folders.find(({ id }) => id === folderId)?.id,
    feedId: feed?.subscribed ? feedId : undefined,
    tagIds: tagIds && intersection(tagIds, existingTagIds),
  };
}
