import type { PersistedStore } from '../stores/createPersistedStore';
import type { Locale } from '../utils/locales';
import type { Voice, VoiceOption, VoiceSource } from './voice';
import { getVoiceLanguage, nameVoices, sortVoices } from './voiceOptions';
import type { VoicePrefs } from './voiceStore';

export interface VoiceCatalog {
  /** Lists the voices of `source`, those of the user's country first. */
  listVoices(source: VoiceSource): Promise<VoiceOption[]>;
  /** Makes `voice` the voice of its language. */
  selectVoice(voice: VoiceOption): void;
  /** Returns the voice selected for `language`, or else the device's best one, if it has any. */
  findVoice(language: string): Promise<VoiceOption | null>;
  /** Like `findVoice`, but ignores the selection of an online voice. */
  findDeviceVoice(language: string): Promise<VoiceOption | null>;
}

interface Dependencies {
  voices: Record<VoiceSource, Voice>;
  voiceStore: PersistedStore<VoicePrefs>;
  locale: Locale;
}

export function createVoiceCatalog({ voices, voiceStore, locale }: Dependencies): VoiceCatalog {
  let knownDeviceVoices: VoiceOption[] = [];

  async function listVoices(source: VoiceSource): Promise<VoiceOption[]> {
    const options = sortVoices(nameVoices(await voices[source].listVoices(), source), locale);
    if (source === 'device') knownDeviceVoices = options;
    return options;
  }

  function getSelectedVoice(language: string): VoiceOption | undefined {
    return voiceStore.getState().voiceByLanguage[language];
  }

  /** The selected voice may have been uninstalled, or restored from another phone's backup. */
  function pickVoice(options: VoiceOption[], language: string): VoiceOption | undefined {
    const selectedId = getSelectedVoice(language)?.id;
    return (
      options.find((voice) => voice.id === selectedId) ??
      options.find((voice) => getVoiceLanguage(voice) === language)
    );
  }

  async function findDeviceVoice(language: string): Promise<VoiceOption | null> {
    const knownVoice = pickVoice(knownDeviceVoices, language);
    return knownVoice ?? pickVoice(await listVoices('device'), language) ?? null;
  }

  return {
    listVoices,
    findDeviceVoice,
    async findVoice(language) {
      const selectedVoice = getSelectedVoice(language);
      return selectedVoice?.source === 'online' ? selectedVoice : findDeviceVoice(language);
    },
    selectVoice(voice) {
      voiceStore.setState(({ voiceByLanguage }) => ({
        voiceByLanguage: { ...voiceByLanguage, [getVoiceLanguage(voice)]: voice },
      }));
    },
  };
}
