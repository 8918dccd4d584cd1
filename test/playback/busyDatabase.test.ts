import { getArticle } from '../../src/database/repositories/articleRepository';
import { flushPromises } from '../support/createListener';
import { createPlaybackFixture } from '../support/createPlaybackFixture';
import { playQueueUntil } from './playQueueUntil';

/** Reaches the last sentence of First, and then holds the database as a backup does. */
async function holdDatabase() {
  const fixture = await playQueueUntil('First ends.');
  let releaseDatabase = () => {};
  const release = new Promise<void>((resolve) => (releaseDatabase = resolve));
  void fixture.articles.setSaved([fixture.refs[2]!.refId], true);
  void fixture.database.transaction(() => release);
  await flushPromises();
  return { ...fixture, releaseDatabase };
}

test('the next article starts without the database', async () => {
  const { listener } = await holdDatabase();

  expect(await listener.listenUntil('Second ends.')).toContain('Second begins.');
});

test('a skip takes effect without the database', async () => {
  const { playback, listener } = await holdDatabase();

  playback.skipToNext();

  expect(await listener.getSpokenText()).toBe('Harbor Post. Second');
});

test('a second skip takes effect without the database', async () => {
  const { playback, listener } = await holdDatabase();

  playback.skipToNext();
  playback.skipToNext();

  expect(await listener.getSpokenText()).toBe('Harbor Post. Third');
});

test('the database catches up with two skips', async () => {
  const { playback, listener, releaseDatabase, listUnfinishedTitles } = await holdDatabase();
  playback.skipToNext();
  playback.skipToNext();
  await listener.listenUntil('Third ends.');

  releaseDatabase();

  expect(await listUnfinishedTitles()).toEqual(['Third']);
  expect(await listener.getSpokenText()).toBe('Third ends.');
});

test('the next episode starts without the database', async () => {
  const { database, playback, listener, addArticle, addEpisode } = await createPlaybackFixture();
  await playback.playItems([await addArticle('Ferry'), await addEpisode('Glacier')]);
  await listener.listenUntil('Ferry ends.');
  void database.transaction(() => new Promise(() => {}));

  playback.skipToNext();

  expect(await listener.getSound()).toMatchObject({ uri: 'https://audio.test/Glacier.mp3' });
});

test('playback resumes after a prompt without the database', async () => {
  const { audioPlayer, listener } = await holdDatabase();

  audioPlayer.emitInterruption('began');
  audioPlayer.emitInterruption('ended');

  expect(await listener.getSpokenText()).toBe('First ends.');
});

test('the database catches up without disturbing playback', async () => {
  const { database, listener, refs, releaseDatabase, listUnfinishedTitles } = await holdDatabase();
  await listener.listenUntil('Second ends.');

  releaseDatabase();

  expect(await listUnfinishedTitles()).toEqual(['Second', 'Third']);
  expect(await getArticle(database, refs[0]!.refId)).toMatchObject({ read: true });
  expect(await listener.getSpokenText()).toBe('Second ends.');
});

test('an item whose removal is waiting for the database does not start', async () => {
  const { playback, listener, releaseDatabase } = await holdDatabase();
  void playback.removeItem(playback.store.getState().currentItem!.id + 1);

  const texts = await listener.listenToEnd();
  releaseDatabase();

  expect([...texts, ...(await listener.listenToEnd())]).not.toContain('Harbor Post. Second');
});
