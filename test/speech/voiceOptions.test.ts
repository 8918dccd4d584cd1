import { createOnlineSynthesizer } from '../../src/speech/createOnlineSynthesizer';
import { filterVoices, nameVoices, sortVoices } from '../../src/speech/voiceOptions';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { createTestApp } from '../support/createTestApp';

const VOICES = nameVoices(
  [
    { id: 'de-de-x-nfh-local', name: null, locale: 'de-DE' },
    { id: 'en-gb-x-gba-local', name: null, locale: 'en-GB' },
    { id: 'en-gb-x-rjs-local', name: null, locale: 'en_GB' },
    { id: 'amelie', name: 'Amélie', locale: 'fr-CA' },
    { id: 'en-ca-x-caa-local', name: null, locale: 'en-CA' },
  ],
  'device',
);

test('lists the user’s country first, then the user’s language, under readable names', () => {
  const voices = sortVoices(VOICES, { languageCode: 'en', regionCode: 'CA' });

  expect(voices.map(({ name }) => name)).toEqual([
    'English (CA) 1',
    'Amélie',
    'English (UK) 1',
    'English (UK) 2',
    'German (DE) 1',
  ]);
});

test.each([
  ['amelie', ['Amélie']],
  [' GERMANY ', ['German (DE) 1']],
  ['canada english', ['English (CA) 1']],
  ['klingon', []],
])('the filter %j keeps %j', (query, expectedNames) => {
  expect(filterVoices(VOICES, query).map(({ name }) => name)).toEqual(expectedNames);
});

test('a server without a speech engine has no voices', async () => {
  const { apiClient, httpServer } = await createTestApp();
  httpServer.setRoute(`${SERVER_URL}/voices`, {
    status: 503,
    body: { code: 'speechNotConfigured' },
  });

  expect(await createOnlineSynthesizer(apiClient).listVoices()).toEqual([]);
});
