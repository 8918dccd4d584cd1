import { clamp } from 'es-toolkit/math';
import {
  getCurrentEntry,
  listPlayedItems,
  type QueueEntry,
} from '../database/repositories/queueRepository';
import { findIndexAtTime } from '../narration/findUtterances';
import type { PlayableItem } from '../queue/queueHandlers';
import { normalizeSpeed } from '../speech/voiceStore';
import type { ItemSelector } from './createItemSelector';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext, Prelude } from './engineContext';
import { SEEK_STEP_SEC, type TransportCommands } from './playbackService';
import { buildSpokenItemState, type ItemState, selectIsPlaying } from './playbackStore';

/** Past this position, "previous" restarts the current item. */
const RESTART_THRESHOLD_SEC = 5;

export function createTransportCommands(
  { database, notices, queue, speech, store }: EngineContext,
  tracker: QueueTracker,
  engine: PlaybackEngine,
  selector: ItemSelector,
): TransportCommands {
  /** The item that the last skip led to, at the position where it then was. */
  let skipTarget: QueueEntry | null = null;

  /** Reads the item when the change runs, so that a repeated command sees the previous result. */
  function bindCurrentItem<Result>(
    change: (item: PlayableItem) => Promise<Result>,
  ): () => Promise<Result | void> {
    return async () => {
      const { currentItem } = store.getState();
      if (currentItem) return change(currentItem);
    };
  }

  function applyPosition(position: Partial<ItemState>): void {
    store.setState(position);
    engine.restartIfPlaying();
  }

  function seekToTime(positionSec: number): void {
    const { currentItem, durationSec } = store.getState();
    applyPosition(
      currentItem?.medium === 'speech'
        ? buildSpokenItemState(currentItem, findIndexAtTime(currentItem.narration, positionSec))
        : { positionSec: clamp(positionSec, 0, durationSec || Infinity) },
    );
  }

  async function skipItem(item: PlayableItem): Promise<Prelude | undefined> {
    await queue.finishItem(item, 'skipped');
    const prelude = await selector.selectFirstAvailable();
    skipTarget = await getCurrentEntry(database);
    return prelude;
  }

  async function rewindQueue(): Promise<void> {
    const [playedItem] = await listPlayedItems(database);
    const { currentItem, positionSec } = store.getState();
    // Undoing a skip onto a half-played item must not rewind that item.
    const startSec = skipTarget && skipTarget.id === currentItem?.id ? skipTarget.positionSec : 0;
    const isNearStart = positionSec - startSec <= RESTART_THRESHOLD_SEC;
    if (playedItem && isNearStart) await queue.reopenItem(playedItem);
    else seekToTime(0);
  }

  async function toggleItemSaved({ medium, refType, refId, saved }: PlayableItem): Promise<void> {
    if (medium === 'speech') await queue.handlers[refType].setSaved(refId, !saved);
  }

  return {
    seekToTime,
    startPlayback: engine.startPlayback,
    pausePlayback() {
      engine.enterStatus('paused');
    },
    togglePlayback() {
      if (selectIsPlaying(store.getState())) engine.enterStatus('paused');
      else engine.startPlayback();
    },
    skipToNext() {
      engine.switchItem(bindCurrentItem(skipItem)).catch(notices.showError);
    },
    skipToPrevious() {
      engine.switchItem(rewindQueue).catch(notices.showError);
    },
    seekByStep(direction) {
      const { currentItem, utteranceIndex, positionSec } = store.getState();
      if (currentItem?.medium === 'speech') {
        applyPosition(buildSpokenItemState(currentItem, utteranceIndex + direction));
      } else {
        seekToTime(positionSec + direction * SEEK_STEP_SEC);
      }
    },
    setSpeed(requestedSpeed) {
      const speed = normalizeSpeed(requestedSpeed);
      const { currentItem } = store.getState();
      if (currentItem?.medium === 'audio') {
        queue.handlers[currentItem.refType].saveSpeed(currentItem, speed).catch(notices.showError);
      } else {
        speech.voiceStore.setState({ speed });
      }
      store.setState({ speed });
    },
    toggleSaved() {
      tracker.changeQueue(bindCurrentItem(toggleItemSaved)).catch(notices.showError);
    },
  };
}
