import type { AudioPlayer } from './audioPlayer';
import type { ClipCache } from './createClipCache';
import type { SpeechSynthesizer, SynthesisRequest, Voice } from './voice';

export interface ClipOutput {
  clipCache: ClipCache;
  audioPlayer: AudioPlayer;
}

/** Creates a voice that renders each text to a cached clip and plays it like any other audio. */
export function createClipVoice(
  synthesizer: SpeechSynthesizer,
  { clipCache, audioPlayer }: ClipOutput,
): Voice {
  function loadClip(request: SynthesisRequest): Promise<string> {
    return clipCache.loadClip(buildClipKey(request), () => synthesizer.synthesizeSpeech(request));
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
function buildClipKey({ voiceId, pitch, text }: SynthesisRequest): string {
  return JSON.stringify([voiceId, pitch, text]);
}
