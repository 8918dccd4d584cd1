import { flushPromises } from '../support/createListener';
import type { TestApp } from '../support/createTestApp';
import { createDownloadFixture, createPodcastFixture, createShowFixture } from './podcastFixture';

test('a complete download has a local URI with the extension of its audio', async () => {
  const { podcasts, episodeId } = await createDownloadFixture();

  expect(await podcasts.getDownloadedUri(episodeId)).toMatch(/^file:.*\.m4a$/);
});

test('a running download reports its percentage', async () => {
  const { podcasts, episodeId, requestDownloads, transfers } = await createShowFixture();
  await requestDownloads(episodeId);

  transfers[0]!.onProgress!({ bytesWritten: 250, totalBytes: 1000 });

  expect(podcasts.percentageStore.getState()[episodeId]).toBe(25);
});

test('a running download has no local URI', async () => {
  const { podcasts, episodeId, requestDownloads } = await createShowFixture();

  await requestDownloads(episodeId);

  expect(await podcasts.getDownloadedUri(episodeId)).toBeNull();
});

test('a third download starts when one of the first two ends', async () => {
  const { episodeIds, requestDownloads, transfers } = await createShowFixture();
  await requestDownloads(...episodeIds);
  expect(transfers).toHaveLength(2);

  await transfers[0]!.finish();

  expect(transfers).toHaveLength(3);
  expect(transfers[2]!.url).toContain('Pitch');
});

test('a downloaded episode is not transferred again', async () => {
  const { episodeId, requestDownloads, transfers } = await createDownloadFixture();

  await requestDownloads(episodeId);

  expect(transfers).toHaveLength(1);
});

test('cancelling aborts the transfer', async () => {
  const { podcasts, episodeId, requestDownloads, transfers, getDownloadState } =
    await createShowFixture();
  await requestDownloads(episodeId);

  await podcasts.removeDownloads([episodeId]);

  expect(await getDownloadState(episodeId)).toBeNull();
  expect(transfers[0]!.signal!.aborted).toBe(true);
});

test.each([
  ['Connection reset', 'failed'],
  ['HTTP 503', 'failed'],
  ['HTTP 429', 'failed'],
  ['server returned HTTP 404', 'unavailable'],
  ['response has status: 403', 'unavailable'],
  ['write failed: ENOSPC (No space left on device)', 'storageFull'],
  ['The file couldn’t be saved because there isn’t enough space.', 'storageFull'],
])('the error "%s" leaves the state %s', async (message, expectedState) => {
  const { episodeId, requestDownloads, transfers, getDownloadState } = await createShowFixture();
  await requestDownloads(episodeId);

  await transfers[0]!.fail(message);

  expect(await getDownloadState(episodeId)).toBe(expectedState);
});

describe.each([
  ['a captive portal’s page', '\ufeff\r\n<!DOCTYPE html><h1>Sign in</h1>'],
  ['a JSON error', '{"error":"expired"}'],
  ['a sentence', 'This link has expired.'],
  ['an empty body', ''],
])('a download that receives %s', (_name, content) => {
  test('fails', async () => {
    const { episodeId, getDownloadState } = await createDownloadFixture(content);

    expect(await getDownloadState(episodeId)).toBe('failed');
  });

  test('leaves no file', async () => {
    const { countFiles } = await createDownloadFixture(content);

    expect(await countFiles()).toBe(0);
  });
});

test('requesting a failed download retries it', async () => {
  const { episodeId, requestDownloads, transfers, getDownloadState } = await createShowFixture();
  await requestDownloads(episodeId);
  await transfers[0]!.fail('ENOSPC');

  await requestDownloads(episodeId);
  await transfers[1]!.finish();

  expect(await getDownloadState(episodeId)).toBe('complete');
});

