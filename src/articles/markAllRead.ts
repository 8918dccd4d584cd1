import type { CoreServices } from '../core/createCoreServices';
import {
  type ArticleFilter,
  listUnreadArticleIds,
  setArticlesRead,
} from '../database/repositories/articleRepository';
import { formatCount } from '../utils/formatting';

/** Marks the articles that match `filter` read, and offers to undo exactly that change. */
export async function markAllRead(
  { database, notices }: Pick<CoreServices, 'database' | 'notices'>,
  filter: ArticleFilter,
): Promise<void> {
  const articleIds = await listUnreadArticleIds(database, filter);
  await setArticlesRead(database, articleIds, true);
  notices.showNotice(`${formatCount(articleIds.length, 'story', 'stories')} marked read`, {
    label: 'Undo',
    onPress: () => setArticlesRead(database, articleIds, false),
  });
}
