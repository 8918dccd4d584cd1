import { differenceBy, takeWhile } from 'es-toolkit/array';
import type { Database } from '../database/createDatabase';
import {
  listUnfinishedItems,
  type RemovedItem,
  restoreQueueItems,
  upsertQueueItems,
} from '../database/repositories/queueRepository';
import type { QueueItem } from '../types';

/** What `restoreItems` needs in order to undo a removal. */
export interface QueueRemoval {
  /** The unfinished ones among them were consecutive. */
  removedItems: RemovedItem[];
  /** The ids of the current and the upcoming items before the removal. */
  formerIds: number[];
}

export type ItemDeletion = (transaction: Database) => Promise<RemovedItem[]>;

export function removeItems(database: Database, deleteItems: ItemDeletion): Promise<QueueRemoval> {
  return database.transaction(async (transaction) => {
    const formerIds = (await listUnfinishedItems(transaction)).map(({ id }) => id);
    return { formerIds, removedItems: await deleteItems(transaction) };
  });
}

/** An item that was queued again in the meantime stays where it is now. */
export function restoreItems(database: Database, removal: QueueRemoval): Promise<void> {
  return database.transaction(async (transaction) => {
    const items = await listUnfinishedItems(transaction);
    await restoreQueueItems(transaction, removal.removedItems);
    const restoredItems = differenceBy(
      await listUnfinishedItems(transaction),
      items,
      ({ id }) => id,
    );
    if (restoredItems.length === 0 || items.length === 0) return;
    items.splice(findRestoreIndex(items, removal), 0, ...restoredItems);
    await upsertQueueItems(transaction, items, 'back');
  });
}

/**
 * Returns the former index, adjusted for the items that have since left or been put first. Only a
 * removed current item returns to index 0, and only while its successor is still current.
 */
function findRestoreIndex(items: QueueItem[], { formerIds, removedItems }: QueueRemoval): number {
  const removedIds = new Set(removedItems.map(({ item }) => item.id));
  const precedingIds = new Set(takeWhile(formerIds, (id) => !removedIds.has(id)));
  const firstKeptId = formerIds.find((id) => !removedIds.has(id));
  if (precedingIds.size === 0 && items[0]?.id === firstKeptId) return 0;

  const prependedItems = takeWhile(items, ({ id }) => !formerIds.includes(id));
  const precedingItems = items.filter(({ id }) => precedingIds.has(id));
  return Math.max(1, prependedItems.length + precedingItems.length);
}
