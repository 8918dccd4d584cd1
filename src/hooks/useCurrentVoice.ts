import { selectNarration } from '../playback/playbackStore';
import { useLanguageVoiceQuery } from '../queries/voiceQueries';
import type { VoiceOption } from '../speech/voice';
import { parseLocale } from '../utils/locales';
import { usePlaybackState } from './usePlaybackState';
import { useServices } from './useServices';

/** Returns the voice for the language being narrated, or else for the user's language. */
export function useCurrentVoice(): VoiceOption | null {
  const { locale } = useServices();
  const narratedLanguage = usePlaybackState((state) => selectNarration(state)?.language);
  const language = narratedLanguage ?? parseLocale(locale.languageCode).languageCode;
  return useLanguageVoiceQuery(language).data ?? null;
}
