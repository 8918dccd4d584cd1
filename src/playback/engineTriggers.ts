import { isSameRef } from '../queue/queueRefs';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { EngineContext } from './engineContext';
import { type PlaybackState, selectCurrentUtterance, selectNarration } from './playbackStore';
import { isExpired } from './sleepTimer';

/** Makes a change of item, text, speed, pitch or voice audible at once. */
export function restartOnChanges({ speech, store }: EngineContext, engine: PlaybackEngine): void {
  store.subscribe((state, previous) => {
    if (isSoundOutdated(state, previous)) engine.restartIfPlaying();
  });
  speech.voiceStore.subscribe((prefs, previous) => {
    const isVoiceChanged =
      prefs.pitch !== previous.pitch || prefs.voiceByLanguage !== previous.voiceByLanguage;
    if (isVoiceChanged && selectNarration(store.getState())) engine.restartIfPlaying();
  });
}

function isSoundOutdated(state: PlaybackState, previous: PlaybackState): boolean {
  const isSentenceReplaced =
    selectNarration(state) !== selectNarration(previous) &&
    selectCurrentUtterance(state)?.text !== selectCurrentUtterance(previous)?.text;
  const isItemReplaced = !isSameRef(state.currentItem, previous.currentItem);
  return isItemReplaced || isSentenceReplaced || state.speed !== previous.speed;
}

/** Pauses for a call and resumes after it, unless the user has paused in the meantime. */
export function pauseOnInterruptions(
  { audioPlayer, store }: EngineContext,
  engine: PlaybackEngine,
): void {
  audioPlayer.addInterruptionListener((interruption) => {
    const { status } = store.getState();
    if (interruption === 'ended') {
      if (status === 'interrupted') engine.startPlayback();
    } else {
      const isResumable = interruption === 'began' && status !== 'paused';
      engine.enterStatus(isResumable ? 'interrupted' : 'paused');
    }
  });
}

/** Checks the deadline on each player event, so that a narration stops between two sentences. */
export function pauseAtSleepDeadline({ store }: EngineContext, engine: PlaybackEngine): void {
  store.subscribe(({ currentItem, sleepTimer, status }, previous) => {
    if (sleepTimer?.duration === 'endOfItem' && !currentItem) store.setState({ sleepTimer: null });
    if (!sleepTimer || !isExpired(sleepTimer) || status === 'paused') return;
    store.setState({ sleepTimer: null });
    // A deadline that passed during a pause must not stop the playback that the user now starts.
    const wasSilent = previous.status === 'paused' && !previous.previewedVoice;
    if (!wasSilent) engine.enterStatus('paused');
  });
}
