import { clamp } from 'es-toolkit/math';
import { listPlayedItems, type QueueEntry } from '../database/repositories/queueRepository';
import { updateShowPrefs } from '../database/repositories/showRepository';
import { setSummarySaved } from '../database/repositories/summaryRepository';
import { findIndexAtTime } from '../narration/findUtterances';
import { finishItem, prependItems } from '../queue/queueEdits';
import { normalizeSpeed } from '../speech/voiceStore';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext } from './engineContext';
import { buildNarrationState } from './narrationPositions';
import { SEEK_STEP_SEC, type TransportCommands } from './playbackService';
import { type ItemState, selectIsPlaying } from './playbackStore';

/** Past this position, "previous" restarts the current item. */
const RESTART_THRESHOLD_SEC = 5;

export function createTransportCommands(
  { articles, database, notices, speech, store }: EngineContext,
  tracker: QueueTracker,
  engine: PlaybackEngine,
): TransportCommands {
  /** Reads the item when the change runs, so that a repeated command sees the previous result. */
  function bindCurrentItem(change: (item: QueueEntry) => Promise<void>): () => Promise<void> {
    return async () => {
      const { currentItem } = store.getState();
      if (currentItem) await change(currentItem);
    };
  }

  function applyPosition(position: Partial<ItemState>): void {
    store.setState(position);
    engine.restartIfPlaying();
  }

  function seekToTime(positionSec: number): void {
    const { narration, durationSec } = store.getState();
    applyPosition(
      narration
        ? buildNarrationState(narration, findIndexAtTime(narration, positionSec))
        : { positionSec: clamp(positionSec, 0, durationSec || Infinity) },
    );
  }

  async function rewindQueue(): Promise<void> {
    const [playedItem] = await listPlayedItems(database);
    const isNearStart = store.getState().positionSec <= RESTART_THRESHOLD_SEC;
    if (playedItem && isNearStart) await prependItems(database, [playedItem]);
    else seekToTime(0);
  }

  async function toggleItemSaved({ refType, refId, saved }: QueueEntry): Promise<void> {
    if (refType === 'article') await articles.setSaved([refId], !saved);
    if (refType === 'summary') await setSummarySaved(database, refId, !saved);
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
      const finishCurrentItem = bindCurrentItem((item) => finishItem(database, item, 'skipped'));
      engine.switchItem(finishCurrentItem).catch(notices.showError);
    },
    skipToPrevious() {
      engine.switchItem(rewindQueue).catch(notices.showError);
    },
    seekByStep(direction) {
      const { narration, utteranceIndex, positionSec } = store.getState();
      if (narration) applyPosition(buildNarrationState(narration, utteranceIndex + direction));
      else seekToTime(positionSec + direction * SEEK_STEP_SEC);
    },
    setSpeed(requestedSpeed) {
      const speed = normalizeSpeed(requestedSpeed);
      const { currentItem } = store.getState();
      const showId = currentItem?.refType === 'episode' ? currentItem.feedId : null;
      if (showId === null) speech.voiceStore.setState({ speed });
      else updateShowPrefs(database, showId, { speed }).catch(notices.showError);
      store.setState({ speed });
    },
    toggleSaved() {
      tracker.changeQueue(bindCurrentItem(toggleItemSaved)).catch(notices.showError);
    },
  };
}
