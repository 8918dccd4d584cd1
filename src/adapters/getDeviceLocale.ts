import { getCalendars, getLocales } from 'expo-localization';
import type { CoreAdapters } from '../core/createCoreServices';

export function getDeviceLocale(): CoreAdapters['locale'] {
  const [{ languageCode, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageCode: languageCode ?? 'en',
    regionCode,
    uses24HourClock: uses24hourClock ?? true,
  };
}
