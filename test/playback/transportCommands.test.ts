import { getArticle } from '../../src/database/repositories/articleRepository';
import { playQueueUntil } from './playQueueUntil';

test('a pause silences the voice', async () => {
  const { playback, listener } = await playQueueUntil('First begins.');

  playback.pausePlayback();

  expect(await listener.getSound()).toBeNull();
});

test('two immediate skips advance by two items', async () => {
  const { playback, listener } = await playQueueUntil('First begins.');

  playback.skipToNext();
  playback.skipToNext();

  expect(await listener.getSpokenText()).toBe('Harbor Post. Third');
});

test('a skipped article is marked read', async () => {
  const { database, playback, listener, refs } = await playQueueUntil('First begins.');

  playback.skipToNext();
  await listener.listenUntil('Second begins.');

  expect(await getArticle(database, refs[0]!.refId)).toMatchObject({ read: true });
});

test('"previous" near the start returns to the last played item', async () => {
  const { playback, listUnfinishedTitles } = await playQueueUntil('Third begins.');

  playback.skipToPrevious();

  expect(await listUnfinishedTitles()).toEqual(['Second', 'Third']);
});

test('"previous" returns to the sentence at which an article was skipped', async () => {
  const { playback, listener } = await playQueueUntil('First ends.');
  playback.skipToNext();

  playback.skipToPrevious();

  expect(await listener.getSpokenText()).toBe('First ends.');
});

test.each([false, true])('"previous" restores read = %s of a skipped article', async (read) => {
  const { articles, database, playback, listener, refs } = await playQueueUntil('First ends.');
  await articles.setRead([refs[0]!.refId], read);
  playback.skipToNext();

  playback.skipToPrevious();

  await listener.getSound();
  expect(await getArticle(database, refs[0]!.refId)).toMatchObject({ read });
});

test('"previous" resumes playback that a skip of the last item ended', async () => {
  const { playback, listener } = await playQueueUntil('Third ends.');
  playback.skipToNext();
  await listener.listenToEnd();

  playback.skipToPrevious();

  expect(await listener.getSpokenText()).toBe('Third ends.');
});

test('a skipped article that is chosen again starts from its beginning', async () => {
  const { playback, listener, refs } = await playQueueUntil('First ends.');
  playback.skipToNext();

  await playback.playItems(refs.slice(0, 1));

  expect(await listener.getSpokenText()).toBe('Harbor Post. First');
});

test.each([
  { direction: 1, expectedText: 'First ends.' },
  { direction: -1, expectedText: 'Harbor Post. First' },
] as const)('a step of $direction speaks "$expectedText"', async ({ direction, expectedText }) => {
  const { playback, listener } = await playQueueUntil('First begins.');

  playback.seekByStep(direction);

  expect(await listener.getSpokenText()).toBe(expectedText);
});

test('a seek to the end of a narration speaks its last sentence', async () => {
  const { playback, listener } = await playQueueUntil('First begins.');

  playback.seekToTime(playback.store.getState().durationSec);

  expect(await listener.getSpokenText()).toBe('First ends.');
});

test.each([{ speed: 1.5 }, { pitch: 1.2 }])('%j applies to the current sentence', async (prefs) => {
  const { speech, listener } = await playQueueUntil('First ends.');

  speech.voiceStore.setState(prefs);

  expect(await listener.getSound()).toMatchObject({ text: 'First ends.', ...prefs });
});

test('saves the current article', async () => {
  const { playback, listEntries } = await playQueueUntil('First begins.');

  playback.toggleSaved();

  expect((await listEntries()).map(({ saved }) => saved)).toEqual([true, false, false]);
});
