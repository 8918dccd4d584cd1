import type { CoreServices } from '../../core/createCoreServices';
import { type ParsedFeed, parseFeedAsync } from '../parseFeed';
import { type Download, downloadDocument, type Validators } from './downloadDocument';
import { hashBytes } from './hashBytes';

/** A parsed feed, with what the next refresh needs to detect a change. */
export interface FetchedFeed extends ParsedFeed, Validators {
  url: string;
  contentHash: string;
}

export type FetchDependencies = Pick<CoreServices, 'httpClient' | 'yieldToEventLoop'>;

export async function parseDownload(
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
