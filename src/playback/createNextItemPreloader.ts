import { listQueueEntries } from '../database/repositories/queueRepository';
import { queueItems } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import { PRELOADED_ITEM_COUNT } from '../queue/createNarrationCache';
import { createCoalescedTask } from '../utils/createCoalescedTask';
import type { EngineContext } from './engineContext';
import { type LoadedState, loadItemState, subscribeToItemChanges } from './loadCurrentItem';

/** Returns the state of the item after the one with `currentId`, or null if it is not loaded. */
export type NextItemPreloader = (currentId: number) => LoadedState | null;

/**
 * Keeps the next items loaded during playback, so that starting one needs no query. A query can wait
 * for seconds behind a backup or a refresh.
 */
export function createNextItemPreloader(context: EngineContext): NextItemPreloader {
  const { database, notices, queue, store, tableChanges } = context;
  const preloading = createCoalescedTask(preloadNextItems, notices.showError);
  let statesByPreviousId = new Map<number, LoadedState>();
  let isStale = true;

  async function preloadNextItems(): Promise<void> {
    // If the queue changes during this run, its results go to the discarded map.
    const states = statesByPreviousId;
    const entries = await listQueueEntries(database, 1 + PRELOADED_ITEM_COUNT);
    for (const [index, { id }] of entries.entries()) {
      const nextEntry = entries[index + 1];
      const item = nextEntry?.state === 'queued' ? await queue.loadItem(nextEntry) : null;
      if (item) states.set(id, await loadItemState(context, item));
    }
  }

  function preloadIfDue(): void {
    if (!isStale || store.getState().status !== 'playing') return;
    isStale = false;
    preloading.requestRun();
  }

  subscribeToTables(tableChanges, [queueItems], () => (statesByPreviousId = new Map()));
  subscribeToItemChanges(context, () => {
    isStale = true;
    preloadIfDue();
  });
  store.subscribe(preloadIfDue);

  // Only a change of the queue invalidates a state. The tracker corrects any other difference.
  return (currentId) => statesByPreviousId.get(currentId) ?? null;
}
