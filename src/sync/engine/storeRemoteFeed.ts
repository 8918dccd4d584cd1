import type { Database } from '../../database/createDatabase';
import { deleteDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import {
  NO_CHANGE_DETECTION,
  updateFeeds,
  upsertFeed,
} from '../../database/repositories/feedRepository';
import { getOrCreateFolder } from '../../database/repositories/folderRepository';
import { unlinkFeeds } from '../../database/repositories/syncAccountRepository';
import { convertToPlainText } from '../../feeds/parsing/feedText';
import { NO_FAILURE } from '../../feeds/storing/fetchState';
import { findStoredFeed } from '../../feeds/storing/findFeed';
import type { Feed } from '../../types';
import { losesLogin } from '../../utils/urlLogins';
import { getDisplayHost } from '../../utils/urls';
import type { FeedMatch } from './matchFeeds';

/** A title or folder that the user set on this device stays until it changes on the service. */
export async function storeRemoteFeed(
  database: Database,
  accountId: number,
  match: FeedMatch,
): Promise<void> {
  const { remoteFeed, previousFeed = remoteFeed, localFeed } = match;
  const { remoteId, url, siteUrl, folderName } = remoteFeed;
  const isNewLink = localFeed?.accountId !== accountId || localFeed.remoteId !== remoteId;
  const hasNewTitle = remoteFeed.title !== previousFeed.title;
  const hasNewFolder =
    folderName !== previousFeed.folderName || (isNewLink && !localFeed?.folderId);
  const hasNewUrl =
    !isNewLink && url !== previousFeed.url && (await changeUrl(database, localFeed, url));
  if (!isNewLink && !hasNewTitle && !hasNewFolder) return;

  if (isNewLink) {
    // A feed that was deleted and added again on the service has new item ids too.
    if (localFeed) await unlinkFeeds(database, [localFeed.id]);
    await deleteDownloadedItems(database, accountId, 'remoteFeedId', [remoteId]);
  }
  const remoteTitle = convertToPlainText(remoteFeed.title) ?? getDisplayHost(url);
  await upsertFeed(database, {
    accountId,
    remoteId,
    ...(isNewLink && {
      isFromAccount:
        !localFeed?.subscribed || (localFeed.accountId === accountId && localFeed.isFromAccount),
      unmatchedSince: localFeed ? new Date(0) : null,
    }),
    kind: localFeed?.kind ?? 'rss',
    url: localFeed && !hasNewUrl ? localFeed.url : url,
    siteUrl: localFeed?.siteUrl ?? siteUrl,
    title: localFeed && !hasNewTitle ? localFeed.title : remoteTitle,
    folderId: hasNewFolder ? await getFolderId(database, folderName) : localFeed?.folderId,
  });
}

/** Returns false, with no change, if another feed has `url` or it only lacks the feed's login. */
async function changeUrl(database: Database, feed: Feed, url: string): Promise<boolean> {
  const storedFeed = await findStoredFeed(database, url);
  if (storedFeed && (storedFeed.id !== feed.id || losesLogin(url, feed.url))) return false;
  await updateFeeds(database, [feed.id], {
    ...NO_CHANGE_DETECTION,
    ...NO_FAILURE,
    lastFetched: null,
    url,
  });
  return true;
}

async function getFolderId(database: Database, folderName: string | null): Promise<number | null> {
  const name = convertToPlainText(folderName);
  return name ? (await getOrCreateFolder(database, name)).id : null;
}
