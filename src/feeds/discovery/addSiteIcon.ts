import type { AxiosInstance } from 'axios';
import { FeedError, returnFeedError } from '../feedError';
import { downloadDocument } from '../fetching/downloadDocument';
import type { FetchedFeed } from '../fetching/fetchFeed';
import { parsePageLinks } from './parsePageLinks';

const TIMEOUT_MS = 3000;
const SITE_ICON_RELATIONS = ['apple-touch-icon', 'apple-touch-icon-precomposed', 'icon'];
/** A channel's page has the platform's logo as its icon, and the channel's picture here. */
const CHANNEL_ICON_RELATIONS = ['image_src'];

/** Gives a feed that declares no image the icon of its site, if the site answers and has one. */
export async function addSiteIcon(
  httpClient: AxiosInstance,
  feed: FetchedFeed,
): Promise<FetchedFeed> {
  if (feed.imageUrl || !feed.siteUrl) return feed;
  const options = { timeoutMs: TIMEOUT_MS };
  const page = await downloadDocument(httpClient, feed.siteUrl, options).catch(returnFeedError);
  if (page instanceof FeedError) return feed;

  const links = parsePageLinks(page);
  const relations = feed.kind === 'channel' ? CHANNEL_ICON_RELATIONS : SITE_ICON_RELATIONS;
  const [icon] = relations.flatMap((name) => links.filter((link) => link.relations.includes(name)));
  return { ...feed, imageUrl: icon?.url ?? null };
}
