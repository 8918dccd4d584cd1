import { getCalendars, getLocales } from 'expo-localization';
import { getDeviceLocale } from '../../src/adapters/getDeviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true }]));

test('returns the first of the preferred locales', () => {
  const locale = { languageCode: 'de', regionCode: 'AT' };
  jest.mocked(getLocales).mockReturnValue([locale, { languageCode: 'fr', regionCode: 'FR' }]);

  expect(getDeviceLocale()).toEqual({ ...locale, uses24HourClock: true });
});

test('defaults to English for a locale without a language', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: null, regionCode: null }]);

  expect(getDeviceLocale()).toMatchObject({ languageCode: 'en', regionCode: null });
});

test('reports a 12-hour clock', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en', regionCode: 'US' }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false }]);

  expect(getDeviceLocale().uses24HourClock).toBe(false);
});
