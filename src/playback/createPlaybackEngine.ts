import type { QueueEntry } from '../database/repositories/queueRepository';
import type { FinishReason, PlayableItem } from '../queue/queueHandlers';
import { getUserMessage, logUnexpectedError } from '../utils/userError';
import type { ItemSelector } from './createItemSelector';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext, Prelude } from './engineContext';
import { isFullTextDue } from './isFullTextDue';
import { type PlaybackStatus, selectIsPlaying } from './playbackStore';
import { playEpisode } from './playEpisode';
import { playHeadlines } from './playHeadlines';
import { playNarration } from './playNarration';
import { requireText } from './requireText';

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
  /** Stops the current item at once, and continues with whichever is current after `change`. */
  switchItem(change: () => Promise<Prelude | void>): Promise<void>;
  /** Finishes the current item, and continues with the next one that can play. */
  finishItem(reason: FinishReason): Promise<void>;
}

export function createPlaybackEngine(
  context: EngineContext,
  tracker: QueueTracker,
  selector: ItemSelector,
): PlaybackEngine {
  const { audioPlayer, notices, queue, speech, store } = context;
  let controller = new AbortController();
  /** Requested once after each pause, because its native calls can wait behind other work. */
  let sessionActivation: Promise<void> | null = null;
  /** Stays set until it has ended, so that a restart or a call does not lose it. */
  let prelude: Prelude | void;

  function enterStatus(status: PlaybackStatus): AbortSignal {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    const waitStartTime = status === 'paused' ? null : store.getState().waitStartTime;
    store.setState({ status, waitStartTime, passage: null, previewedVoice: null });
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

  const switchItem: PlaybackEngine['switchItem'] = (change) => {
    const completion = tracker.changeQueue(async () => {
      prelude = await change();
    });
    restartIfPlaying();
    return completion.catch(pauseAndRethrow);
  };

  async function finishItem(reason: FinishReason): Promise<void> {
    const { currentItem } = store.getState();
    const nextState = tracker.getNextState();
    if (!currentItem || !nextState || !selector.isAvailable(nextState.currentItem)) {
      // A skip reads the item when it runs, so that a repeated one sees the previous result.
      return switchItem(() =>
        saveFinishedItem(reason === 'skipped' ? store.getState().currentItem : currentItem, reason),
      );
    }
    prelude = getChime(reason);
    await tracker
      .changeQueueOptimistically(nextState, () => saveFinishedItem(currentItem, reason))
      .catch(pauseAndRethrow);
  }

  async function saveFinishedItem(
    item: QueueEntry | null,
    reason: FinishReason,
  ): Promise<Prelude | undefined> {
    if (item) await queue.finishItem(item, reason);
    return (await selector.selectFirstAvailable()) ?? getChime(reason);
  }

  /** After a skip, the user expects the next item at once. */
  function getChime(reason: FinishReason): Prelude | undefined {
    if (reason === 'skipped' || !speech.voiceStore.getState().playsChime) return undefined;
    return (signal) => speech.playTone('chime', signal);
  }

  /** After a failed change of the queue, playing on would repeat the same item indefinitely. */
  function pauseAndRethrow(error: unknown): never {
    enterStatus('paused');
    throw error;
  }

  async function playCurrentItem(signal: AbortSignal): Promise<void> {
    sessionActivation ??= audioPlayer.activateSession();
    await Promise.all([tracker.waitForChanges(), sessionActivation]);
    if (signal.aborted) return;
    const outcome = prelude && store.getState().currentItem ? await prelude(signal) : null;
    if (signal.aborted) return;
    prelude = undefined;

    const item = store.getState().currentItem;
    if (!item || outcome === 'pause') {
      enterStatus('paused');
      return;
    }
    await playItem(item, signal).then(
      () => advanceQueue(signal),
      (error: unknown) => recoverFromFailure(item, error, signal),
    );
  }

  async function playItem(item: PlayableItem, signal: AbortSignal): Promise<void> {
    if (item.medium === 'audio') return playEpisode(context, item, signal);
    if (item.headlines) return playHeadlines(context, signal);
    await requireText(context, { tracker, selector }, signal);
    await playNarration(context, signal);
  }

  async function advanceQueue(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    if (store.getState().sleepTimer?.duration === 'endOfItem') {
      enterStatus('paused');
      store.setState({ sleepTimer: null });
    }
    const { currentItem } = store.getState();
    await finishItem(currentItem && isFullTextDue(context, currentItem) ? 'excerptEnded' : 'ended');
  }

  async function recoverFromFailure(
    item: QueueEntry,
    error: unknown,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) return;
    logUnexpectedError(error);
    await switchItem(() => selector.selectAfterFailure(item, error));
  }

  function startPlayback(): void {
    const state = store.getState();
    if (selectIsPlaying(state) && state.errorMessage === null) return;
    if (state.status !== 'interrupted') {
      prelude = undefined;
      selector.resetFailures();
      store.setState({ errorMessage: null, waitStartTime: null });
    }
    sessionActivation = null;
    restartPlayback();
  }

  return { enterStatus, finishItem, restartIfPlaying, startPlayback, switchItem };
}
