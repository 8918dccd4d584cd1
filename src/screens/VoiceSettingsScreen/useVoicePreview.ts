import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import type { VoiceOption } from '../../speech/voice';
import { isSameVoice } from '../../speech/voiceOptions';

interface VoicePreview {
  isPreviewing: boolean;
  togglePreview: () => void;
}

export function useVoicePreview(voice: VoiceOption): VoicePreview {
  const { playback } = useServices();
  const isPreviewing = usePlaybackState((state) => isSameVoice(voice, state.previewedVoice));
  return {
    isPreviewing,
    togglePreview: isPreviewing ? playback.stopPreview : () => playback.previewVoice(voice),
  };
}
