import type { Database } from '../../database/createDatabase';
import { clearPushedSaves } from '../../database/repositories/articleRepository';
import { deleteDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import { deleteFeeds, updateFeeds } from '../../database/repositories/feedRepository';
import { unlinkFeeds } from '../../database/repositories/syncAccountRepository';
import type { FeedRedirect } from '../../feeds/identifyFeeds';
import { findSubscribedFeed, reloadSubscribedFeed } from '../../feeds/storing/storeFeed';

/**
 * If a synced feed redirects to a local one, links the local feed instead, because it has the
 * user's settings and history. The next pull matches the service's items to its articles.
 */
export async function mergeRedirectedFeed(
  database: Database,
  { feed, targetUrl }: FeedRedirect,
): Promise<void> {
  const { accountId, remoteId } = (await reloadSubscribedFeed(database, feed)) ?? {};
  const localFeed = await findSubscribedFeed(database, targetUrl);
  if (!accountId || !remoteId || !localFeed || localFeed.accountId !== null) return;

  // The next pull stores the service's saved articles in the local feed, so their copies in this
  // feed would be duplicates.
  await clearPushedSaves(database, feed.id);
  await unlinkFeeds(database, [feed.id, localFeed.id]);
  await deleteFeeds(database, [feed.id]);
  await updateFeeds(database, [localFeed.id], { accountId, remoteId });
  await deleteDownloadedItems(database, accountId, 'remoteFeedId', [remoteId]);
}
