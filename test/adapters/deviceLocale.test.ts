import { getLocales } from 'expo-localization';
import { getDeviceLocale } from '../../src/adapters/getDeviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('returns the first of the preferred locales', () => {
  const locale = { languageCode: 'de', regionCode: 'AT' };
  jest.mocked(getLocales).mockReturnValue([locale, { languageCode: 'fr', regionCode: 'FR' }]);

  expect(getDeviceLocale()).toEqual(locale);
});

test('defaults to English for a locale without a language', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: null, regionCode: null }]);

  expect(getDeviceLocale()).toEqual({ languageCode: 'en', regionCode: null });
});
