import type { AxiosInstance } from 'axios';
import { type ParsedFeed, parseFeed } from '../parseFeed';
import { type Download, downloadDocument, type Validators } from './downloadDocument';
import { hashBytes } from './hashBytes';

/** A parsed feed, with what the next refresh needs to detect a change. */
export interface FetchedFeed extends ParsedFeed, Validators {
  url: string;
  contentHash: string;
}

export function parseDownload(download: Download): FetchedFeed {
  const { bytes, charset, finalUrl, permanentUrl, validators } = download;
  return {
    ...parseFeed({ bytes, charset, feedUrl: finalUrl }),
    ...validators,
    url: permanentUrl,
    contentHash: hashBytes(bytes),
  };
}

export async function fetchFeed(httpClient: AxiosInstance, url: string): Promise<FetchedFeed> {
  return parseDownload(await downloadDocument(httpClient, url));
}
