import pLimit from 'p-limit';
import { QUEUE_ENTRY_TABLES } from '../database/repositories/queueRepository';
import { narrationPositions } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import type { EngineContext } from './engineContext';
import { loadCurrentItem } from './loadCurrentItem';

/** Keeps the store's current item equal to the database's, whichever module changes it. */
export interface QueueTracker {
  /** Runs `change` after all earlier ones, and then updates the store. */
  changeQueue<Result>(change: () => Promise<Result>): Promise<Result>;
  /** Resolves when the store reflects every change made so far. */
  waitUntilCurrent(): Promise<void>;
}

/** Positions flow only from the store to the database. */
const TRACKED_TABLES = QUEUE_ENTRY_TABLES.filter((table) => table !== narrationPositions);

export function createQueueTracker(context: EngineContext): QueueTracker {
  const { notices, speech, store, tableChanges } = context;
  const mutex = pLimit(1);
  let isStale = true;

  async function updateStore(): Promise<void> {
    await speech.voiceStore.hydrated;
    if (!isStale) return;
    isStale = false;
    await loadCurrentItem(context);
  }

  function invalidateStore(): void {
    isStale = true;
    mutex(updateStore).catch(notices.showError);
  }

  speech.voiceStore.subscribe(invalidateStore);
  subscribeToTables(tableChanges, TRACKED_TABLES, invalidateStore);
  // A changed text that could not be adopted during playback is adopted now.
  store.subscribe(({ status }, previous) => {
    if (status === 'paused' && previous.status !== 'paused') invalidateStore();
  });

  return {
    waitUntilCurrent: () => mutex(updateStore),
    changeQueue: (change) => mutex(() => change().finally(updateStore)),
  };
}
