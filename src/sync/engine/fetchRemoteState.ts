import { difference } from 'es-toolkit/array';
import { listDifferingItems } from '../../database/repositories/articleRepository';
import { listFeedIdsOfItems } from '../../database/repositories/downloadedItemRepository';
import { listAccountFeeds } from '../../database/repositories/feedRepository';
import type { RemoteState } from '../../database/schema';
import type { Absences } from '../syncClient';
import type { ClientContext } from './syncContext';

export function fetchRemoteState(
  { database, account, client }: ClientContext,
  previousState: RemoteState | null,
): Promise<RemoteState> {
  return client.pullChanges(previousState, async () =>
    previousState ? listDifferingItems(database, account.id, previousState) : [],
  );
}

/**
 * Has the client check the feeds with no id in the unread set, where absence is no proof of a read.
 * The items of `state` must have been downloaded, because only an item names its feed.
 */
export async function completeRemoteState(
  context: ClientContext,
  state: RemoteState,
): Promise<RemoteState> {
  return context.client.completeState?.(state, () => listAbsences(context, state)) ?? state;
}

async function listAbsences(
  { database, account }: ClientContext,
  state: RemoteState,
): Promise<Absences> {
  const feeds = await listAccountFeeds(database, account.id);
  const remoteFeedIds = difference(
    feeds.flatMap(({ remoteId }) => remoteId ?? []),
    await listFeedIdsOfItems(database, account.id, state.unreadIds),
  );
  const differingItems =
    remoteFeedIds.length > 0 ? await listDifferingItems(database, account.id, state) : [];
  const items = differingItems.filter(
    (item) => (!item.read || item.saved) && remoteFeedIds.includes(item.remoteFeedId),
  );
  return { remoteFeedIds, items };
}
