import { getLocales } from 'expo-localization';
import type { CoreAdapters } from '../core/createCoreServices';

export function getDeviceLocale(): CoreAdapters['locale'] {
  const [{ languageCode, regionCode }] = getLocales();
  return { languageCode: languageCode ?? 'en', regionCode };
}
