import { createServices } from '../../src/createServices';
import { createFakeAdapters, SERVER_URL } from '../fakes/createFakeAdapters';
import { createTestApp, restartTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';
import releasedStorage from './releasedStorage.json';

/** A user who keeps articles indefinitely and has their own server. */
async function createConfiguredApp() {
  const app = await createTestApp();
  await insertTestFeed(app.database);
  await app.settingsStore.setState({ retentionDays: null, serverUrl: 'https://own.test' });
  return app;
}

const INVALID_VALUES = JSON.stringify({ state: { retentionDays: 'x', serverUrl: 7 }, version: 0 });

describe.each([
  ['truncated', (storage) => storage.setItem('settings', '{"state":{"the')],
  ['empty', (storage) => storage.setItem('settings', '')],
  ['without a state', (storage) => storage.setItem('settings', '{}')],
  ['invalid', (storage) => storage.setItem('settings', INVALID_VALUES)],
  ['missing beside a library', (storage) => storage.removeItem('settings')],
  ['unreadable', (storage) => jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O'))],
])('settings that are %s', (_description, damageSettings) => {
  async function restartWithDamage() {
    const app = await createConfiguredApp();
    await damageSettings(app.settingsStorage);
    return restartTestApp(app);
  }

  test('keep articles indefinitely', async () => {
    const { settingsStore } = await restartWithDamage();

    expect(settingsStore.getState().retentionDays).toBeNull();
  });

  test('select no server', async () => {
    const { apiClient } = await restartWithDamage();

    expect(apiClient.getServerUrl()).toBeNull();
  });
});

test('no server is selected before the settings are read', async () => {
  const { apiClient, ready } = createServices(createFakeAdapters());

  expect(apiClient.getServerUrl()).toBeNull();
  await ready;
});

test('a failed read leaves the stored settings for the next launch', async () => {
  const app = await createConfiguredApp();
  jest.spyOn(app.settingsStorage, 'getItem').mockRejectedValueOnce(new Error('I/O'));
  await restartTestApp(app);

  const { apiClient } = await restartTestApp(app);

  expect(apiClient.getServerUrl()).toBe('https://own.test');
});

test('a user who never changed a setting keeps the defaults', async () => {
  const app = await createTestApp();
  await insertTestFeed(app.database);

  const { apiClient, settingsStore } = await restartTestApp(app);

  expect(apiClient.getServerUrl()).toBe(SERVER_URL);
  expect(settingsStore.getState().retentionDays).toBe(90);
});

test('reads every value that the 2027-01-09 release stored', async () => {
  const { settingsStorage } = createFakeAdapters();
  for (const [name, item] of Object.entries(releasedStorage)) {
    await settingsStorage.setItem(name, JSON.stringify(item));
  }

  const { settingsStore, speech, summaries } = await createTestApp({ settingsStorage });

  expect(settingsStore.getState()).toMatchObject(releasedStorage.settings.state);
  expect(speech.voiceStore.getState()).toMatchObject(releasedStorage.voicePrefs.state);
  expect(summaries.prefsStore.getState()).toMatchObject(releasedStorage.summaryPrefs.state);
});
