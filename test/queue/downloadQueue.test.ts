import { listOfflineQueueItems } from '../../src/database/repositories/queueRepository';
import { summarizeOfflineQueue } from '../../src/queue/summarizeOfflineQueue';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { createShowFixture } from '../podcasts/podcastFixture';
import { flushPromises } from '../support/createListener';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const EXTRACT_URL = `${SERVER_URL}/extract`;

/** Queues an article and an episode. */
async function createQueueFixture() {
  const fixture = await createShowFixture();
  const { app, database, episodeId, queue } = fixture;
  const articleId = await insertTestArticle(database, (await insertTestFeed(database)).id);
  await queue.appendItems([
    { refType: 'article', refId: articleId },
    { refType: 'episode', refId: episodeId },
  ]);
  app.httpServer.setRoute(EXTRACT_URL, {
    body: { title: 'Ferry', html: '<p>The ferry left on time again.</p>' },
  });

  async function getSummary() {
    return summarizeOfflineQueue(
      await listOfflineQueueItems(database),
      fixture.podcasts.percentageStore.getState(),
    );
  }
  return { ...fixture, getSummary };
}

test('stores the full text and the audio of the queue', async () => {
  const { transfers, getSummary, queue } = await createQueueFixture();
  expect(await getSummary()).toMatchObject({ storedCount: 0, totalCount: 2 });

  await queue.downloadQueue().then(flushPromises);
  await transfers[0]!.finish();

  expect(await getSummary()).toMatchObject({ storedCount: 2, totalCount: 2 });
});

test('counts a running transfer in part', async () => {
  const { transfers, getSummary, queue } = await createQueueFixture();
  await queue.downloadQueue().then(flushPromises);

  transfers[0]!.onProgress!({ bytesWritten: 1, totalBytes: 2 });

  expect((await getSummary()).fraction).toBe(0.75);
});

test('reports the articles whose full text is unavailable', async () => {
  const { app, queue } = await createQueueFixture();
  app.httpServer.setRoute(EXTRACT_URL, { status: 502 });

  await expect(queue.downloadQueue()).rejects.toThrow('Full text unavailable for 1 story');
});

test('is refused offline', async () => {
  const { app, queue } = await createQueueFixture();
  app.networkMonitor.setState({ isOnline: false });

  await expect(queue.downloadQueue()).rejects.toThrow('You’re offline');
});
