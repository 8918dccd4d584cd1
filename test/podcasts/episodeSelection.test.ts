import {
  findEpisodeToResume,
  listShowEpisodes,
  saveEpisodeProgress,
} from '../../src/database/repositories/episodeRepository';
import { countUnplayedEpisodes } from '../../src/database/repositories/showRepository';
import { createDownloadFixture, createShowFixture } from './podcastFixture';

test.each([
  ['ÜBER', ['Über']],
  ["vault's", ['Vault’s']],
  ['barley vault', ['Vault’s']],
  ['*', []],
])('a search for "%s" finds %j', async (searchText, expectedTitles) => {
  const { database, showId } = await createShowFixture([
    { title: 'Über', day: 2 },
    { title: 'Vault’s', day: 1, extraXml: '<description>A tray of barley</description>' },
  ]);

  const episodes = await listShowEpisodes(database, showId, { oldestFirst: false, searchText });

  expect(episodes.map(({ title }) => title)).toEqual(expectedTitles);
});

test.each([
  ['unplayed', ['Glacier', 'Pitch']],
  ['downloaded', ['Glacier']],
] as const)('the subset %s lists %j', async (subset, expectedTitles) => {
  const { database, podcasts, showId, episodeIds } = await createDownloadFixture();
  await podcasts.setEpisodePlayed(episodeIds[1]!, true);

  const episodes = await listShowEpisodes(database, showId, { oldestFirst: false, subset });

  expect(episodes.map(({ title }) => title)).toEqual(expectedTitles);
});

test('a played episode leaves the unplayed count', async () => {
  const { database, podcasts, showId, episodeId } = await createShowFixture();

  await podcasts.setEpisodePlayed(episodeId, true);

  expect(await countUnplayedEpisodes(database)).toEqual({ [showId]: 2 });
});

test('a show resumes its started episode', async () => {
  const { database, showId, episodeIds } = await createShowFixture();
  await saveEpisodeProgress(database, episodeIds[1]!, { positionSec: 60 });

  expect(await findEpisodeToResume(database, showId, { oldestFirst: false })).toMatchObject({
    title: 'Vault',
    isStarted: true,
  });
});

test.each([
  [false, 'Glacier'],
  [true, 'Pitch'],
])('with oldestFirst %s, an unstarted show begins with %s', async (oldestFirst, title) => {
  const { database, showId } = await createShowFixture();

  expect(await findEpisodeToResume(database, showId, { oldestFirst })).toMatchObject({ title });
});
