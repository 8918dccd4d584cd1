import type { Database } from '../../database/createDatabase';
import { clearPushedSaves } from '../../database/repositories/articleRepository';
import { deleteDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import { deleteFeeds, updateFeeds } from '../../database/repositories/feedRepository';
import { unlinkFeeds } from '../../database/repositories/syncAccountRepository';
import type { FeedRedirect } from '../../feeds/identifyFeeds';
import { findSubscribedFeed, reloadSubscribedFeed } from '../../feeds/storing/findFeed';

/**
 * If an account's feed redirects to a local one, links the local feed instead, because it has the
 * user's settings and history. The next pull matches the service's items to its articles.
 */
export async function mergeRedirectedFeed(
  database: Database,
  { feed, targetUrl }: FeedRedirect,
): Promise<void> {
  const syncedFeed = await reloadSubscribedFeed(database, feed);
  if (!syncedFeed?.isFromAccount) return;
  const { accountId, remoteId } = syncedFeed;
  if (!accountId || !remoteId) return;
  const localFeed = await findSubscribedFeed(database, targetUrl);
  if (!localFeed || localFeed.accountId !== null) return;

  await moveLink(database, { accountId, remoteId }, { sourceId: feed.id, targetId: localFeed.id });
}

/** Gives `link` to the local feed `targetId`, and deletes the feed `sourceId`, which had it. */
export async function moveLink(
  database: Database,
  link: { accountId: number; remoteId: string },
  { sourceId, targetId }: { sourceId: number; targetId: number },
): Promise<void> {
  // The next pull stores the service's saved articles in the target, so their copies in the source
  // would be duplicates.
  await clearPushedSaves(database, sourceId);
  await unlinkFeeds(database, [sourceId, targetId]);
  await deleteFeeds(database, [sourceId]);
  await updateFeeds(database, [targetId], { ...link, unmatchedSince: new Date(0) });
  await deleteDownloadedItems(database, link.accountId, 'remoteFeedId', [link.remoteId]);
}
