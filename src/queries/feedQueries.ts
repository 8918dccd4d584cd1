import {
  skipToken,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasAnyArticle } from '../database/repositories/articleRepository';
import {
  type FailingFeed,
  type FeedListItem,
  getFeed,
  listArticleFeeds,
  listFailingFeeds,
  listSubscribedFeeds,
} from '../database/repositories/feedRepository';
import {
  countOfflineArticles,
  getOfflineSaveFailure,
  type OfflineSaveFailure,
} from '../database/repositories/offlineSaveRepository';
import { articles, feeds, folders, offlineSaves } from '../database/schema';
import type { FeedPreview } from '../feeds/discovery/discoverFeed';
import { type FeedTree, loadFeedTree } from '../feeds/feedTree';
import { hasNewLogin } from '../feeds/storing/findFeed';
import type { FeedSettings } from '../library/createLibraryService';
import { hasArticleList } from '../podcasts/hasArticleList';
import type { Feed } from '../types';
import { getUrlKey } from '../utils/urlKeys';
import { useAllServices } from './servicesContext';
import { useCommand } from './useCommand';
import { useDatabaseQuery } from './useDatabaseQuery';

/** A preview holds the whole parsed feed, so it is cached only briefly. */
const PREVIEW_CACHE_DURATION_MS = 30_000;

/** Fetches nothing while `address` is null. */
export function useFeedPreviewQuery(address: string | null): UseQueryResult<FeedPreview> {
  const { previewFeed } = useAllServices().feeds;
  return useQuery({
    queryKey: ['feedPreview', address],
    queryFn: address === null ? skipToken : () => previewFeed(address),
    staleTime: PREVIEW_CACHE_DURATION_MS,
    gcTime: PREVIEW_CACHE_DURATION_MS,
    structuralSharing: false,
  });
}

export function useArticleFeedsQuery(): UseQueryResult<FeedListItem[]> {
  // `articles` is omitted, so that marking one read causes no reload. Each insert of a show's text
  // post also writes to `feeds`.
  return useDatabaseQuery({
    key: ['articleFeeds'],
    tables: [feeds, folders],
    query: listArticleFeeds,
  });
}

/** False for a show without text posts. */
export function useHasArticles(feed: Feed): boolean {
  const { data: hasArticles = false } = useDatabaseQuery({
    key: ['hasAnyArticle', feed.id],
    tables: [articles],
    query: (database) => hasAnyArticle(database, feed.id),
  });
  return hasArticleList(feed, hasArticles);
}

export function useFeedTreeQuery(): UseQueryResult<FeedTree> {
  return useDatabaseQuery({
    key: ['feedTree'],
    tables: [folders, feeds, articles],
    query: loadFeedTree,
  });
}

/** Returns a function that finds the followed feed or show at a URL. */
export function useSubscribedFeedLookup(): (url: string) => Feed | undefined {
  const { data: feedsByKey } = useDatabaseQuery({
    key: ['subscribedFeedsByUrlKey'],
    tables: [feeds],
    query: async (database) => {
      const subscribedFeeds = await listSubscribedFeeds(database);
      return new Map([
        ...subscribedFeeds.map((feed) => [feed.aliasUrlKey, feed] as const),
        ...subscribedFeeds.map((feed) => [getUrlKey(feed.url), feed] as const),
      ]);
    },
  });
  return (url) => {
    const feed = feedsByKey?.get(getUrlKey(url));
    // A `url` with a new login counts as not followed, so that the user can follow it again to
    // replace the stored login.
    return feed && !hasNewLogin(url, feed) ? feed : undefined;
  };
}

export function useFeedQuery(id: number): UseQueryResult<Feed | null> {
  return useDatabaseQuery({
    key: ['feed', id],
    tables: [feeds, folders],
    query: (database) => getFeed(database, id),
  });
}

export function useOfflineArticleCountQuery(feedId: number): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['offlineArticleCount', feedId],
    tables: [offlineSaves, articles],
    query: (database) => countOfflineArticles(database, feedId),
  });
}

export function useOfflineSaveFailureQuery(
  feedId: number,
): UseQueryResult<OfflineSaveFailure | null> {
  return useDatabaseQuery({
    key: ['offlineSaveFailure', feedId],
    tables: [offlineSaves, articles],
    query: (database) => getOfflineSaveFailure(database, feedId),
  });
}

export function useFailingFeedsQuery(): UseQueryResult<FailingFeed[]> {
  return useDatabaseQuery({ key: ['failingFeeds'], tables: [feeds], query: listFailingFeeds });
}

export function useFeedSettingsMutation(
  feedId: number,
): UseMutationResult<void, Error, Partial<FeedSettings>> {
  const { library } = useAllServices();
  return useCommand({ mutationFn: (settings) => library.updateFeedSettings([feedId], settings) });
}
