import { createCoalescedTask } from '../utils/createCoalescedTask';
import { createNextItemPreloader } from './createNextItemPreloader';
import type { EngineContext } from './engineContext';
import {
  loadCurrentItem,
  type LoadedState,
  setLoadedState,
  subscribeToItemChanges,
} from './loadCurrentItem';

/** Keeps the store's current item equal to the database's, whichever module changes it. */
export interface QueueTracker {
  /** Runs `change` after all earlier ones, and then updates the store. */
  changeQueue<Result>(change: () => Promise<Result>): Promise<Result>;
  /** Resolves when the store reflects every write made so far. */
  waitUntilCurrent(): Promise<void>;
  /** Resolves when the store reflects every call of `changeQueue`. It waits for no other query. */
  waitForChanges(): Promise<unknown>;
  /** Returns the state of the item after the current one, if it is certain without a query. */
  getNextState(): LoadedState | null;
  /** Gives the store `state` at once, and then runs `change`, which must lead to that state. */
  changeQueueOptimistically(state: LoadedState, change: () => Promise<unknown>): Promise<void>;
}

export function createQueueTracker(context: EngineContext): QueueTracker {
  const { notices, speech, store } = context;
  const getPreloadedState = createNextItemPreloader(context);
  const pendingChanges = new Set<Promise<unknown>>();
  let optimisticChangeCount = 0;
  const storeUpdate = createCoalescedTask(async () => {
    await speech.voiceStore.hydrated;
    await loadCurrentItem(context, () => optimisticChangeCount > 0);
  }, notices.showError);

  function trackChange<Result>(completion: Promise<Result>): Promise<Result> {
    pendingChanges.add(completion);
    return completion.finally(() => pendingChanges.delete(completion));
  }

  storeUpdate.requestRun();
  trackChange(storeUpdate.waitUntilIdle()).catch(notices.showError);
  subscribeToItemChanges(context, storeUpdate.requestRun);
  // During playback, `loadCurrentItem` defers a changed text that lacks the spoken sentence. It
  // adopts that text at the next pause.
  store.subscribe(({ status }, previous) => {
    if (status === 'paused' && previous.status !== 'paused') storeUpdate.requestRun();
  });

  return {
    changeQueue: (change) => trackChange(storeUpdate.runExclusively(change)),
    waitUntilCurrent: storeUpdate.waitUntilIdle,
    waitForChanges: () => Promise.allSettled([...pendingChanges]),
    getNextState() {
      const { currentItem } = store.getState();
      return currentItem && pendingChanges.size === 0 ? getPreloadedState(currentItem.id) : null;
    },
    async changeQueueOptimistically(state, change) {
      optimisticChangeCount += 1;
      setLoadedState(context, state);
      await storeUpdate.runExclusively(() =>
        change().finally(() => {
          optimisticChangeCount -= 1;
          storeUpdate.requestRun();
        }),
      );
    },
  };
}
