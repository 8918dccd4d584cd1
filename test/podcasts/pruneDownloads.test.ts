import {
  markEpisodePlayed,
  saveEpisodeProgress,
} from '../../src/database/repositories/episodeRepository';
import { deleteFeeds } from '../../src/database/repositories/feedRepository';
import { queueItems } from '../../src/database/schema';
import { createDownloadFixture, createShowFixture } from './podcastFixture';

test('marking an episode played deletes its download', async () => {
  const { database, episodeId, countFiles } = await createDownloadFixture();

  await markEpisodePlayed(database, episodeId);

  expect(await countFiles()).toBe(0);
});

test('a played download stays if the setting is off', async () => {
  const { app, database, episodeId, countFiles } = await createDownloadFixture();
  app.settingsStore.setState({ deletePlayedDownloads: false });

  await markEpisodePlayed(database, episodeId);

  expect(await countFiles()).toBe(1);
});

test('a played download stays until the queue has finished it', async () => {
  const { database, podcasts, episodeId, countFiles, queue } = await createDownloadFixture();
  await queue.appendItems([{ refType: 'episode', refId: episodeId }]);
  await saveEpisodeProgress(database, episodeId, { played: true });
  await podcasts.reconcileDownloads();
  expect(await countFiles()).toBe(1);

  await database.update(queueItems).set({ state: 'done' });

  expect(await countFiles()).toBe(0);
});

test('an episode downloaded after it was played is kept', async () => {
  const { database, episodeId, requestDownloads, transfers, countFiles } =
    await createShowFixture();
  await markEpisodePlayed(database, episodeId);

  await requestDownloads(episodeId);
  await transfers[0]!.finish();

  expect(await countFiles()).toBe(1);
});

test('the file of a deleted episode is deleted', async () => {
  const { database, podcasts, showId, countFiles } = await createDownloadFixture();
  await deleteFeeds(database, [showId]);

  await podcasts.reconcileDownloads();

  expect(await countFiles()).toBe(0);
});

test('a download whose file is missing is no longer listed', async () => {
  const { app, podcasts, episodeId, getDownloadState } = await createDownloadFixture();
  app.fileStore.contentByUri.clear();

  await podcasts.reconcileDownloads();

  expect(await getDownloadState(episodeId)).toBeNull();
});

test('deleting all downloads resolves once the files are gone', async () => {
  const { app, podcasts } = await createDownloadFixture();

  await podcasts.deleteAllDownloads();

  expect(app.fileStore.contentByUri.size).toBe(0);
});
