import type { AxiosInstance } from 'axios';
import { parseTypedUrl } from '../../utils/urls';
import { UserError } from '../../utils/userError';
import { FeedError, returnFeedError } from '../feedError';
import { type Download, downloadDocument } from '../fetching/downloadDocument';
import { type FetchedFeed, fetchFeed, parseDownload } from '../fetching/fetchFeed';
import { type FeedLink, findFeedCandidates } from './findFeedCandidates';
import { expandYoutubeName, getYoutubeFeedUrl, isYoutubeUrl } from './youtubeUrls';

export interface FeedPreview {
  feed: FetchedFeed;
  /** The other feeds that the same page declares. */
  otherFeeds: FeedLink[];
}

/** Finds the feed for `address`, as typed: a feed, a page, a channel, a playlist or an @handle. */
export async function discoverFeed(
  httpClient: AxiosInstance,
  address: string,
): Promise<FeedPreview> {
  const download = await downloadAddress(httpClient, address.trim());
  try {
    return { feed: parseDownload(download), otherFeeds: [] };
  } catch (error) {
    if (returnFeedError(error).code !== 'notAFeed') throw error;
    return discoverFromPage(httpClient, download);
  }
}

async function downloadAddress(httpClient: AxiosInstance, address: string): Promise<Download> {
  const channelUrl = expandYoutubeName(address);
  const url = parseAddress(channelUrl ?? address);
  try {
    return await downloadDocument(httpClient, getYoutubeFeedUrl(url) ?? url);
  } catch (error) {
    // As in a browser, a site typed without a scheme may be served over http only.
    const allowsHttp = !channelUrl && !/^https?:/i.test(address) && !new URL(url).username;
    if (!allowsHttp || returnFeedError(error).code !== 'unreachable') throw error;
    return downloadDocument(httpClient, url.replace('https:', 'http:'));
  }
}

function parseAddress(address: string): string {
  if (address === '') throw new UserError('Enter an address first.');
  const url = parseTypedUrl(address);
  if (url) return url.replace(/#.*/, '');
  throw new UserError(
    /^(?!https?:)[a-z]+:\S/i.test(address)
      ? 'The address must start with http or https.'
      : 'This isn’t a web address. Enter one such as example.com.',
  );
}

async function discoverFromPage(httpClient: AxiosInstance, page: Download): Promise<FeedPreview> {
  const { declaredFeeds, guessedUrls } = findFeedCandidates(page);
  let declaredFeedError: FeedError | undefined;
  for (const [index, { url }] of declaredFeeds.entries()) {
    const feed = await fetchFeed(httpClient, url).catch(returnFeedError);
    if (!(feed instanceof FeedError)) return { feed, otherFeeds: declaredFeeds.slice(index + 1) };
    declaredFeedError ??= feed;
  }
  if (declaredFeedError) throw declaredFeedError;
  // A video's page names no feed, and in the EU YouTube may answer with a consent page.
  if (isYoutubeUrl(page.finalUrl)) {
    throw new UserError('YouTube didn’t say which channel this is. Paste its channel ID instead.');
  }
  return { feed: await fetchFirstFeed(httpClient, guessedUrls), otherFeeds: [] };
}

async function fetchFirstFeed(httpClient: AxiosInstance, urls: string[]): Promise<FetchedFeed> {
  for (const url of urls) {
    const feed = await fetchFeed(httpClient, url).catch(returnFeedError);
    if (!(feed instanceof FeedError)) return feed;
    if (feed.code === 'timeout') break;
  }
  throw new FeedError('notAFeed');
}
