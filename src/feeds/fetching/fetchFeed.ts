import { millisecondsInDay } from 'date-fns/constants';
import type { CoreServices } from '../../core/createCoreServices';
import { NO_CHANGE_DETECTION } from '../../database/repositories/feedRepository';
import { getUrlKey } from '../../utils/urlKeys';
import { inheritLogin, losesLogin } from '../../utils/urlLogins';
import { FeedError, rethrowUnlessFeedError } from '../feedError';
import { type ParsedFeed, parseFeedAsync } from '../parseFeed';
import { type Download, downloadDocument, type Validators } from './downloadDocument';
import { hashBytes } from './hashBytes';

/** A parsed feed, with what the next refresh needs to detect a change. */
export interface FetchedFeed extends ParsedFeed, Validators {
  url: string;
  contentHash: string | null;
}

export type FetchDependencies = Pick<CoreServices, 'httpClient' | 'yieldToEventLoop'>;

/** Returns the feed at a show's `itunes:new-feed-url` instead, once that one works. */
export async function parseDownload(
  dependencies: FetchDependencies,
  download: Download,
): Promise<FetchedFeed> {
  const feed = await parseDocument(dependencies, download);
  const newUrl = feed.newFeedUrl;
  if (!newUrl || [feed.url, download.finalUrl].map(getUrlKey).includes(getUrlKey(newUrl))) {
    return feed;
  }

  const target = await downloadDocument(dependencies.httpClient, inheritLogin(newUrl, feed.url))
    .then((targetDownload) => parseDocument(dependencies, targetDownload))
    .catch(rethrowUnlessFeedError);
  if (target instanceof FeedError) return { ...feed, ...NO_CHANGE_DETECTION };
  // A synced show keeps its old URL, to which the validators of `target` do not apply.
  return isSuccessor(target, feed) ? { ...target, ...NO_CHANGE_DETECTION } : feed;
}

/** False for a `target` that leads back to `feed`, or is an outdated or public copy of it. */
function isSuccessor(target: FetchedFeed, feed: FetchedFeed): boolean {
  const leadsBack = [target.url, target.newFeedUrl ?? '']
    .map(getUrlKey)
    .includes(getUrlKey(feed.url));
  // Two hosts can date one episode in different time zones.
  const isCurrent = getNewestTime(target) >= getNewestTime(feed) - millisecondsInDay;
  // A private feed can repeat the tag of its public edition, which lacks the paid episodes.
  const isPublicCopy = losesLogin(target.url, feed.url);
  return target.kind === 'podcast' && isCurrent && !leadsBack && !isPublicCopy;
}

function getNewestTime({ items }: ParsedFeed): number {
  return items.reduce((time, { publishedAt }) => Math.max(time, publishedAt?.getTime() ?? 0), 0);
}

async function parseDocument(
  { yieldToEventLoop }: FetchDependencies,
  { bytes, charset, finalUrl, permanentUrl, validators }: Download,
): Promise<FetchedFeed> {
  const feed = await parseFeedAsync({ bytes, charset, feedUrl: finalUrl }, yieldToEventLoop);
  return { ...feed, ...validators, url: permanentUrl, contentHash: hashBytes(bytes) };
}

export async function fetchFeed(
  dependencies: FetchDependencies,
  url: string,
): Promise<FetchedFeed> {
  return parseDownload(dependencies, await downloadDocument(dependencies.httpClient, url));
}
