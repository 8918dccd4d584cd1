import { partition } from 'es-toolkit/array';
import type { Database } from '../../database/createDatabase';
import { deleteFeeds, listAllFeeds, updateFeeds } from '../../database/repositories/feedRepository';
import { unlinkFeeds } from '../../database/repositories/syncAccountRepository';
import type { RemoteFeed, RemoteState } from '../../database/schema';
import { buildSyntheticUrl } from '../../feeds/syntheticUrls';
import type { Feed } from '../../types';
import { resolveHttpUrl } from '../../utils/urls';
import { type FeedHistory, type FeedMatch, matchFeeds } from './matchFeeds';
import { omitDeletedFeeds } from './omitDeletedFeeds';
import { deleteEmptyFolders, renameFolders } from './reconcileFolders';
import { storeRemoteFeed } from './storeRemoteFeed';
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
  for (const match of matches) await storeRemoteFeed(database, accountId, match);
  await deleteEmptyFolders(database, vacatedFolderIds);
  await clearRefreshErrors(database, matches);
  return { keptFeeds, deletedFeeds };
}

/** The device refreshes no synced feed except a show, so nothing else would clear its `errorCode`. */
async function clearRefreshErrors(database: Database, matches: FeedMatch[]): Promise<void> {
  const feedIds = matches.flatMap(({ localFeed }) =>
    localFeed?.errorCode && localFeed.kind !== 'podcast' ? localFeed.id : [],
  );
  if (feedIds.length === 0) return;
  await updateFeeds(database, feedIds, { errorCode: null, failingSince: null });
}

/** A feed with no http(s) URL, such as an email newsletter, gets a synthetic one. */
function normalizeUrls(accountId: number, feed: RemoteFeed): RemoteFeed {
  const url = resolveHttpUrl(feed.url) ?? buildSyntheticUrl(accountId, feed.remoteId);
  return { ...feed, url, siteUrl: resolveHttpUrl(feed.siteUrl) };
}
