import type { Database } from '../../database/createDatabase';
import { getFeed } from '../../database/repositories/feedRepository';
import type { Feed } from '../../types';
import { UserError } from '../../utils/userError';
import type { FetchedFeed } from '../fetching/fetchFeed';
import { isSyntheticUrl } from '../syntheticUrls';
import { getSuccessState } from './fetchState';
import { findStoredFeed } from './findFeed';
import { updateSubscription } from './storeFeed';

/** A sync service owns the addresses of its feeds. */
export function hasEditableUrl({ accountId, url }: Feed): boolean {
  return accountId === null && !isSyntheticUrl(url);
}

/** The stored items stay, and those of `fetched` are matched to them as in a refresh. */
export function changeFeedUrl(
  database: Database,
  feedId: number,
  fetched: FetchedFeed,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const feed = await getFeed(transaction, feedId);
    if (!feed?.subscribed) throw new UserError('You no longer follow this source.');
    if (!hasEditableUrl(feed)) throw new UserError('Change this address in your sync service.');
    if (feed.kind === 'podcast' && !fetched.items.some((item) => item.audioUrl)) {
      throw new UserError('That address has no audio episodes.');
    }

    const otherFeed = await findStoredFeed(transaction, fetched.url);
    if (otherFeed && otherFeed.id !== feedId) {
      throw new UserError(`Your library already has that address, as “${otherFeed.title}”.`);
    }

    const { url, etag, lastModified } = fetched;
    await updateSubscription(transaction, feed, fetched, {
      ...getSuccessState(),
      url,
      etag,
      lastModified,
    });
  });
}
