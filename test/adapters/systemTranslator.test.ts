import * as mockTranslateText from '../fakes/native/expoTranslateText';
import * as mockReactNative from '../fakes/native/reactNative';

jest.mock('expo-translate-text', () => mockTranslateText);
jest.mock('react-native', () => mockReactNative);

const { engine } = mockTranslateText;
const LANGUAGES = { source: 'de', target: 'en' };

/** The adapter reads `Platform` when it is imported. */
function loadTranslator(platform: string, version = '18.0') {
  Object.assign(mockReactNative.Platform, { OS: platform, Version: version });
  jest.resetModules();
  return jest.requireActual('../../src/adapters/systemTranslator').systemTranslator;
}

test.each([
  ['android', '24', true],
  ['ios', '17.7', false],
  ['ios', '18.0', true],
])('on %s %s, isAvailable is %s', (platform, version, expected) => {
  expect(loadTranslator(platform, version).isAvailable).toBe(expected);
});

test.each(['android', 'ios'])('downloads a model on %s', async (platform) => {
  expect(await loadTranslator(platform).downloadModel(LANGUAGES)).toBe(true);
  expect(engine.models).toEqual(['de-en']);
});

test('reports a download that the user declined on iOS', async () => {
  engine.isDownloadAccepted = false;

  expect(await loadTranslator('ios').downloadModel(LANGUAGES)).toBe(false);
});

test('runs concurrent translations in sequence on iOS', async () => {
  const { translateTexts } = loadTranslator('ios');

  const results = [translateTexts(['Eins'], LANGUAGES), translateTexts(['Zwei'], LANGUAGES)];

  expect(await Promise.all(results)).toEqual([['en: Eins'], ['en: Zwei']]);
});

test('explains a failure of the engine', async () => {
  const result = loadTranslator('android').translateTexts(['Eins'], { source: 'de', target: 'la' });

  await expect(result).rejects.toThrow('Your phone couldn’t translate this');
});
