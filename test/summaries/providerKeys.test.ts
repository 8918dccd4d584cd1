import { inspect } from 'node:util';
import { deleteProviderKey, listProvidersWithKey } from '../../src/summaries/providerKeys';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { API_KEY, createSummaryFixture, SUMMARIZE_URL } from './summaryFixture';

test('sends a pasted key without the whitespace around it', async () => {
  const { httpServer, summaries, generateSummary } = await createSummaryFixture();
  await summaries.saveKey('openai', '\u00a0sk-pasted\r\n');

  await generateSummary();

  expect(httpServer.requests.at(-1)?.headers.get('X-Provider-Key')).toBe('sk-pasted');
});

test.each(['', 'Bearer sk-1', '“sk-1”', 'sk-1…'])('does not save %j', async (input) => {
  const { secretStore, summaries } = await createSummaryFixture();

  await expect(summaries.saveKey('groq', input)).rejects.toThrow(/^Paste/);

  expect(await listProvidersWithKey(secretStore)).toEqual(['openai']);
});

test('reports a deleted key as missing', async () => {
  const { secretStore, generateSummary } = await createSummaryFixture();

  await deleteProviderKey(secretStore, 'openai');

  await expect(generateSummary()).rejects.toMatchObject({ code: 'missingKey' });
});

test('sends no key to a plain http server', async () => {
  const { httpServer, settingsStore, generateSummary } = await createSummaryFixture();
  settingsStore.setState({ serverUrl: 'http://earshot.test' });

  await expect(generateSummary()).rejects.toMatchObject({ code: 'insecureServer' });

  expect(httpServer.requests).toEqual([]);
});

test('keeps the key out of an error', async () => {
  const { httpServer, generateSummary } = await createSummaryFixture();
  httpServer.setRoute(SUMMARIZE_URL, {
    status: 401,
    body: { code: 'keyRejected', message: API_KEY },
  });

  const error = await generateSummary().catch((reason) => reason);

  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(API_KEY);
});

test('keeps the working key if the provider rejects its replacement', async () => {
  const { httpServer, secrets, summaries } = await createSummaryFixture();
  httpServer.setRoute(`${SERVER_URL}/providers/openai/models`, {
    status: 401,
    body: { code: 'keyRejected' },
  });

  await expect(summaries.saveKey('openai', 'sk-mistyped')).rejects.toThrow('Key rejected');
  expect([...secrets.values()]).toEqual([API_KEY]);
});
