import { useStore } from 'zustand';
import { selectNarration } from '../playback/playbackStore';
import { useLanguageVoiceQuery } from '../queries/voiceQueries';
import type { VoiceOption } from '../speech/voice';
import { isSameVoice } from '../speech/voiceOptions';
import { parseLocale } from '../utils/locales';
import { usePlaybackState } from './usePlaybackState';
import { useServices } from './useServices';

/** Returns the language being narrated, or else the user's. */
export function useCurrentLanguage(): string {
  const { locale } = useServices();
  const narratedLanguage = usePlaybackState((state) => selectNarration(state)?.language);
  return narratedLanguage ?? parseLocale(locale.languageCode).languageCode;
}

/** Returns the voice that is selected for the current language. */
export function useCurrentVoice(): VoiceOption | null {
  return useLanguageVoiceQuery(useCurrentLanguage()).data ?? null;
}

/** Returns the voice that is really speaking, which can be the source's own or a fallback. */
export function useSpeakingVoice(): VoiceOption | null {
  const { speech } = useServices();
  const sourceVoice = usePlaybackState((state) => selectNarration(state)?.voice);
  const voice = useLanguageVoiceQuery(useCurrentLanguage(), sourceVoice).data ?? null;
  const fallback = useStore(speech.fallbackStore, (state) => state.fallback);
  return fallback && isSameVoice(fallback.replacedVoice, voice) ? fallback.voice : voice;
}
