import {
  getNextEntry,
  type QueueEntry,
  upsertQueueItems,
} from '../database/repositories/queueRepository';
import { getUserMessage } from '../utils/userError';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext } from './engineContext';
import { type PlaybackStatus, selectIsPlaying } from './playbackStore';
import { playEpisode } from './playEpisode';
import { playNarration } from './playNarration';

/**
 * Plays the store's current item from the store's position. Every sound belongs to one
 * `AbortSignal`, and each transition aborts the previous signal, so that two sounds cannot overlap
 * and a late callback has no effect.
 */
export interface PlaybackEngine {
  /** Stops all sound. Returns the signal that the next transition aborts. */
  enterStatus(status: Exclude<PlaybackStatus, 'playing'>): AbortSignal;
  startPlayback(): void;
  /** Applies a changed item, position, speed or voice, unless playback is paused. */
  restartIfPlaying(): void;
  /** Stops the current item at once, and continues with whichever is first after `change`. */
  switchItem(change: () => Promise<void>): Promise<void>;
}

export function createPlaybackEngine(
  context: EngineContext,
  tracker: QueueTracker,
): PlaybackEngine {
  const { audioPlayer, database, notices, queue, store } = context;
  /** The items that have failed since playback started or an item last ended. */
  const failedItemIds = new Set<number>();
  let controller = new AbortController();

  function enterStatus(status: PlaybackStatus): AbortSignal {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    store.setState({ status, passage: null, previewedVoice: null });
    return signal;
  }

  function restartPlayback(): void {
    const signal = enterStatus('buffering');
    playCurrentItem(signal).catch((error: unknown) => {
      if (!signal.aborted) enterStatus('paused');
      store.setState({ errorMessage: getUserMessage(error) });
      notices.showError(error);
    });
  }

  function restartIfPlaying(): void {
    if (selectIsPlaying(store.getState())) restartPlayback();
  }

  function switchItem(change: () => Promise<void>): Promise<void> {
    const completion = tracker.changeQueue(change);
    restartIfPlaying();
    return completion.catch((error: unknown) => {
      // The queue is unchanged, so playing on would repeat the same item indefinitely.
      enterStatus('paused');
      throw error;
    });
  }

  async function playCurrentItem(signal: AbortSignal): Promise<void> {
    await Promise.all([tracker.waitUntilCurrent(), audioPlayer.activateSession()]);
    if (signal.aborted) return;
    const item = store.getState().currentItem;
    if (!item) {
      enterStatus('paused');
      return;
    }
    const playback =
      item.medium === 'audio'
        ? playEpisode(context, item, signal)
        : playNarration(context, tracker, signal);
    await playback.then(
      () => advanceQueue(item, signal),
      (error: unknown) => skipFailedItem(item, error, signal),
    );
  }

  async function advanceQueue(item: QueueEntry, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    if (store.getState().sleepTimer?.duration === 'endOfItem') {
      enterStatus('paused');
      store.setState({ sleepTimer: null });
    }
    failedItemIds.clear();
    await switchItem(() => queue.finishItem(item, 'ended'));
  }

  /** Moves `item`, still unplayed, to the end. Rethrows `error` if nothing else can play. */
  async function skipFailedItem(
    item: QueueEntry,
    error: unknown,
    signal: AbortSignal,
  ): Promise<void> {
    const nextItem = await getNextEntry(database);
    if (signal.aborted) return;
    failedItemIds.add(item.id);
    if (!nextItem || failedItemIds.has(nextItem.id)) throw error;
    notices.showNotice(`Skipped “${item.title}”. ${getUserMessage(error)}`);
    await switchItem(() => upsertQueueItems(database, [item], 'back'));
  }

  return {
    enterStatus,
    restartIfPlaying,
    switchItem,
    startPlayback() {
      if (selectIsPlaying(store.getState())) return;
      failedItemIds.clear();
      store.setState({ errorMessage: null });
      restartPlayback();
    },
  };
}
