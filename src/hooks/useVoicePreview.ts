import type { VoiceOption } from '../speech/voice';
import { isSameVoice } from '../speech/voiceOptions';
import { usePlaybackState } from './usePlaybackState';
import { useServices } from './useServices';

interface VoicePreview {
  isPreviewing: boolean;
  togglePreview: () => void;
}

/** Without `text`, the preview is a sample in the voice's language. */
export function useVoicePreview(voice: VoiceOption, text?: string): VoicePreview {
  const { playback } = useServices();
  const isPreviewing = usePlaybackState((state) => isSameVoice(voice, state.previewedVoice));
  return {
    isPreviewing,
    togglePreview: isPreviewing ? playback.stopPreview : () => playback.previewVoice(voice, text),
  };
}
