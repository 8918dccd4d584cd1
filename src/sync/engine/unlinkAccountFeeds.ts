import { subDays } from 'date-fns/subDays';
import type { Database } from '../../database/createDatabase';
import {
  deleteFeeds,
  listAccountFeeds,
  updateFeeds,
} from '../../database/repositories/feedRepository';
import { getAccount, unlinkFeeds } from '../../database/repositories/syncAccountRepository';
import { isSyntheticUrl } from '../../feeds/syntheticUrls';

/** A service may poll a rarely updated feed only this often. */
const MAX_POLL_INTERVAL_DAYS = 1;

/** Makes the account's feeds local or deletes them. One that only the service has is deleted. */
export async function unlinkAccountFeeds(
  database: Database,
  accountId: number,
  { keepsFeeds }: { keepsFeeds: boolean },
): Promise<void> {
  const feeds = await listAccountFeeds(database, accountId);
  const feedIds = feeds.map(({ id }) => id);
  await unlinkFeeds(database, feedIds);

  // An older item that the device lacks was read on the service, and must not arrive unread.
  const account = await getAccount(database, accountId);
  if (account?.lastSync) {
    const prunedThrough = subDays(account.lastSync, MAX_POLL_INTERVAL_DAYS);
    await updateFeeds(database, feedIds, { prunedThrough });
  }

  const syntheticFeedIds = feeds.filter(({ url }) => isSyntheticUrl(url)).map(({ id }) => id);
  await deleteFeeds(database, keepsFeeds ? syntheticFeedIds : feedIds);
}
