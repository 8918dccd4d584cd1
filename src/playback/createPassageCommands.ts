import { getVoiceSample } from '../speech/getVoiceSample';
import type { VoiceOption } from '../speech/voice';
import { logUnexpectedError } from '../utils/userError';
import { announceNote } from './announceNote';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { EngineContext } from './engineContext';
import { translateError } from './playbackErrors';
import type { Passage, PlaybackService } from './playbackService';
import { selectIsPlaying } from './playbackStore';
import { listUpcomingPhrases, speakUtterance } from './speakUtterance';

/** Creates the commands that speak outside the queue. */
export function createPassageCommands(
  context: EngineContext,
  engine: PlaybackEngine,
): Pick<
  PlaybackService,
  'announceError' | 'playPassage' | 'previewVoice' | 'stopPreview' | 'waitForTask'
> {
  const { audioPlayer, notices, speech, store } = context;
  let resumesAfterPreview = false;

  async function speakPassage(passage: Passage, signal: AbortSignal): Promise<void> {
    await audioPlayer.activateSession();
    for (const [index, utterance] of passage.utterances.entries()) {
      if (signal.aborted) return;
      store.setState({ passage: { id: passage.id, utterance } });
      speech.preparePhrases(listUpcomingPhrases(speech, passage, index));
      await speakUtterance(speech, passage, index, { signal, speed: passage.speed });
    }
  }

  async function speakSample(voice: VoiceOption, text: string, signal: AbortSignal): Promise<void> {
    store.setState({ previewedVoice: voice });
    await audioPlayer.activateSession();
    await speech.speakWithVoice(text, voice, { signal });
  }

  async function speakWhilePaused(
    speak: (signal: AbortSignal) => Promise<void>,
    onEnd: () => void,
  ): Promise<void> {
    const signal = engine.enterStatus('paused');
    await speak(signal).catch(notices.showError);
    if (!signal.aborted) onEnd();
  }

  function stopPreview(): void {
    if (resumesAfterPreview) engine.startPlayback();
    else engine.enterStatus('paused');
  }

  return {
    stopPreview,
    announceError(error) {
      logUnexpectedError(error);
      const announce = (signal: AbortSignal): Promise<void> =>
        announceNote(context, { cause: translateError(error) }, signal);
      if (store.getState().status === 'paused') {
        void speakWhilePaused(
          (signal) => audioPlayer.activateSession().then(() => announce(signal)),
          () => engine.enterStatus('paused'),
        );
      } else {
        engine.switchItem(async () => announce).catch(notices.showError);
      }
    },
    async waitForTask(task, timeoutMs) {
      const wasPlaying = selectIsPlaying(store.getState());
      const signal = engine.enterStatus('buffering');
      await audioPlayer
        .activateSession()
        .then(() => speech.waitInSilence(task, timeoutMs, signal))
        .catch(notices.showError);
      if (signal.aborted) return false;
      if (wasPlaying) engine.restartIfPlaying();
      else engine.enterStatus('paused');
      return true;
    },
    playPassage(passage) {
      void speakWhilePaused(
        (signal) => speakPassage(passage, signal),
        () => engine.enterStatus('paused'),
      );
    },
    previewVoice(voice, text = getVoiceSample(voice)) {
      const state = store.getState();
      if (!state.previewedVoice) resumesAfterPreview = selectIsPlaying(state);
      void speakWhilePaused((signal) => speakSample(voice, text, signal), stopPreview);
    },
  };
}
