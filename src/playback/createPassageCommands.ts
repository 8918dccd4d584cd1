import { getVoiceSample } from '../speech/getVoiceSample';
import type { VoiceOption } from '../speech/voice';
import { selectIsPlaying } from '../stores/playbackStore';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { PlaybackContext } from './playbackContext';
import type { Passage, PlaybackService } from './playbackService';
import { listPhrasesAhead, speakUtterance } from './speakUtterance';

/** Creates the commands that speak outside the queue. */
export function createPassageCommands(
  { audioPlayer, notices, speech, store }: PlaybackContext,
  engine: PlaybackEngine,
): Pick<PlaybackService, 'playPassage' | 'previewVoice'> {
  let resumesAfterPreview = false;

  async function speakPassage(passage: Passage, signal: AbortSignal): Promise<void> {
    await audioPlayer.activateSession();
    for (const [index, utterance] of passage.utterances.entries()) {
      if (signal.aborted) return;
      store.setState({ passage: { id: passage.id, utterance } });
      speech.preparePhrases(listPhrasesAhead(passage, index));
      await speakUtterance(speech, passage, index, { signal });
    }
  }

  async function speakSample(voice: VoiceOption, signal: AbortSignal): Promise<void> {
    store.setState({ previewedVoice: voice });
    await audioPlayer.activateSession();
    await speech.speakWithVoice(getVoiceSample(voice), voice, { signal });
  }

  async function speakWhilePaused(
    speak: (signal: AbortSignal) => Promise<void>,
    resumesQueue: boolean,
  ): Promise<void> {
    const signal = engine.enterStatus('paused');
    await speak(signal).catch(notices.showError);
    if (signal.aborted) return;
    if (resumesQueue) engine.startPlayback();
    else engine.enterStatus('paused');
  }

  return {
    playPassage(passage) {
      void speakWhilePaused((signal) => speakPassage(passage, signal), false);
    },
    previewVoice(voice) {
      const state = store.getState();
      if (!state.previewedVoice) resumesAfterPreview = selectIsPlaying(state);
      void speakWhilePaused((signal) => speakSample(voice, signal), resumesAfterPreview);
    },
  };
}
