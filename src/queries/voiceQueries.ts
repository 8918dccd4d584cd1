import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { VoiceListName } from '../speech/createVoiceCatalog';
import type { VoiceOption } from '../speech/voice';
import { useAllServices } from './servicesContext';
import { useIsOnline } from './useIsOnline';

/** Loads no online voices while the device is offline. */
export function useVoicesQuery(listName: VoiceListName): UseQueryResult<VoiceOption[]> {
  const { speech } = useAllServices();
  return useQuery({
    queryKey: ['voices', listName],
    queryFn: () => speech.listVoices(listName),
    enabled: useIsOnline() || listName === 'device',
  });
}

export function useLanguageVoiceQuery(
  language: string,
  preferredVoice?: VoiceOption | null,
): UseQueryResult<VoiceOption | null> {
  const { speech } = useAllServices();
  const selectedVoice = useStore(speech.voiceStore, (prefs) => prefs.voiceByLanguage[language]);
  return useQuery({
    queryKey: ['languageVoice', language, selectedVoice, preferredVoice],
    queryFn: () => speech.findVoice(language, preferredVoice),
    placeholderData: keepPreviousData,
  });
}
