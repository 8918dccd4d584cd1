import { partition } from 'es-toolkit/array';
import type { Database } from '../../database/createDatabase';
import { deleteDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import {
  deleteFeeds,
  listAllFeeds,
  UNFETCHED_STATE,
  updateFeeds,
  upsertFeed,
} from '../../database/repositories/feedRepository';
import { getOrCreateFolder } from '../../database/repositories/folderRepository';
import { unlinkFeeds } from '../../database/repositories/syncAccountRepository';
import type { RemoteFeed, RemoteState } from '../../database/schema';
import { convertToPlainText } from '../../feeds/parsing/feedText';
import { NO_FAILURE } from '../../feeds/storing/fetchState';
import { findStoredFeed } from '../../feeds/storing/findFeed';
import { buildSyntheticUrl } from '../../feeds/syntheticUrls';
import type { Feed } from '../../types';
import { hasLogin } from '../../utils/urlLogins';
import { getDisplayHost, resolveHttpUrl } from '../../utils/urls';
import { type FeedHistory, type FeedMatch, matchFeeds } from './matchFeeds';
import { omitDeletedFeeds } from './omitDeletedFeeds';
import { deleteEmptyFolders, renameFolders } from './reconcileFolders';
import { markOldItemsRead } from './unlinkAccountFeeds';

/**
 * Makes the account's local feeds those of `listedFeeds`, less the ones that the user deleted.
 * Returns the feeds that left the account.
 */
export async function reconcileFeeds(
  database: Database,
  accountId: number,
  { feeds: listedFeeds, mayHideFeeds }: RemoteState,
  { previousFeeds, reusedIds }: FeedHistory,
): Promise<{ keptFeeds: Feed[]; deletedFeeds: Feed[] }> {
  const normalizedFeeds = listedFeeds.map((feed) => normalizeUrls(accountId, feed));
  const remoteFeeds = await omitDeletedFeeds(database, accountId, normalizedFeeds);
  const localFeeds = await listAllFeeds(database);
  const matches = matchFeeds(accountId, {
    remoteFeeds,
    previousFeeds: previousFeeds.map((feed) => normalizeUrls(accountId, feed)),
    reusedIds,
    localFeeds,
  });

  const matchedFeeds = new Set(matches.map((match) => match.localFeed));
  const unlistedFeeds = localFeeds.filter(
    (feed) => feed.accountId === accountId && feed.subscribed && !matchedFeeds.has(feed),
  );
  // A show's downloads and listening positions exist only on this device.
  const [deletedFeeds, keptFeeds] = partition(
    unlistedFeeds,
    (feed) => feed.isFromAccount && feed.kind !== 'podcast' && !mayHideFeeds,
  );
  for (const { id } of unlistedFeeds) await unlinkFeeds(database, [id]);
  for (const { id } of deletedFeeds) await deleteFeeds(database, [id]);
  await markOldItemsRead(database, accountId, keptFeeds);

  const vacatedFolderIds = await renameFolders(database, matches, localFeeds);
  for (const match of matches) await storeFeed(database, accountId, match);
  await deleteEmptyFolders(database, vacatedFolderIds);
  await clearRefreshErrors(database, matches);
  return { keptFeeds, deletedFeeds };
}

/** Of the synced feeds only shows are refreshed, so any other would keep its last error. */
async function clearRefreshErrors(database: Database, matches: FeedMatch[]): Promise<void> {
  const feedIds = matches.flatMap(({ localFeed }) =>
    localFeed?.errorCode && localFeed.kind !== 'podcast' ? localFeed.id : [],
  );
  if (feedIds.length === 0) return;
  await updateFeeds(database, feedIds, { errorCode: null, failingSince: null });
}

/** A newsletter's address, for one, is not an http(s) URL. */
function normalizeUrls(accountId: number, feed: RemoteFeed): RemoteFeed {
  const url = resolveHttpUrl(feed.url) ?? buildSyntheticUrl(accountId, feed.remoteId);
  return { ...feed, url, siteUrl: resolveHttpUrl(feed.siteUrl) };
}

/** A title or folder that the user set on this device stays until it changes on the service. */
async function storeFeed(database: Database, accountId: number, match: FeedMatch): Promise<void> {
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
  if (storedFeed && (storedFeed.id !== feed.id || (hasLogin(feed.url) && !hasLogin(url)))) {
    return false;
  }
  await updateFeeds(database, [feed.id], { ...UNFETCHED_STATE, ...NO_FAILURE, url });
  return true;
}

async function getFolderId(database: Database, folderName: string | null): Promise<number | null> {
  const name = convertToPlainText(folderName);
  return name ? (await getOrCreateFolder(database, name)).id : null;
}
