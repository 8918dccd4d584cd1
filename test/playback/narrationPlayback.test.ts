import { getArticle } from '../../src/database/repositories/articleRepository';
import { summaries } from '../../src/database/schema';
import { selectCurrentUtterance } from '../../src/playback/playbackStore';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

afterEach(() => jest.useRealTimers());

test('plays a three-article queue to its end with timers that never fire', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });
  const { playback, listener, addArticles } = await createPlaybackFixture();
  await playback.playItems(await addArticles('First', 'Second', 'Third'));

  const texts = await listener.listenToEnd();

  expect(texts).toEqual(
    ['First', 'Second', 'Third'].flatMap((title) => [
      `Harbor Post. ${title}`,
      `${title} begins.`,
      `${title} ends.`,
    ]),
  );
  expect(playback.store.getState()).toMatchObject({ status: 'paused', currentItem: null });
});

test('highlights the sentence being spoken', async () => {
  const { playback, listener, addArticles } = await createPlaybackFixture();
  await playback.playItems(await addArticles('First'));

  await listener.listenUntil('First ends.');

  const expectedRange = { blockIndex: 0, startOffset: 14, endOffset: 25 };
  expect(selectCurrentUtterance(playback.store.getState())).toMatchObject(expectedRange);
});

test('marks an article read at its end', async () => {
  const { database, playback, listener, addArticle } = await createPlaybackFixture();
  const article = await addArticle('First');
  await playback.playItems([article]);

  await listener.listenToEnd();

  expect(await getArticle(database, article.refId)).toMatchObject({ read: true });
});

test('starts at the sentence that contains a position', async () => {
  const { playback, listener, addArticle } = await createPlaybackFixture();

  await playback.playItemFrom(await addArticle('First'), { blockIndex: 0, startOffset: 20 });

  expect(await listener.listenToEnd()).toEqual(['First ends.']);
});

test.each([
  { sentence: 'First begins.', expectedMs: 100 },
  { sentence: 'First ends.', expectedMs: 900 },
])('pauses for $expectedMs ms after "$sentence"', async ({ sentence, expectedMs }) => {
  const { playback, speech, listener, addArticles } = await createPlaybackFixture();
  speech.voiceStore.setState({ sentencePauseMs: 100, paragraphPauseMs: 900 });
  await playback.playItems(await addArticles('First'));

  await listener.listenUntil(sentence);

  expect(await listener.getSound()).toMatchObject({ pauseMs: expectedMs });
});

test('synthesizes the start of the next article ahead of time', async () => {
  const { playback, synthesizer, listener, addArticles } = await createPlaybackFixture();
  await playback.playItems(await addArticles('First', 'Second'));

  await listener.listenUntil('First begins.');

  expect(synthesizer.synthesizedTexts).toContain('Second begins.');
});

test('resumes at the same sentence after a restart', async () => {
  const { app, playback, listener, addArticles } = await createPlaybackFixture();
  await playback.playItems(await addArticles('First', 'Second'));
  await listener.listenUntil('Second ends.');

  const restarted = await createPlaybackFixture(app);
  restarted.playback.startPlayback();

  expect(await restarted.listener.getSpokenText()).toBe('Second ends.');
});

test('narrates a summary like an article', async () => {
  const { database, playback, listener } = await createPlaybackFixture();
  const summary = await database
    .insert(summaries)
    .values({
      scope: 'week',
      articleIds: [],
      provider: 'mistral',
      model: 'small',
      title: 'Your week',
      text: 'Trains came back.\n\nFares were frozen.',
      createdAt: new Date(),
    })
    .returning()
    .get();

  await playback.playItems([{ refType: 'summary', refId: summary.id }]);

  expect(await listener.listenToEnd()).toEqual([
    'Summary. Your week',
    'Trains came back.',
    'Fares were frozen.',
  ]);
});

test('narration continues after its clips are cleared', async () => {
  const { app, playback, speech, listener, addArticles } = await createPlaybackFixture();
  await playback.playItems(await addArticles('First'));
  await listener.listenUntil('First begins.');

  await speech.clearClips();

  expect(await app.fileStore.listFiles('clips')).toEqual([]);
  expect(await listener.listenToEnd()).toEqual(['First ends.']);
});
