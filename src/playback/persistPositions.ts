import { saveEpisodeProgress } from '../database/repositories/episodeRepository';
import { saveNarrationPosition } from '../database/repositories/queueRepository';
import { isSameRef } from '../queue/queueRefs';
import type { EngineContext } from './engineContext';
import { type PlaybackState, selectCurrentUtterance, selectProgress } from './playbackStore';

const EPISODE_SAVE_INTERVAL_SEC = 5;
const PLAYED_PROGRESS = 0.95;

/**
 * Saves the position at each sentence, after each 5 s of an episode, and whenever an item stops
 * being audible. The player's own events drive it, so it needs no timer.
 */
export function persistPositions(context: EngineContext): void {
  let savedPositionSec = 0;

  function saveIfMoved(state: PlaybackState): void {
    if (state.positionSec === savedPositionSec) return;
    savedPositionSec = state.positionSec;
    savePosition(context, state).catch(context.notices.showError);
  }

  context.store.subscribe((state, previous) => {
    if (!isSameRef(state.currentItem, previous.currentItem)) {
      saveIfMoved(previous);
      savedPositionSec = state.positionSec;
      return;
    }
    const isPlayingEpisode = state.status === 'playing' && !state.narration;
    const elapsedSec = Math.abs(state.positionSec - savedPositionSec) / state.speed;
    if (!isPlayingEpisode || elapsedSec >= EPISODE_SAVE_INTERVAL_SEC) saveIfMoved(state);
  });
}

async function savePosition({ database }: EngineContext, state: PlaybackState): Promise<void> {
  const { currentItem, utteranceIndex } = state;
  if (!currentItem) return;
  const utterance = selectCurrentUtterance(state);
  const positionSec = Math.floor(state.positionSec);

  if (utterance) {
    const position = { utteranceIndex, utteranceText: utterance.text, positionSec };
    await saveNarrationPosition(database, { queueItemId: currentItem.id, ...position });
  } else if (currentItem.refType === 'episode') {
    await saveEpisodeProgress(database, currentItem.refId, {
      positionSec,
      durationSec: Math.round(state.durationSec) || null,
      played: selectProgress(state) >= PLAYED_PROGRESS,
    });
  }
}
