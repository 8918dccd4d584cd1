import type { AxiosInstance } from 'axios';
import { FeedError, rethrowUnlessFeedError } from '../feedError';
import { downloadDocument } from '../fetching/downloadDocument';
import type { FetchedFeed } from '../fetching/fetchFeed';
import { parsePageLinks } from './parsePageLinks';

const TIMEOUT_MS = 3000;
const SITE_ICON_RELATIONS = ['apple-touch-icon', 'apple-touch-icon-precomposed', 'icon'];
/** A channel's page has the platform's logo as its icon, and the channel's picture here. */
const CHANNEL_ICON_RELATIONS = ['image_src'];

/** Gives a feed with no square image the icon of its site or, failing that, its logo. */
export async function addSiteIcon(
  httpClient: AxiosInstance,
  feed: FetchedFeed,
): Promise<FetchedFeed> {
  const ownImageUrl = feed.imageUrl ?? (feed.kind === 'podcast' ? feed.logoUrl : null);
  const imageUrl = ownImageUrl ?? (await findSiteIcon(httpClient, feed)) ?? feed.logoUrl;
  return { ...feed, imageUrl };
}

async function findSiteIcon(
  httpClient: AxiosInstance,
  { kind, siteUrl }: FetchedFeed,
): Promise<string | undefined> {
  if (!siteUrl) return undefined;
  const options = { timeoutMs: TIMEOUT_MS };
  const page = await downloadDocument(httpClient, siteUrl, options).catch(rethrowUnlessFeedError);
  if (page instanceof FeedError) return undefined;

  const links = parsePageLinks(page);
  const relations = kind === 'channel' ? CHANNEL_ICON_RELATIONS : SITE_ICON_RELATIONS;
  const [icon] = relations.flatMap((name) => links.filter((link) => link.relations.includes(name)));
  return icon?.url;
}
