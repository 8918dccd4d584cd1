import { getTableName } from 'drizzle-orm';
import pLimit from 'p-limit';
import { QUEUE_ENTRY_TABLES } from '../database/repositories/queueEntryRepository';
import { articleContents, narrationPositions } from '../database/schema';
import { loadCurrentItem } from './loadCurrentItem';
import type { PlaybackContext } from './playbackContext';

/** Keeps the store's current item equal to the database's, whichever module changes it. */
export interface QueueTracker {
  /** Runs `change` after all earlier ones, and then updates the store. */
  changeQueue<Result>(change: () => Promise<Result>): Promise<Result>;
  /** Resolves when the store reflects every change made so far. */
  waitUntilCurrent(): Promise<void>;
}

const TRACKED_TABLE_NAMES: string[] = [...QUEUE_ENTRY_TABLES, articleContents]
  .filter((table) => table !== narrationPositions)
  .map(getTableName);

export function createQueueTracker(context: PlaybackContext): QueueTracker {
  const { notices, speech, tableChanges } = context;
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
  tableChanges.subscribe((tableNames) => {
    if (tableNames.some((name) => TRACKED_TABLE_NAMES.includes(name))) invalidateStore();
  });

  return {
    waitUntilCurrent: () => mutex(updateStore),
    changeQueue: (change) => mutex(() => change().finally(updateStore)),
  };
}
