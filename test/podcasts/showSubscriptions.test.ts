import { listArticles } from '../../src/database/repositories/articleRepository';
import {
  getEpisode,
  listShowEpisodes,
  saveEpisodeProgress,
} from '../../src/database/repositories/episodeRepository';
import { listArticleFeeds } from '../../src/database/repositories/feedRepository';
import { getShow, listSubscribedShows } from '../../src/database/repositories/showRepository';
import {
  buildShowXml,
  createPodcastFixture,
  createShowFixture,
  EPISODES,
  SHOW_URL,
} from './podcastFixture';

async function createPreviewFixture() {
  const fixture = await createPodcastFixture();
  fixture.publishEpisodes(EPISODES);
  const showId = await fixture.podcasts.loadShow(SHOW_URL);
  const [episode] = await listShowEpisodes(fixture.database, showId, { oldestFirst: false });
  return { ...fixture, showId, episodeId: episode!.id };
}

test('a preview has its episodes but is not followed', async () => {
  const { database, showId } = await createPreviewFixture();

  expect(await getShow(database, showId)).toMatchObject({ episodeCount: 3, subscribed: false });
});

test('subscribing lists the show with the date of its newest episode', async () => {
  const { database, podcasts, showId } = await createPreviewFixture();

  await podcasts.subscribeToShow(showId);

  expect(await listSubscribedShows(database)).toMatchObject([
    { feed: { title: 'Slow Science' }, lastPublishedAt: new Date('2024-01-03') },
  ]);
});

test('a followed show loads offline', async () => {
  const { app, podcasts, showId } = await createShowFixture();
  app.networkMonitor.setState({ isOnline: false });

  expect(await podcasts.loadShow(SHOW_URL)).toBe(showId);
});

test('a URL that redirects to a followed show leaves it followed', async () => {
  const { app, database, podcasts, showId } = await createShowFixture();
  app.httpServer.setRoute('https://old.test/feed', {
    status: 301,
    headers: { location: SHOW_URL },
  });

  const loadedId = await podcasts.loadShow('https://old.test/feed');

  expect(await getShow(database, loadedId)).toMatchObject({ id: showId, subscribed: true });
});

test('a feed without audio is refused', async () => {
  const { app, podcasts } = await createPodcastFixture();
  const body = '<rss><channel><title>News</title><item><title>Text</title></item></channel></rss>';
  app.httpServer.setRoute(SHOW_URL, { body });

  await expect(podcasts.loadShow(SHOW_URL)).rejects.toThrow('This feed has no audio episodes.');
});

test('a restart deletes a preview', async () => {
  const { app, showId } = await createPreviewFixture();

  const { database } = await createPodcastFixture(app);

  expect(await getShow(database, showId)).toBeUndefined();
});

test('a restart keeps a queued episode of a preview', async () => {
  const { app, episodeId, queue } = await createPreviewFixture();
  await queue.appendItems([{ refType: 'episode', refId: episodeId }]);

  const { listQueuedTitles } = await createPodcastFixture(app);

  expect(await listQueuedTitles()).toEqual(['Glacier']);
});

test('a restart keeps a downloaded episode of a preview', async () => {
  const { app, episodeId, requestDownloads, transfers } = await createPreviewFixture();
  await requestDownloads(episodeId);
  await transfers[0]!.finish();

  const { getDownloadState } = await createPodcastFixture(app);

  expect(await getDownloadState(episodeId)).toBe('complete');
});

test('a restart keeps the position in an episode of a preview', async () => {
  const fixture = await createPreviewFixture();
  await saveEpisodeProgress(fixture.database, fixture.episodeId, { positionSec: 600 });

  const { database } = await createPodcastFixture(fixture.app);

  expect(await getEpisode(database, fixture.episodeId)).toMatchObject({ positionSec: 600 });
});

test('a stored preview loads offline', async () => {
  const { app, podcasts, showId } = await createPreviewFixture();
  app.networkMonitor.setState({ isOnline: false });

  expect(await podcasts.loadShow(SHOW_URL)).toBe(showId);
});

test('a show is known by the catalog address that redirected to it', async () => {
  const { app, database, podcasts, publishEpisodes } = await createPodcastFixture();
  publishEpisodes(EPISODES);
  app.httpServer.setRoute('https://old.test/feed', {
    status: 301,
    headers: { location: SHOW_URL },
  });

  const showId = await podcasts.loadShow('https://old.test/feed');

  expect(await getShow(database, showId)).toMatchObject({
    url: SHOW_URL,
    aliasUrlKey: 'old.test/feed',
  });
});

describe('a show with a text post', () => {
  async function createMixedFixture() {
    const fixture = await createPodcastFixture();
    const postXml =
      '<item><title>Tour dates</title><description>See you in May.</description></item>';
    fixture.app.httpServer.setRoute(SHOW_URL, { body: buildShowXml(EPISODES, postXml) });
    return { ...fixture, showId: await fixture.podcasts.loadShow(SHOW_URL) };
  }

  test('adds no article while it is a preview', async () => {
    const { database } = await createMixedFixture();

    expect(await listArticles(database, {}, { limit: 10 })).toEqual([]);
  });

  test('adds the post as an article once it is followed', async () => {
    const { database, podcasts, showId } = await createMixedFixture();

    await podcasts.subscribeToShow(showId);

    expect(await listArticles(database, {}, { limit: 10 })).toMatchObject([
      { title: 'Tour dates' },
    ]);
  });

  test('is listed among the feeds with articles', async () => {
    const { database, podcasts, showId } = await createMixedFixture();

    await podcasts.subscribeToShow(showId);

    expect(await listArticleFeeds(database)).toMatchObject([{ id: showId }]);
  });
});

test('a show without a text post is not listed among the feeds with articles', async () => {
  const { database } = await createShowFixture();

  expect(await listArticleFeeds(database)).toEqual([]);
});
