import { and, desc, eq, inArray, max, min, not, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { QueueItem, QueueRef } from '../../entities';
import { isUnfinished, refersToRow } from '../../queueConditions';
import { articles, narrationPositions, queueItems } from '../../schema';
import { selectRows } from '../../selectRows';
import { type NarrationPosition, saveNarrationPosition } from './positions';

export interface RemovedItem {
  item: QueueItem;
  position: NarrationPosition | null;
}

/** Played items protect their articles from retention, so their count is limited. */
const MAX_PLAYED_ITEM_COUNT = 50;

/** The current item, the upcoming ones, and then the played ones. */
export const PLAYBACK_ORDER = [
  sql`case ${queueItems.state} when 'playing' then 0 when 'queued' then 1 else 2 end`,
  queueItems.order,
  queueItems.id,
];

/**
 * Queues `refs` in order at one end of the queue. An item that already exists moves there, and a
 * played one starts from its beginning.
 */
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
  if (end === 'front') await clearPlayingState(database);
  await deletePlayedPositions(database, refs);
  await database
    .insert(queueItems)
    .select(selectRows(queueItems, items))
    .onConflictDoUpdate({
      target: [queueItems.refType, queueItems.refId],
      set: { state: 'queued', order: sql`excluded."order"` },
    });
}

/** Makes an unfinished item the current one without changing the order. */
export function setCurrentItem(database: Database, id: number): Promise<void> {
  return database.transaction(async (transaction) => {
    await clearPlayingState(transaction);
    await transaction
      .update(queueItems)
      .set({ state: 'playing' })
      .where(and(eq(queueItems.id, id), isUnfinished));
  });
}

/**
 * Makes the item the most recently played one. A skipped one keeps what `reopenQueueItem` needs, so
 * call this before its article is marked read.
 */
export function markQueueItemDone(
  database: Database,
  id: number,
  { isSkipped }: { isSkipped: boolean },
): Promise<void> {
  const isUnreadArticle = and(refersToRow('article', articles.id), not(articles.read));
  const skippedUnread =
    isSkipped && sql`exists (select 1 from ${articles} where ${isUnreadArticle})`;
  return database.transaction(async (transaction) => {
    const { maximum } = await getOrderRange(transaction);
    await transaction
      .update(queueItems)
      .set({ state: 'done', order: maximum + 1, skippedUnread })
      .where(eq(queueItems.id, id));
    if (!isSkipped) {
      await transaction.delete(narrationPositions).where(eq(narrationPositions.queueItemId, id));
    }
    const excessItems = (await listPlayedItems(transaction)).slice(MAX_PLAYED_ITEM_COUNT);
    const excessIds = excessItems.map((item) => item.id);
    await transaction.delete(queueItems).where(isAnyOf(queueItems.id, excessIds));
  });
}

/** Makes a played item unfinished again, at the position where it was skipped, if it was. */
export async function reopenQueueItem(database: Database, id: number): Promise<void> {
  await database.update(queueItems).set({ state: 'queued' }).where(eq(queueItems.id, id));
}

/** Lists the current item and then the upcoming ones. */
export function listUnfinishedItems(database: Database): Promise<QueueItem[]> {
  return database
    .select()
    .from(queueItems)
    .where(isUnfinished)
    .orderBy(...PLAYBACK_ORDER);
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

async function clearPlayingState(database: Database): Promise<void> {
  await database.update(queueItems).set({ state: 'queued' }).where(eq(queueItems.state, 'playing'));
}

async function deletePlayedPositions(database: Database, refs: QueueRef[]): Promise<void> {
  const refKeys = refs.map(({ refType, refId }) => refType + refId);
  const isListed = isAnyOf(sql`${queueItems.refType} || ${queueItems.refId}`, refKeys);
  const playedIds = database
    .select({ id: queueItems.id })
    .from(queueItems)
    .where(and(not(isUnfinished), isListed));
  await database
    .delete(narrationPositions)
    .where(inArray(narrationPositions.queueItemId, playedIds));
}

async function getOrderRange(database: Database): Promise<{ minimum: number; maximum: number }> {
  const [range] = await database
    .select({ minimum: min(queueItems.order), maximum: max(queueItems.order) })
    .from(queueItems);
  return { minimum: range?.minimum ?? 0, maximum: range?.maximum ?? 0 };
}
