import { saveEpisodeProgress } from '../../src/database/repositories/episodeRepository';
import { getShow } from '../../src/database/repositories/showRepository';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createShowFixture } from './podcastFixture';

test('a new show resumes at its latest episode', async () => {
  const { database, showId } = await createShowFixture();

  expect(await getShow(database, showId)).toMatchObject({ episodeToResume: { title: 'Glacier' } });
});

test('counts the unplayed episodes apart from the total', async () => {
  const { database, showId, episodeIds } = await createShowFixture();

  await saveEpisodeProgress(database, episodeIds[0]!, { played: true });

  expect(await getShow(database, showId)).toMatchObject({ episodeCount: 3, unplayedCount: 2 });
});

test('a show that plays oldest first resumes at its first episode', async () => {
  const { database, podcasts, showId } = await createShowFixture();

  await podcasts.updateShowSettings(showId, { oldestFirst: true });

  expect(await getShow(database, showId)).toMatchObject({ episodeToResume: { title: 'Pitch' } });
});

test('a played show has nothing to resume', async () => {
  const { database, podcasts, showId } = await createShowFixture();

  await podcasts.markShowPlayed(showId);

  expect(await getShow(database, showId)).toMatchObject({ episodeToResume: null });
});

test('a show with a text post has articles', async () => {
  const { database, showId } = await createShowFixture();

  await insertTestArticle(database, showId, { title: 'Letter' });

  expect(await getShow(database, showId)).toMatchObject({ hasArticles: true });
});

test("another feed's articles are not the show's", async () => {
  const { database, showId } = await createShowFixture();
  const feed = await insertTestFeed(database);

  await insertTestArticle(database, feed.id, { title: 'Letter' });

  expect(await getShow(database, showId)).toMatchObject({ hasArticles: false });
});