test('a download that lost its connection starts again when the connection returns', async () => {
  const { app, episodeId, requestDownloads, transfers } = await createShowFixture();
  await requestDownloads(episodeId);
  await transfers[0]!.fail('Connection reset');
  app.networkMonitor.setState({ isOnline: false });
  await flushPromises();
  expect(transfers).toHaveLength(1);

  app.networkMonitor.setState({ isOnline: true });
  await flushPromises();

  expect(transfers).toHaveLength(2);
});

test('an unfinished download starts again after a restart', async () => {
  const { app, episodeId, requestDownloads } = await createShowFixture();
  await requestDownloads(episodeId);

  const restarted = await createPodcastFixture(app);
  await restarted.transfers[0]!.finish();

  expect(await restarted.getDownloadState(episodeId)).toBe('complete');
});

test('leaving Wi-Fi stops a transfer and keeps it pending', async () => {
  const { app, episodeId, requestDownloads, transfers, getDownloadState } =
    await createShowFixture();
  await requestDownloads(episodeId);

  app.networkMonitor.setState({ isWifi: false });

  expect(await getDownloadState(episodeId)).toBe('pending');
  expect(transfers.map(({ signal }) => signal!.aborted)).toEqual([true]);
});

describe('a download requested on mobile data', () => {
  test.each<[string, (app: TestApp) => unknown]>([
    ['Wi-Fi connects', (app) => app.networkMonitor.setState({ isWifi: true })],
    [
      'the setting is turned off',
      (app) => app.settingsStore.setState({ downloadOnWifiOnly: false }),
    ],
    ['the user allows mobile data', (app) => app.shownNotices[0]!.action!.onPress()],
  ])('waits until %s', async (_name, removeRestriction) => {
    const { app, episodeId, requestDownloads, transfers } = await createShowFixture();
    app.networkMonitor.setState({ isWifi: false });
    await requestDownloads(episodeId);
    expect(transfers).toHaveLength(0);

    await removeRestriction(app);
    await flushPromises();

    expect(transfers).toHaveLength(1);
  });
});

test('a dismissed download is not retried', async () => {
  const { podcasts, episodeId, requestDownloads, transfers, getDownloadState } =
    await createShowFixture();
  await requestDownloads(episodeId);
  await transfers[0]!.fail('HTTP 503');

  await podcasts.removeDownloads([episodeId]);
  await podcasts.updateDownloads();

  expect(await getDownloadState(episodeId)).toBeNull();
});

test.each([
  [['HTTP 503'], 'pending'],
  [['HTTP 503', 'HTTP 503'], 'failed'],
  [['HTTP 404'], 'unavailable'],
])(
  'a refresh directly after the failures %j leaves a download %s',
  async (messages, expectedState) => {
    const { library, episodeId, requestDownloads, transfers, getDownloadState } =
      await createShowFixture();
    await requestDownloads(episodeId);

    for (const message of messages) {
      await transfers.at(-1)!.fail(message);
      await library.refreshLibrary().then(flushPromises);
    }

    expect(await getDownloadState(episodeId)).toBe(expectedState);
  },
);

test.each([
  [
    { etag: '"a"', 'content-length': '9' },
    { validator: '"a"', byteCount: 9 },
  ],
  [
    { etag: 'W/"a"', 'last-modified': 'Monday' },
    { validator: 'Monday', byteCount: 0 },
  ],
  [{ etag: 'W/"a"' }, undefined],
])('the headers %j give a transfer the version %j', async (headers, expectedVersion) => {
  const { app, episodeId, requestDownloads, transfers } = await createShowFixture();
  app.httpServer.setRoute('https://slow.test/Glacier.m4a', { headers });

  await requestDownloads(episodeId);

  expect(transfers[0]!.version).toEqual(expectedVersion);
});

test('cancelling deletes the partial file', async () => {
  const { app, podcasts, episodeId, requestDownloads } = await createShowFixture();
  await requestDownloads(episodeId);
  await app.fileStore.writeFile({ directory: 'partials', name: `${episodeId}.m4a.1f` }, 'ID3');

  await podcasts.removeDownloads([episodeId]).then(flushPromises);

  expect(await app.fileStore.listFiles('partials')).toEqual([]);
});
