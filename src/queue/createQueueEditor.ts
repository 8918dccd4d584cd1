import type { Database } from '../database/createDatabase';
import { takeEpisodesToQueue } from '../database/repositories/episodeRepository';
import {
  deleteQueueItems,
  listUnfinishedItems,
  markQueueItemDone,
  type QueueEntry,
  reopenQueueItem,
  upsertQueueItems,
} from '../database/repositories/queueRepository';
import type { QueueItem, QueueRef } from '../types';
import { matchQueuedItems } from './matchQueuedItems';
import type { FinishReason, QueueHandlers } from './queueHandlers';
import { isSameRef } from './queueRefs';

/** Changes the stored queue. Each edit is one transaction. */
export interface QueueEditor {
  /** Puts `refs` first. Each replaces a queued item that has the same content. */
  prependItems(refs: QueueRef[]): Promise<void>;
  /** Puts `refs` directly after the current item. */
  insertItemsNext(refs: QueueRef[]): Promise<void>;
  /** Returns the count of appended items, which omits those that were already queued. */
  appendItems(refs: QueueRef[]): Promise<number>;
  /** Appends, once each, the new episodes of the shows that have automatic queueing. */
  queueNewEpisodes(): Promise<void>;
  /** `toIndex` counts the items after the current one, which cannot be moved or displaced. */
  moveItem(itemId: number, toIndex: number): Promise<void>;
  /** Moves `entry` to the played items. */
  finishItem(entry: QueueEntry, reason: FinishReason): Promise<void>;
  /** Makes a played item the current one. A skipped one regains its position and its state. */
  reopenItem(item: QueueItem): Promise<void>;
}

export function createQueueEditor(database: Database, handlers: QueueHandlers): QueueEditor {
  async function prependItems(transaction: Database, refs: QueueRef[]): Promise<void> {
    const matches = await matchQueuedItems(transaction, handlers, refs);
    const copyIds = matches.flatMap(({ ref, queuedItem }) =>
      queuedItem && !isSameRef(queuedItem, ref) ? queuedItem.id : [],
    );
    const distinctRefs = matches.map(({ ref }) => ref);
    if (copyIds.length > 0) await deleteQueueItems(transaction, copyIds);
    await upsertQueueItems(transaction, distinctRefs, 'front');
  }

  async function insertItemsNext(transaction: Database, refs: QueueRef[]): Promise<void> {
    const currentItems = (await listUnfinishedItems(transaction)).slice(0, 1);
    await prependItems(transaction, [...currentItems, ...refs]);
  }

  async function appendItems(transaction: Database, refs: QueueRef[]): Promise<number> {
    const matches = await matchQueuedItems(transaction, handlers, refs);
    const newRefs = matches.flatMap(({ ref, queuedItem }) => (queuedItem ? [] : ref));
    await upsertQueueItems(transaction, newRefs, 'back');
    return newRefs.length;
  }

  async function queueNewEpisodes(transaction: Database): Promise<void> {
    const ids = await takeEpisodesToQueue(transaction);
    const refs = ids.map((refId): QueueRef => ({ refType: 'episode', refId }));
    await appendItems(transaction, refs);
  }

  return {
    prependItems: (refs) => database.transaction((transaction) => prependItems(transaction, refs)),
    insertItemsNext: (refs) =>
      database.transaction((transaction) => insertItemsNext(transaction, refs)),
    appendItems: (refs) => database.transaction((transaction) => appendItems(transaction, refs)),
    queueNewEpisodes: () => database.transaction(queueNewEpisodes),
    moveItem: (itemId, toIndex) =>
      database.transaction(async (transaction) => {
        const upcomingItems = (await listUnfinishedItems(transaction)).slice(1);
        const fromIndex = upcomingItems.findIndex((item) => item.id === itemId);
        if (fromIndex < 0) return;
        upcomingItems.splice(toIndex, 0, ...upcomingItems.splice(fromIndex, 1));
        await upsertQueueItems(transaction, upcomingItems, 'back');
      }),
    finishItem: ({ id, refType, refId }, reason) =>
      database.transaction(async (transaction) => {
        await markQueueItemDone(transaction, id, { isSkipped: reason === 'skipped' });
        await handlers[refType].finishItem?.(transaction, refId, reason);
      }),
    reopenItem: (item) =>
      database.transaction(async (transaction) => {
        await reopenQueueItem(transaction, item.id);
        await prependItems(transaction, [item]);
        await handlers[item.refType].reopenItem?.(transaction, item);
      }),
  };
}
