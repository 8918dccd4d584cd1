import { SERVER_URL } from '../fakes/createFakeAdapters';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

test('says that an article has no text', async () => {
  const { playback, listener, addArticle } = await createPlaybackFixture();
  const article = await addArticle('Comic', { excerptHtml: '<img src="/strip.png">' });

  await playback.playItems([article]);

  expect(await listener.listenToEnd()).toEqual([
    'Harbor Post. Comic',
    'This story has no text to read.',
  ]);
});

test('offline, an article whose text is not fetched yet stays queued', async () => {
  const { app, playback, listener, addArticle, listUnfinishedTitles } =
    await createPlaybackFixture();
  app.networkMonitor.setState({ isOnline: false });
  const link = await addArticle('Shared link', { excerptHtml: '', extractState: 'pending' });

  await playback.playItems([link, await addArticle('Ferry')]);
  await listener.listenUntil(
    'You’re offline and the story isn’t downloaded. Playback will continue as soon as it can.',
  );

  expect(await listUnfinishedTitles()).toEqual(['Shared link']);
});

test('announces a video whose page has no article', async () => {
  const { app, playback, listener, addArticle } = await createPlaybackFixture();
  app.httpServer.setRoute(`${SERVER_URL}/extract`, {
    status: 422,
    body: { code: 'noArticle', message: 'The page has no article.' },
  });
  const excerptHtml = '<iframe src="https://www.youtube.com/embed/ab"></iframe>';

  await playback.playItems([await addArticle('Bridge', { excerptHtml, extractState: 'pending' })]);

  expect(await listener.listenToEnd()).toEqual([
    'Harbor Post. Bridge',
    'A video.',
    'This story has no text to read.',
  ]);
});
