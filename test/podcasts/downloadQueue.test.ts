import { listOfflineQueueItems } from '../../src/database/repositories/queueRepository';
import { summarizeOfflineQueue } from '../../src/podcasts/summarizeOfflineQueue';
import { appendItems } from '../../src/queue/queueEdits';
import { SERVER_URL } from '../fakes/createFakeCoreAdapters';
import { flushPromises } from '../support/createListener';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createShowFixture } from './podcastFixture';

const EXTRACT_URL = `${SERVER_URL}/extract`;

/** Queues an article and an episode. */
async function createQueueFixture() {
  const fixture = await createShowFixture();
  const { core, database, podcasts, episodeId } = fixture;
  const articleId = await insertTestArticle(database, (await insertTestFeed(database)).id);
  await appendItems(database, [
    { refType: 'article', refId: articleId },
    { refType: 'episode', refId: episodeId },
  ]);
  core.httpServer.setRoute(EXTRACT_URL, { body: { html: '<p>The ferry left on time again.</p>' } });

  async function getSummary() {
    return summarizeOfflineQueue(
      await listOfflineQueueItems(database),
      podcasts.percentageStore.getState(),
    );
  }
  return { ...fixture, getSummary };
}

test('stores the full text and the audio of the queue', async () => {
  const { podcasts, transfers, getSummary } = await createQueueFixture();
  expect(await getSummary()).toMatchObject({ storedCount: 0, totalCount: 2 });

  await podcasts.downloadQueue().then(flushPromises);
  await transfers[0]!.finish();

  expect(await getSummary()).toMatchObject({ storedCount: 2, totalCount: 2 });
});

test('counts a running transfer in part', async () => {
  const { podcasts, transfers, getSummary } = await createQueueFixture();
  await podcasts.downloadQueue().then(flushPromises);

  transfers[0]!.onProgress!({ bytesWritten: 1, totalBytes: 2 });

  expect((await getSummary()).fraction).toBe(0.75);
});

test('reports the articles whose full text is unavailable', async () => {
  const { core, podcasts } = await createQueueFixture();
  core.httpServer.setRoute(EXTRACT_URL, { status: 502 });

  await expect(podcasts.downloadQueue()).rejects.toThrow('Full text unavailable for 1 story');
});

test('is refused offline', async () => {
  const { core, podcasts } = await createQueueFixture();
  core.networkMonitor.setState({ isOnline: false });

  await expect(podcasts.downloadQueue()).rejects.toThrow('You’re offline');
});
