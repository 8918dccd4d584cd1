import type { Database } from '../../database/createDatabase';
import { deleteDownloadedItems } from '../../database/repositories/downloadedItemRepository';
import {
  deleteFeeds,
  listAllFeeds,
  updateFeeds,
  upsertFeed,
} from '../../database/repositories/feedRepository';
import { getOrCreateFolder } from '../../database/repositories/folderRepository';
import { unlinkFeeds } from '../../database/repositories/syncAccountRepository';
import type { RemoteFeed } from '../../database/schema';
import { convertToPlainText } from '../../feeds/parsing/feedText';
import { buildSyntheticUrl } from '../../feeds/syntheticUrls';
import { getDisplayHost, resolveHttpUrl } from '../../utils/urls';
import { type FeedMatch, matchFeeds } from './matchFeeds';
import { omitDeletedFeeds } from './omitDeletedFeeds';

/** Makes the account's local feeds those of `listedFeeds`, less the ones that the user deleted. */
export async function reconcileFeeds(
  database: Database,
  accountId: number,
  listedFeeds: RemoteFeed[],
  previousFeeds: RemoteFeed[],
): Promise<void> {
  const normalizedFeeds = listedFeeds.map((feed) => normalizeUrls(accountId, feed));
  const remoteFeeds = await omitDeletedFeeds(database, accountId, normalizedFeeds);
  const localFeeds = await listAllFeeds(database);
  const matches = matchFeeds(accountId, {
    remoteFeeds,
    previousFeeds: previousFeeds.map((feed) => normalizeUrls(accountId, feed)),
    localFeeds,
  });

  const matchedFeeds = new Set(matches.map((match) => match.localFeed));
  const removedIds = localFeeds
    .filter((feed) => feed.accountId === accountId && feed.subscribed && !matchedFeeds.has(feed))
    .map((feed) => feed.id);
  if (removedIds.length > 0) {
    await unlinkFeeds(database, removedIds);
    await deleteFeeds(database, removedIds);
  }
  for (const match of matches) await storeFeed(database, accountId, match);
  await clearRefreshErrors(database, matches);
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
    kind: localFeed?.kind ?? 'rss',
    url: localFeed?.url ?? url,
    siteUrl: localFeed?.siteUrl ?? siteUrl,
    title: localFeed && !hasNewTitle ? localFeed.title : remoteTitle,
    folderId: hasNewFolder ? await getFolderId(database, folderName) : localFeed?.folderId,
  });
}

async function getFolderId(database: Database, folderName: string | null): Promise<number | null> {
  const name = convertToPlainText(folderName);
  return name ? (await getOrCreateFolder(database, name)).id : null;
}
