import { listQueueEntries } from '../database/repositories/queueRepository';
import { queueItems } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import { createCoalescedTask } from '../utils/createCoalescedTask';
import type { EngineContext } from './engineContext';
import { type LoadedState, loadItemState, subscribeToItemChanges } from './loadCurrentItem';

/** Returns the state of the item after the one with `currentId`, or null if it is not loaded. */
export type NextItemPreloader = (currentId: number) => LoadedState | null;

/**
 * Keeps the next item loaded during playback, so that starting it needs no query. A query can wait
 * for seconds behind a backup or a refresh.
 */
export function createNextItemPreloader(context: EngineContext): NextItemPreloader {
  const { database, notices, queue, store, tableChanges } = context;
  const preloading = createCoalescedTask(preloadNextItem, notices.showError);
  let preloaded: { currentId: number; state: LoadedState; queueVersion: number } | null = null;
  let latestQueueVersion = 0;
  let isStale = true;

  async function preloadNextItem(): Promise<void> {
    const queueVersion = latestQueueVersion;
    const [currentEntry, nextEntry] = await listQueueEntries(database, 2);
    const item = nextEntry?.state === 'queued' ? await queue.loadItem(nextEntry) : null;
    const state = item && (await loadItemState(context, item));
    preloaded = currentEntry && state ? { currentId: currentEntry.id, state, queueVersion } : null;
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
    preloaded?.currentId === currentId && preloaded.queueVersion === latestQueueVersion
      ? preloaded.state
      : null;
}
