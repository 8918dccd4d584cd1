import { clamp } from 'es-toolkit/math';
import { listPlayedItems } from '../database/repositories/queueRepository';
import { findIndexAtTime } from '../narration/findUtterances';
import { isSameRef } from '../queue/queueRefs';
import { normalizeSpeed } from '../speech/voiceStore';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext } from './engineContext';
import { SEEK_STEP_SEC, type TransportCommands } from './playbackService';
import { buildSpokenItemState, type ItemState, selectIsPlaying } from './playbackStore';

/** Past this position, "previous" restarts the current item. */
const RESTART_THRESHOLD_SEC = 5;

export function createTransportCommands(
  { database, notices, queue, speech, store }: EngineContext,
  tracker: QueueTracker,
  engine: PlaybackEngine,
): TransportCommands {
  /** Where the current item resumed, if it followed another. "Previous" counts from there. */
  let startSec = 0;
  store.subscribe(({ currentItem, positionSec }, previous) => {
    if (isSameRef(currentItem, previous.currentItem)) startSec = Math.min(startSec, positionSec);
    else startSec = previous.currentItem ? positionSec : 0;
  });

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

  async function rewindQueue(): Promise<void> {
    const [playedItem] = await listPlayedItems(database);
    const isNearStart = store.getState().positionSec - startSec <= RESTART_THRESHOLD_SEC;
    if (playedItem && isNearStart) await queue.reopenItem(playedItem);
    else seekToTime(0);
  }

  async function toggleItemSaved(): Promise<void> {
    const { currentItem: item } = store.getState();
    if (item?.medium !== 'speech') return;
    await queue.handlers[item.refType].setSaved(item.refId, !item.saved);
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
      engine.finishItem('skipped').catch(notices.showError);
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
      } else if (currentItem?.feedSpeed) {
        queue.handlers[currentItem.refType]
          .saveSpeed?.(currentItem, speed)
          .catch(notices.showError);
      } else {
        speech.voiceStore.setState({ speed });
      }
      store.setState({ speed });
    },
    toggleSaved() {
      tracker.changeQueue(toggleItemSaved).catch(notices.showError);
    },
  };
}
