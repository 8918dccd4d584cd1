import { groupBy, isSubset, uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { RemoteState } from '../../database/schema';
import type { StoredItem } from '../syncClient';
import { SyncError } from '../syncError';
import { ARCHIVE_FEED_ID, type Headline } from './tinyTinyRssSchemas';

// The API has no id lists, and a headline costs about 500 bytes. Most pulls therefore start from
// the previous sets, and list only what the server's counts show to have changed.

export type FetchHeadlines = (query: object) => Promise<Headline[]>;
type IdsByFeed = Record<string, string[]>;

export const ALL_ARTICLES_FEED_ID = -4;
const HEADLINES_PER_PAGE = 200;
/** How many of the most recently read and starred headlines an update examines. */
const RECENT_HEADLINE_COUNT = 20;
/** The default order has ties, which the database may break differently for each page. */
const UNREAD_QUERY = { feed_id: ALL_ARTICLES_FEED_ID, view_mode: 'unread', order_by: 'title' };
/** Ordered by the time of starring, latest first. */
const STARRED_QUERY = { feed_id: -1, view_mode: 'all_articles' };
const RECENTLY_READ_QUERY = { feed_id: -6, view_mode: 'all_articles' };

const getIds = (headlines: Headline[]): string[] => headlines.map(({ id }) => id);

/**
 * `skip` is an offset, so a change on another device shifts the later pages. Consecutive pages
 * overlap by one headline, and one that starts with an unseen headline may follow a gap.
 */
async function fetchAllPages(fetchHeadlines: FetchHeadlines, query: object): Promise<Headline[]> {
  const headlinesById = new Map<string, Headline>();
  const stride = HEADLINES_PER_PAGE - 1;
  let previousPage: Headline[] | undefined;
  let skip = 0;
  for (;;) {
    const page = await fetchHeadlines({ ...query, limit: HEADLINES_PER_PAGE, skip });
    const mayFollowGap = skip > 0 && !headlinesById.has(page[0]?.id ?? '');
    page.forEach((headline) => headlinesById.set(headline.id, headline));
    if (mayFollowGap) {
      previousPage = undefined;
      skip -= stride;
      continue;
    }
    if (page.length < HEADLINES_PER_PAGE) return [...headlinesById.values()];
    if (isEqual(page, previousPage)) {
      throw new SyncError('invalidResponse', `getHeadlines ignored skip=${skip}`);
    }
    previousPage = page;
    skip += stride;
  }
}

export async function listUnreadIds(
  fetchHeadlines: FetchHeadlines,
  filter: object = {},
): Promise<IdsByFeed> {
  return groupIds(await fetchAllPages(fetchHeadlines, { ...UNREAD_QUERY, ...filter }));
}

export async function listSavedIds(fetchHeadlines: FetchHeadlines): Promise<string[]> {
  return getIds(await fetchAllPages(fetchHeadlines, { ...STARRED_QUERY, order_by: 'title' }));
}

function groupIds(headlines: Headline[]): IdsByFeed {
  return mapValues(
    groupBy(headlines, (headline) => headline.feed_id),
    getIds,
  );
}

/**
 * Lists the latest reads. `isComplete` is true if they reach back to the previous pull. A read that
 * is not listed and a "mark unread" in the same feed would cancel out in its count.
 */
export async function listRecentReadIds(
  fetchHeadlines: FetchHeadlines,
  { unreadIds, cursor = 0 }: RemoteState,
): Promise<{ readIds: string[]; isComplete: boolean }> {
  let readIds: string[] = [];
  for (const limit of [RECENT_HEADLINE_COUNT, HEADLINES_PER_PAGE]) {
    readIds = getIds(await fetchHeadlines({ ...RECENTLY_READ_QUERY, limit }));
    const oldestId = readIds[limit - 1];
    if (!oldestId || (Number(oldestId) <= cursor && !unreadIds.includes(oldestId))) {
      return { readIds, isComplete: true };
    }
  }
  return { readIds, isComplete: false };
}

/** Applies this device's changes, the server's new articles and its latest reads to the previous set. */
export async function updateUnreadIds(
  fetchHeadlines: FetchHeadlines,
  { unreadIdsByFeed = {}, cursor }: RemoteState,
  pushedItems: StoredItem[],
  recentReadIds: string[],
): Promise<IdsByFeed> {
  const headlines = [
    ...Object.entries(unreadIdsByFeed).flatMap(([feed_id, ids]) =>
      ids.map((id) => ({ id, feed_id })),
    ),
    ...pushedItems.map((item) => ({ id: item.remoteId, feed_id: item.remoteFeedId })),
    ...(await fetchAllPages(fetchHeadlines, { ...UNREAD_QUERY, since_id: cursor })),
  ];
  const readIds = new Set([
    ...recentReadIds,
    ...pushedItems.filter((item) => item.read).map((item) => item.remoteId),
  ]);
  return groupIds(uniqBy(headlines, ({ id }) => id).filter(({ id }) => !readIds.has(id)));
}

/** Lists each feed again whose ids in `idsByFeed` disagree with its count in `unreadCounts`. */
export async function verifyUnreadIds(
  fetchHeadlines: FetchHeadlines,
  idsByFeed: IdsByFeed,
  unreadCounts: Map<string, number>,
): Promise<IdsByFeed> {
  const verifiedIds: IdsByFeed = {};
  for (const [feedId, unreadCount] of unreadCounts) {
    const ids = idsByFeed[feedId] ?? [];
    if (ids.length === unreadCount) verifiedIds[feedId] = ids;
    else if (unreadCount > 0) {
      Object.assign(verifiedIds, await listUnreadIds(fetchHeadlines, { feed_id: Number(feedId) }));
    }
  }
  // The archive has no count.
  return { ...verifiedIds, ...(await listUnreadIds(fetchHeadlines, { feed_id: ARCHIVE_FEED_ID })) };
}

/**
 * Returns `expectedIds` if the latest stars are among them and reach back to `previousIds`, and the
 * server has as many.
 */
export async function verifySavedIds(
  fetchHeadlines: FetchHeadlines,
  expectedIds: string[],
  previousIds: string[],
): Promise<string[]> {
  const latestIds = getIds(
    await fetchHeadlines({ ...STARRED_QUERY, limit: RECENT_HEADLINE_COUNT }),
  );
  const oldestId = latestIds[RECENT_HEADLINE_COUNT - 1];
  if (!oldestId) return latestIds;
  if (!previousIds.includes(oldestId) || !isSubset(expectedIds, latestIds)) {
    return listSavedIds(fetchHeadlines);
  }
  const lastPage = await fetchHeadlines({
    ...STARRED_QUERY,
    limit: 2,
    skip: expectedIds.length - 1,
  });
  return lastPage.length === 1 ? expectedIds : listSavedIds(fetchHeadlines);
}
