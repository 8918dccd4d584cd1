import type { AxiosInstance } from 'axios';
import { FEED_SCHEME_PATTERN, parseTypedUrl } from '../../utils/urls';
import { UserError } from '../../utils/userError';
import { FeedError } from '../feedError';
import { type Download, downloadDocument } from '../fetching/downloadDocument';
import { expandYoutubeName, getYoutubeFeedUrl } from './youtubeUrls';

/** Downloads the feed or page at `input`, which may lack a scheme or be a YouTube name. */
export async function downloadAddress(httpClient: AxiosInstance, input: string): Promise<Download> {
  const address = input.replace(FEED_SCHEME_PATTERN, '');
  const channelUrl = expandYoutubeName(address);
  const url = parseAddress(channelUrl ?? address);
  try {
    return await downloadDocument(httpClient, getYoutubeFeedUrl(url) ?? url);
  } catch (error) {
    // As in a browser, a site typed without a scheme may be served over http only.
    const allowsHttp = !channelUrl && !/^https?:/i.test(address) && !new URL(url).username;
    const isUnreachable = error instanceof FeedError && error.code === 'unreachable';
    if (!allowsHttp || !isUnreachable) throw error;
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
