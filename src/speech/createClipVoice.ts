import type { AudioPlayer } from './audioPlayer';
import type { ClipCache } from './createClipCache';
import type { SpeechRequest, SpeechSynthesizer, Voice } from './voice';
import { appendSilence } from './wav';

export interface ClipOutput {
  clipCache: ClipCache;
  audioPlayer: AudioPlayer;
}

/**
 * Creates a voice that renders each text to a cached clip and plays it like any other audio. The
 * pause is part of the clip, so the player changes its source once a sentence, during silence.
 */
export function createClipVoice(
  synthesizer: SpeechSynthesizer,
  { clipCache, audioPlayer }: ClipOutput,
): Voice {
  function loadClip(request: SpeechRequest): Promise<string> {
    return clipCache.loadClip(buildClipKey(request), async () =>
      appendSilence(await synthesizer.synthesizeSpeech(request), request.pauseMs),
    );
  }

  return {
    listVoices: () => synthesizer.listVoices(),
    isPrepared: (request) => clipCache.hasClip(buildClipKey(request)),
    async prepareSpeech(request) {
      await loadClip(request);
    },
    async speakText(request, signal) {
      await audioPlayer.playAudio({ uri: await loadClip(request), speed: request.speed }, signal);
    },
  };
}

/** The player applies the speed, so a change of speed keeps the clips valid. */
function buildClipKey({ voiceId, pitch, pauseMs, text }: SpeechRequest): string {
  return JSON.stringify([voiceId, pitch, pauseMs, text]);
}
