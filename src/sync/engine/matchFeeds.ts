import type { RemoteFeed } from '../../database/schema';
import type { Feed } from '../../types';
import { getUrlKey } from '../../utils/urlKeys';

export interface FeedMatch {
  remoteFeed: RemoteFeed;
  /** The feed that had this remote id in the previous pull. */
  previousFeed: RemoteFeed | undefined;
  localFeed: Feed | undefined;
}

export interface FeedHistory {
  previousFeeds: RemoteFeed[];
  /** The remote ids of `previousFeeds` that now belong to other feeds. */
  reusedIds: Set<string>;
}

interface FeedLists extends FeedHistory {
  remoteFeeds: RemoteFeed[];
  localFeeds: Feed[];
}

/**
 * Pairs each remote feed with a local one, by remote id and otherwise by URL. Omits a remote feed
 * whose URL is linked to another account or another remote feed, so that no feed appears twice.
 */
export function matchFeeds(accountId: number, lists: FeedLists): FeedMatch[] {
  const matches = matchByRemoteId(accountId, lists);
  const localFeedsByUrl = new Map(lists.localFeeds.map((feed) => [getUrlKey(feed.url), feed]));
  const linkedFeeds = [
    ...matches.flatMap((match) => match.localFeed ?? []),
    ...lists.localFeeds.filter((feed) => feed.accountId !== null && feed.accountId !== accountId),
  ];
  const linkedUrlKeys = new Set(linkedFeeds.map((feed) => getUrlKey(feed.url)));

  return matches.flatMap((match) => {
    if (match.localFeed) return match;
    const urlKey = getUrlKey(match.remoteFeed.url);
    if (linkedUrlKeys.has(urlKey)) return [];
    const localFeed = localFeedsByUrl.get(urlKey);
    // The device does not refresh a linked feed, so a link to a muted one would end its articles.
    if (match.remoteFeed.isMuted && localFeed?.subscribed && !localFeed.accountId) return [];
    linkedUrlKeys.add(urlKey);
    return { ...match, localFeed };
  });
}

function matchByRemoteId(accountId: number, lists: FeedLists): FeedMatch[] {
  const previousFeedsById = new Map(lists.previousFeeds.map((feed) => [feed.remoteId, feed]));
  const accountFeeds = lists.localFeeds.filter((feed) => feed.accountId === accountId);
  const localFeedsById = new Map(accountFeeds.map((feed) => [feed.remoteId, feed]));

  return lists.remoteFeeds.map((remoteFeed) => {
    const previousFeed = previousFeedsById.get(remoteFeed.remoteId);
    return lists.reusedIds.has(remoteFeed.remoteId)
      ? { remoteFeed, previousFeed: undefined, localFeed: undefined }
      : { remoteFeed, previousFeed, localFeed: localFeedsById.get(remoteFeed.remoteId) };
  });
}
