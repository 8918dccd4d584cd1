import { UserError } from '../../utils/userError';
import { FeedError, rethrowUnlessFeedError } from '../feedError';
import { type Download, DOWNLOAD_TIMEOUT_MS } from '../fetching/downloadDocument';
import {
  type FetchDependencies,
  type FetchedFeed,
  fetchFeed,
  parseDownload,
} from '../fetching/fetchFeed';
import { downloadAddress } from './downloadAddress';
import { type FeedLink, findFeedCandidates } from './findFeedCandidates';
import { isYoutubeUrl } from './youtubeUrls';

export interface FeedPreview {
  feed: FetchedFeed;
  /** The other feeds that the same page declares. */
  otherFeeds: FeedLink[];
}

/** Finds the feed for `address`, as typed: a feed, a page, a channel, a playlist or an @handle. */
export async function discoverFeed(
  dependencies: FetchDependencies,
  address: string,
): Promise<FeedPreview> {
  const download = await downloadAddress(dependencies.httpClient, address.trim());
  const result = await parseDownload(dependencies, download).catch(rethrowUnlessFeedError);
  if (!(result instanceof FeedError)) return { feed: result, otherFeeds: [] };
  if (result.code !== 'notAFeed') throw result;
  return discoverFromPage(dependencies, download);
}

async function discoverFromPage(
  dependencies: FetchDependencies,
  page: Download,
): Promise<FeedPreview> {
  const { declaredFeeds, guessedUrls } = findFeedCandidates(page);
  const isGuessing = declaredFeeds.length === 0;
  // A video's page names no feed, and in the EU YouTube may answer with a consent page.
  if (isGuessing && isYoutubeUrl(page.finalUrl)) {
    throw new UserError('YouTube didn’t say which channel this is. Paste its channel ID instead.');
  }

  const urls = isGuessing ? guessedUrls : declaredFeeds.map(({ url }) => url);
  const deadline = Date.now() + DOWNLOAD_TIMEOUT_MS;
  let firstError: FeedError | undefined;
  for (const [index, url] of urls.entries()) {
    const result = await fetchFeed(dependencies, url).catch(rethrowUnlessFeedError);
    if (!(result instanceof FeedError)) {
      return { feed: result, otherFeeds: declaredFeeds.slice(index + 1) };
    }
    firstError ??= result;
    if (result.code === 'timeout' || Date.now() > deadline) break;
  }
  throw isGuessing ? new FeedError('notAFeed') : firstError;
}
