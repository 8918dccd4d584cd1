import { saveNarrationPosition } from '../database/repositories/queueRepository';
import { isSameRef } from '../queue/queueRefs';
import type { EngineContext } from './engineContext';
import { buildNarrationPosition } from './narrationPositions';
import { type PlaybackState, selectIsAudio } from './playbackStore';

const EPISODE_SAVE_INTERVAL_SEC = 5;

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
    const isPlayingEpisode = state.status === 'playing' && selectIsAudio(state);
    // The database stores whole seconds.
    const elapsedSec = Math.abs(state.positionSec - Math.floor(savedPositionSec)) / state.speed;
    if (!isPlayingEpisode || elapsedSec >= EPISODE_SAVE_INTERVAL_SEC) saveIfMoved(state);
  });
}

async function savePosition(
  { database, queue }: EngineContext,
  state: PlaybackState,
): Promise<void> {
  const { currentItem, utteranceIndex } = state;
  if (currentItem?.medium === 'audio') {
    await queue.handlers[currentItem.refType].savePosition(currentItem.refId, state);
  } else if (currentItem) {
    await saveNarrationPosition(database, buildNarrationPosition(currentItem, utteranceIndex));
  }
}
