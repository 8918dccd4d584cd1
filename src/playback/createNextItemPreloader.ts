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
  let preloaded: { statesByPreviousId: Map<number, LoadedState>; queueVersion: number } | null =
    null;
  let latestQueueVersion = 0;
  let isStale = true;

  async function preloadNextItems(): Promise<void> {
    const queueVersion = latestQueueVersion;
    const entries = await listQueueEntries(database, 1 + PRELOADED_ITEM_COUNT);
    const statesByPreviousId = new Map<number, LoadedState>();
    for (const [index, { id }] of entries.entries()) {
      const nextEntry = entries[index + 1];
      const item = nextEntry?.state === 'queued' ? await queue.loadItem(nextEntry) : null;
      if (item) statesByPreviousId.set(id, await loadItemState(context, item));
    }
    preloaded = { statesByPreviousId, queueVersion };
  }

  function preloadIfDue(): void {
    if (!isStale || store.getState().status !== 'playing') return;
    isStale = false;
    preloading.requestRun();
  }

  subscribeToTables(tableChanges, [queueItems], () => (latestQueueVersion += 1));
  subscribeToItemChanges(context, () => {
    isStale = true;
    preloadIfDue();
  });
  store.subscribe(preloadIfDue);

  // Only a change of the queue invalidates the state. The tracker corrects any other difference.
  return (currentId) =>
    preloaded?.queueVersion === latestQueueVersion
      ? (preloaded.statesByPreviousId.get(currentId) ?? null)
      : null;
}
