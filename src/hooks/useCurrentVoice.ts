import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { VoiceOption } from '../speech/voice';
import { parseLocale } from '../utils/locales';
import { usePlaybackState } from './usePlaybackState';
import { useServices } from './useServices';
import { useVoicePrefs } from './useVoicePrefs';

/** Returns the voice for the language being narrated, or else for the user's language. */
export function useCurrentVoice(): VoiceOption | null {
  const { locale, speech } = useServices();
  const narratedLanguage = usePlaybackState((state) => state.narration?.language);
  const language = narratedLanguage ?? parseLocale(locale.languageCode).languageCode;
  const selectedVoice = useVoicePrefs((prefs) => prefs.voiceByLanguage[language]);
  const { data: voice } = useQuery({
    queryKey: ['currentVoice', language, selectedVoice],
    queryFn: () => speech.findVoice(language),
    placeholderData: keepPreviousData,
  });
  return voice ?? null;
}
