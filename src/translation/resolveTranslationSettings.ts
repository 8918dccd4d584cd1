import type { CoreAdapters } from '../core/createCoreServices';
import type { Settings } from '../stores/settingsStore';
import { parseLocale } from '../utils/locales';
import type { DeviceTranslator } from './deviceTranslator';

export interface TranslationSettings {
  mode: Settings['translateMode'];
  targetLanguage: string;
}

export interface TranslationAdapters extends Pick<CoreAdapters, 'locale'> {
  deviceTranslator: DeviceTranslator;
}

/** Returns the mode and the language that apply on this device. */
export function resolveTranslationSettings(
  { translateMode, targetLang }: Pick<Settings, 'translateMode' | 'targetLang'>,
  { deviceTranslator, locale }: TranslationAdapters,
): TranslationSettings {
  return {
    mode: deviceTranslator.isAvailable ? translateMode : 'online',
    targetLanguage: parseLocale(targetLang ?? locale.languageCode).languageCode,
  };
}
