import { partition } from 'es-toolkit/array';
import type { PersistedStore } from '../stores/createPersistedStore';
import type { Locale } from '../utils/locales';
import type { Voice, VoiceDescriptor, VoiceOption, VoiceSource } from './voice';
import { getVoiceLanguage, isSameVoice, nameVoices, sortVoices } from './voiceOptions';
import type { VoicePrefs } from './voiceStore';

/** `online` is the server's voices, and `network` the device's voices that need a connection. */
export type VoiceListName = VoiceSource | 'network';

export interface VoiceCatalog {
  /** Lists the voices of `listName`, those of the user's country first. */
  listVoices(listName: VoiceListName): Promise<VoiceOption[]>;
  /** Makes `voice` the voice of its language. */
  selectVoice(voice: VoiceOption): void;
  /**
   * Returns `preferredVoice` if it speaks `language`, or else the voice selected for that language,
   * or else the device's best one. Returns null if no voice speaks `language`.
   */
  findVoice(language: string, preferredVoice?: VoiceOption | null): Promise<VoiceOption | null>;
  /** Returns the selected or the best voice of `language` among those that work offline. */
  findDeviceVoice(language: string): Promise<VoiceOption | null>;
}

interface Dependencies {
  voices: Record<VoiceSource, Voice>;
  voiceStore: PersistedStore<VoicePrefs>;
  locale: Locale;
}

export function createVoiceCatalog({ voices, voiceStore, locale }: Dependencies): VoiceCatalog {
  let knownDeviceVoices: VoiceOption[] = [];

  async function listVoices(listName: VoiceListName): Promise<VoiceOption[]> {
    const source = listName === 'device' ? 'device' : 'online';
    const options = sortVoices(nameVoices(await listDescriptors(listName), source), locale);
    if (source === 'device') knownDeviceVoices = options;
    return options;
  }

  async function listDescriptors(listName: VoiceListName): Promise<VoiceDescriptor[]> {
    if (listName === 'online') return voices.online.listVoices();
    const descriptors = await voices.device.listVoices();
    const [networkVoices, offlineVoices] = partition(descriptors, (voice) =>
      Boolean(voice.requiresNetwork),
    );
    return listName === 'network' ? networkVoices : offlineVoices;
  }

  function getSelectedVoice(language: string): VoiceOption | undefined {
    return voiceStore.getState().voiceByLanguage[language];
  }

  async function findDeviceVoice(
    language: string,
    preferredVoice?: VoiceOption,
  ): Promise<VoiceOption | null> {
    const selectedVoice = getSelectedVoice(language);
    // A chosen voice may have been uninstalled, or restored from another phone's backup.
    const pickVoice = (options: VoiceOption[]): VoiceOption | undefined =>
      options.find((voice) => isSameVoice(voice, preferredVoice)) ??
      options.find((voice) => isSameVoice(voice, selectedVoice)) ??
      options.find((voice) => getVoiceLanguage(voice) === language);
    return pickVoice(knownDeviceVoices) ?? pickVoice(await listVoices('device')) ?? null;
  }

  return {
    listVoices,
    findDeviceVoice,
    async findVoice(language, preferredVoice) {
      const isPreferred = preferredVoice && getVoiceLanguage(preferredVoice) === language;
      const voice = isPreferred ? preferredVoice : getSelectedVoice(language);
      return voice?.source === 'online' ? voice : findDeviceVoice(language, voice);
    },
    selectVoice(voice) {
      voiceStore.setState(({ voiceByLanguage }) => ({
        voiceByLanguage: { ...voiceByLanguage, [getVoiceLanguage(voice)]: voice },
      }));
    },
  };
}
