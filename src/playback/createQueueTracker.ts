import { QUEUE_ENTRY_TABLES } from '../database/repositories/queueRepository';
import { narrationPositions } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import { createCoalescedTask } from '../utils/createCoalescedTask';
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
  const storeUpdate = createCoalescedTask(async () => {
    await speech.voiceStore.hydrated;
    await loadCurrentItem(context);
  }, notices.showError);

  storeUpdate.requestRun();
  speech.voiceStore.subscribe(storeUpdate.requestRun);
  subscribeToTables(tableChanges, TRACKED_TABLES, storeUpdate.requestRun);
  // During playback, `loadCurrentItem` ignores a changed text that lacks the spoken sentence. It
  // loads that text at the next pause.
  store.subscribe(({ status }, previous) => {
    if (status === 'paused' && previous.status !== 'paused') storeUpdate.requestRun();
  });

  return { waitUntilCurrent: storeUpdate.waitUntilIdle, changeQueue: storeUpdate.runExclusively };
}
