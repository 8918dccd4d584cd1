import { clamp } from 'es-toolkit/math';
import { markHeadlineHeard } from '../database/repositories/headlineRepository';
import { listPlayedItems } from '../database/repositories/queueRepository';
import { findIndexAtTime, findParagraphIndex } from '../narration/findUtterances';
import type { SpokenItem } from '../queue/queueHandlers';
import { isSameRef } from '../queue/queueRefs';
import { normalizeSpeed } from '../speech/voiceStore';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext } from './engineContext';
import { selectCurrentHeadline, selectHeadlines } from './headlineSelectors';
import { SEEK_STEP_SEC, type TextUnit, type TransportCommands } from './playbackService';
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
        : { positionSec: clamp(positionSec, 0, durationSec || Infinity), hasSeeked: true },
    );
  }

  /** An `index` past the last utterance ends the item. A skipped headline counts as heard. */
  function seekToUtterance(item: SpokenItem, index: number): void {
    const headline = selectCurrentHeadline(store.getState());
    if (headline && index > store.getState().utteranceIndex) {
      markHeadlineHeard(database, headline).catch(notices.showError);
    }
    if (index < item.narration.utterances.length) applyPosition(buildSpokenItemState(item, index));
    else engine.finishItem('skipped').catch(notices.showError);
  }

  function seekByStep(direction: 1 | -1, unit: TextUnit = 'sentence'): void {
    const { currentItem: item, utteranceIndex, positionSec } = store.getState();
    if (item?.medium !== 'speech') seekToTime(positionSec + direction * SEEK_STEP_SEC);
    else if (unit === 'sentence') seekToUtterance(item, utteranceIndex + direction);
    else seekToUtterance(item, findParagraphIndex(item.narration, utteranceIndex, direction));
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
    await queue.handlers[item.refType].setSaved?.(item.refId, !item.saved);
  }

  return {
    seekByStep,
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
      if (selectHeadlines(store.getState())) seekByStep(1);
      else engine.finishItem('skipped').catch(notices.showError);
    },
    skipToPrevious() {
      engine.switchItem(rewindQueue).catch(notices.showError);
      // Playback paused because the queue ended, not because the user paused it.
      if (!store.getState().currentItem) engine.startPlayback();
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
