import type { Database } from '../database/createDatabase';
import { setArticlesRead } from '../database/repositories/articleRepository';
import {
  rewindPlayedEpisode,
  saveEpisodeProgress,
} from '../database/repositories/episodeRepository';
import {
  deleteQueueItems,
  listUnfinishedItems,
  markQueueItemDone,
  type QueueEntry,
  upsertQueueItems,
} from '../database/repositories/queueRepository';
import type { QueueRef } from '../types';
import { matchQueuedItems } from './matchQueuedItems';
import { isSameRef } from './queueRefs';

/** Puts `refs` first. Each replaces a queued copy of its article that came from another feed. */
export function prependItems(database: Database, refs: QueueRef[]): Promise<void> {
  return database.transaction(async (transaction) => {
    const matches = await matchQueuedItems(transaction, refs);
    const copyIds = matches.flatMap(({ ref, queuedItem }) =>
      queuedItem && !isSameRef(queuedItem, ref) ? queuedItem.id : [],
    );
    const distinctRefs = matches.map(({ ref }) => ref);
    if (copyIds.length > 0) await deleteQueueItems(transaction, copyIds);
    await upsertQueueItems(transaction, distinctRefs, 'front');
  });
}

export function insertItemsNext(database: Database, refs: QueueRef[]): Promise<void> {
  return database.transaction(async (transaction) => {
    const currentItems = (await listUnfinishedItems(transaction)).slice(0, 1);
    await prependItems(transaction, [...currentItems, ...refs]);
  });
}

/** Returns the count of appended items. */
export function appendItems(database: Database, refs: QueueRef[]): Promise<number> {
  return database.transaction(async (transaction) => {
    const matches = await matchQueuedItems(transaction, refs);
    const newRefs = matches.flatMap(({ ref, queuedItem }) => (queuedItem ? [] : ref));
    await upsertQueueItems(transaction, newRefs, 'back');
    return newRefs.length;
  });
}

/** `toIndex` counts the items after the current one, which cannot be moved or displaced. */
export function moveItem(database: Database, itemId: number, toIndex: number): Promise<void> {
  return database.transaction(async (transaction) => {
    const upcomingItems = (await listUnfinishedItems(transaction)).slice(1);
    const fromIndex = upcomingItems.findIndex((item) => item.id === itemId);
    if (fromIndex < 0) return;
    upcomingItems.splice(toIndex, 0, ...upcomingItems.splice(fromIndex, 1));
    await upsertQueueItems(transaction, upcomingItems, 'back');
  });
}

/** Moves `item` to the played items. A skipped episode keeps its position unless it is played. */
export function finishItem(
  database: Database,
  { id, refType, refId }: QueueEntry,
  reason: 'ended' | 'skipped',
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (refType === 'article') await setArticlesRead(transaction, [refId], true);
    if (refType === 'episode') {
      if (reason === 'ended') await saveEpisodeProgress(transaction, refId, { played: true });
      await rewindPlayedEpisode(transaction, refId);
    }
    await markQueueItemDone(transaction, id);
  });
}
