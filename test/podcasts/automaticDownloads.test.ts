import {
  listDownloadedEpisodes,
  saveEpisodeProgress,
} from '../../src/database/repositories/episodeRepository';
import { createShowFixture, EPISODES } from './podcastFixture';

async function createAutomaticFixture() {
  const fixture = await createShowFixture();
  await fixture.podcasts.updateShowSettings(fixture.showId, { downloadCount: 2 });

  async function refreshShow(addedEpisodes: typeof EPISODES) {
    fixture.publishEpisodes([...addedEpisodes, ...EPISODES]);
    await fixture.library.refreshLibrary();
  }
  async function listTitles() {
    return (await listDownloadedEpisodes(fixture.database)).map(({ title }) => title).sort();
  }
  return { ...fixture, refreshShow, listTitles };
}

test('downloads the newest episodes at once', async () => {
  const { listTitles } = await createAutomaticFixture();

  expect(await listTitles()).toEqual(['Glacier', 'Vault']);
});

test('a new episode replaces the oldest automatic download', async () => {
  const { refreshShow, listTitles } = await createAutomaticFixture();

  await refreshShow([{ title: 'Forest', day: 5 }]);

  expect(await listTitles()).toEqual(['Forest', 'Glacier']);
});

test('a started episode is not replaced', async () => {
  const { database, episodeIds, refreshShow, listTitles } = await createAutomaticFixture();
  await saveEpisodeProgress(database, episodeIds[1]!, { positionSec: 60 });

  await refreshShow([{ title: 'Forest', day: 5 }]);

  expect(await listTitles()).toContain('Vault');
});

test('the user’s own download is not replaced', async () => {
  const { episodeIds, requestDownloads, refreshShow, listTitles } = await createAutomaticFixture();
  await requestDownloads(episodeIds[2]!);

  await refreshShow([]);

  expect(await listTitles()).toContain('Pitch');
});

test('a download that the user removed does not return', async () => {
  const { podcasts, episodeId, refreshShow, listTitles } = await createAutomaticFixture();
  await podcasts.removeDownloads([episodeId]);

  await refreshShow([]);

  expect(await listTitles()).toEqual(['Vault']);
});
