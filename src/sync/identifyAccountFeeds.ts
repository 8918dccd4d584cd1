import type { CoreServices } from '../core/createCoreServices';
import { deleteShowArticles } from '../database/repositories/articleRepository';
import { listAccountFeeds } from '../database/repositories/feedRepository';
import type { FeedService } from '../feeds/createFeedService';
import { SYNC_GUID_PREFIX } from '../feeds/storing/matchItems';
import { isSyntheticUrl } from '../feeds/syntheticUrls';
import type { Emitter } from '../utils/createEmitter';
import { mergeRedirectedFeed } from './engine/mergeRedirectedFeed';

interface Dependencies extends Pick<CoreServices, 'database' | 'networkMonitor'> {
  feeds: Pick<FeedService, 'identifyFeeds'>;
  feedDeletions: Emitter<void>;
}

/** Fetches each new feed of the account once, which turns a podcast into a show. */
export async function identifyAccountFeeds(
  { database, networkMonitor, feeds, feedDeletions }: Dependencies,
  accountId: number,
): Promise<void> {
  if (!networkMonitor.getState().isOnline) return;
  const newFeeds = (await listAccountFeeds(database, accountId)).filter(
    ({ lastFetched, url }) => lastFetched === null && !isSyntheticUrl(url),
  );
  for (const redirect of await feeds.identifyFeeds(newFeeds)) {
    await database.transaction((transaction) => mergeRedirectedFeed(transaction, redirect));
    feedDeletions.emit();
  }
  await deleteShowArticles(database, accountId, SYNC_GUID_PREFIX);
}
