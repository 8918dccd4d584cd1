import { desc, eq, max, min, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { QueueItem, QueueRef } from '../../entities';
import { narrationPositions, queueItems } from '../../schema';
import { selectRows } from '../../selectRows';
import { type NarrationPosition, saveNarrationPosition } from './positions';

export interface RemovedItem {
  item: QueueItem;
  position: NarrationPosition | null;
}

/** Played items protect their articles from retention, so their count is limited. */
const MAX_PLAYED_ITEM_COUNT = 50;

/** Queues `refs` in order at one end of the queue. An item that already exists moves there. */
export async function upsertQueueItems(
  database: Database,
  refs: QueueRef[],
  end: 'front' | 'back',
): Promise<void> {
  if (refs.length === 0) return;
  const { minimum, maximum } = await getOrderRange(database);
  const firstOrder = end === 'front' ? minimum - refs.length : maximum + 1;
  const items = refs.map(({ refType, refId }, index) => ({
    refType,
    refId,
    order: firstOrder + index,
  }));
  await database
    .insert(queueItems)
    .select(selectRows(queueItems, items))
    .onConflictDoUpdate({
      target: [queueItems.refType, queueItems.refId],
      set: { state: 'queued', order: sql`excluded."order"` },
    });
}

/** Makes the item the most recently played one. Played again, it starts from its beginning. */
export function markQueueItemDone(database: Database, id: number): Promise<void> {
  return database.transaction(async (transaction) => {
    const { maximum } = await getOrderRange(transaction);
    await transaction
      .update(queueItems)
      .set({ state: 'done', order: maximum + 1 })
      .where(eq(queueItems.id, id));
    await transaction.delete(narrationPositions).where(eq(narrationPositions.queueItemId, id));
    const excessItems = (await listPlayedItems(transaction)).slice(MAX_PLAYED_ITEM_COUNT);
    const excessIds = excessItems.map((item) => item.id);
    await transaction.delete(queueItems).where(isAnyOf(queueItems.id, excessIds));
  });
}

/** Lists the current item and then the upcoming ones. */
export function listUnfinishedItems(database: Database): Promise<QueueItem[]> {
  return database
    .select()
    .from(queueItems)
    .where(eq(queueItems.state, 'queued'))
    .orderBy(queueItems.order, queueItems.id);
}

/** Lists the played items, the most recent first. */
export function listPlayedItems(database: Database): Promise<QueueItem[]> {
  return database
    .select()
    .from(queueItems)
    .where(eq(queueItems.state, 'done'))
    .orderBy(desc(queueItems.order));
}

export function deleteQueueItems(database: Database, ids: number[]): Promise<RemovedItem[]> {
  return deleteMatchingItems(database, isAnyOf(queueItems.id, ids));
}

export function deletePlayedItems(database: Database): Promise<RemovedItem[]> {
  return deleteMatchingItems(database, eq(queueItems.state, 'done'));
}

export function deleteAllQueueItems(database: Database): Promise<RemovedItem[]> {
  return deleteMatchingItems(database);
}

/** Undoes a deletion. An item that was queued again in the meantime stays where it is now. */
export function restoreQueueItems(database: Database, removedItems: RemovedItem[]): Promise<void> {
  return database.transaction(async (transaction) => {
    const items = removedItems.map(({ item }) => item);
    await transaction
      .insert(queueItems)
      .select(selectRows(queueItems, items))
      .onConflictDoNothing();
    for (const { position } of removedItems) {
      if (position) await saveNarrationPosition(transaction, position);
    }
  });
}

function deleteMatchingItems(database: Database, condition?: SQL): Promise<RemovedItem[]> {
  return database.transaction(async (transaction) => {
    const removedItems = await transaction
      .select({ item: queueItems, position: narrationPositions })
      .from(queueItems)
      .leftJoin(narrationPositions, eq(narrationPositions.queueItemId, queueItems.id))
      .where(condition);
    await transaction.delete(queueItems).where(condition);
    return removedItems;
  });
}

async function getOrderRange(database: Database): Promise<{ minimum: number; maximum: number }> {
  const [range] = await database
    .select({ minimum: min(queueItems.order), maximum: max(queueItems.order) })
    .from(queueItems);
  return { minimum: range?.minimum ?? 0, maximum: range?.maximum ?? 0 };
}
