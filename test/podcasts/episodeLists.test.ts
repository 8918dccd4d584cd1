import {
  type EpisodeListItem,
  listNewEpisodes,
  listShowEpisodes,
  listStartedEpisodes,
  markEpisodePlayed,
  markShowPlayed,
  saveEpisodeProgress,
} from '../../src/database/repositories/episodeRepository';
import { createShowFixture } from './podcastFixture';

function listTitles(episodes: EpisodeListItem[]) {
  return episodes.map(({ title }) => title);
}

test.each([
  [false, ['Glacier', 'Vault', 'Pitch']],
  [true, ['Pitch', 'Vault', 'Glacier']],
])('sorts a show by date with oldestFirst %s', async (oldestFirst, expectedTitles) => {
  const { database, showId } = await createShowFixture();

  expect(listTitles(await listShowEpisodes(database, showId, { oldestFirst }))).toEqual(
    expectedTitles,
  );
});

test.each([false, true])(
  'pages through episodes of one date with oldestFirst %s',
  async (oldestFirst) => {
    const titles = Array.from({ length: 70 }, (_, index) => `Part${index}`);
    const { database, showId } = await createShowFixture(
      titles.map((title) => ({ title, day: 1 })),
    );

    const firstPage = await listShowEpisodes(database, showId, { oldestFirst });
    const secondPage = await listShowEpisodes(database, showId, {
      oldestFirst,
      cursor: firstPage.at(-1),
    });

    expect(listTitles([...firstPage, ...secondPage]).sort()).toEqual(titles.sort());
  },
);

test('a started episode moves from the new episodes to the started ones', async () => {
  const { database, episodeId } = await createShowFixture();

  await saveEpisodeProgress(database, episodeId, { positionSec: 60 });

  expect(listTitles(await listStartedEpisodes(database))).toEqual(['Glacier']);
  expect(listTitles(await listNewEpisodes(database, new Date('2024-01-01')))).toEqual(['Vault']);
});

test('marking a show played leaves it no new or started episode', async () => {
  const { database, showId, episodeId } = await createShowFixture();
  await saveEpisodeProgress(database, episodeId, { positionSec: 60 });

  await markShowPlayed(database, showId);

  expect(await listStartedEpisodes(database)).toEqual([]);
  expect(await listNewEpisodes(database, new Date(0))).toEqual([]);
});

test('marking an episode played removes only it from the queue', async () => {
  const { database, queue, episodeId, episodeIds, listQueuedTitles } = await createShowFixture();
  await queue.appendItems(episodeIds.map((refId) => ({ refType: 'episode', refId })));

  await markEpisodePlayed(database, episodeId);

  expect(await listQueuedTitles()).toEqual(['Vault', 'Pitch']);
});
