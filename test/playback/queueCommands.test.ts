import { eq } from 'drizzle-orm';
import { articles } from '../../src/database/schema';
import { selectItemUtterance } from '../../src/playback/playbackStore';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { createPlaybackFixture } from '../support/createPlaybackFixture';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

async function createQueue(...titles: string[]) {
  const fixture = await createPlaybackFixture();
  await fixture.playback.appendItems(await fixture.addArticles(...titles));
  return { ...fixture, entries: await fixture.listEntries() };
}

test('appending to an empty queue makes the item current without playing it', async () => {
  const { playback, listener } = await createQueue('First');

  expect(playback.store.getState().currentItem?.title).toBe('First');
  expect(await listener.getSound()).toBeNull();
});

test.each([
  { command: 'playItems', expectedTitles: ['New', 'Newer', 'First', 'Second'] },
  { command: 'insertItemsNext', expectedTitles: ['First', 'New', 'Newer', 'Second'] },
  { command: 'appendItems', expectedTitles: ['First', 'Second', 'New', 'Newer'] },
] as const)('$command yields $expectedTitles', async ({ command, expectedTitles }) => {
  const { playback, addArticles, listUnfinishedTitles } = await createQueue('First', 'Second');

  await playback[command](await addArticles('New', 'Newer'));

  expect(await listUnfinishedTitles()).toEqual(expectedTitles);
});

test('appending a queued item neither moves nor counts it', async () => {
  const { playback, entries, listUnfinishedTitles } = await createQueue('First', 'Second');

  const appendedCount = await playback.appendItems([entries[0]!]);

  expect(appendedCount).toBe(0);
  expect(await listUnfinishedTitles()).toEqual(['First', 'Second']);
});

test.each([
  { command: 'appendItems', expectedTitles: ['Original'] },
  { command: 'playItems', expectedTitles: ['Copy'] },
] as const)(
  '$command queues an article from two feeds once',
  async ({ command, expectedTitles }) => {
    const { playback, addArticle, listUnfinishedTitles } = await createPlaybackFixture();
    const url = 'https://harbor.test/ferry';
    await playback.appendItems([await addArticle('Original', { url })]);

    await playback[command]([await addArticle('Copy', { url: `${url}?utm_source=rss` })]);

    expect(await listUnfinishedTitles()).toEqual(expectedTitles);
  },
);

test('a tracking parameter before another parameter does not distinguish two copies', async () => {
  const { playback, addArticle, listUnfinishedTitles } = await createPlaybackFixture();

  await playback.appendItems([
    await addArticle('Original', { url: 'https://harbor.test/?id=7' }),
    await addArticle('Copy', { url: 'https://harbor.test/?utm_source=rss&id=7' }),
  ]);

  expect(await listUnfinishedTitles()).toEqual(['Original']);
});

test('queues each article of a feed whose articles share one URL', async () => {
  const { database, playback, listUnfinishedTitles } = await createPlaybackFixture();
  const feed = await insertTestFeed(database);
  const url = 'https://harbor.test/notices';
  const ids = await Promise.all(
    ['Fog', 'Gale'].map((title) => insertTestArticle(database, feed.id, { title, url })),
  );

  await playback.appendItems(ids.map((refId) => ({ refType: 'article', refId })));

  expect(await listUnfinishedTitles()).toEqual(['Fog', 'Gale']);
});

test('queueing fetches the full text, and the size of the entry follows it', async () => {
  const { app, playback, addArticle, listEntries } = await createPlaybackFixture();
  const body = { title: 'Ferry', html: `<p>${'word '.repeat(320)}</p>`, relatedCount: 0 };
  app.httpServer.setRoute(`${SERVER_URL}/extract`, { body });

  await playback.appendItems([await addArticle('Ferry', { extractState: 'pending' })]);

  expect(await listEntries()).toMatchObject([{ characterCount: 1599 }]);
});

test('moves an upcoming item', async () => {
  const { playback, entries, listUnfinishedTitles } = await createQueue('First', 'Second', 'Third');

  await playback.moveItem(entries[2]!.id, 0);

  expect(await listUnfinishedTitles()).toEqual(['First', 'Third', 'Second']);
});

test('a displaced item keeps its sentence', async () => {
  const { playback, listener, entries } = await createQueue('First', 'Second');
  playback.startPlayback();
  await listener.listenUntil('First ends.');

  await playback.playItems([entries[1]!]);

  expect((await listener.listenToEnd()).slice(-2)).toEqual(['Second ends.', 'First ends.']);
});

test('removing the playing item starts the next one', async () => {
  const { playback, listener, entries } = await createQueue('First', 'Second');
  playback.startPlayback();

  await playback.removeItem(entries[0]!.id);

  expect(await listener.getSpokenText()).toBe('Harbor Post. Second');
});

test('deleting the playing article starts the next item', async () => {
  const { database, playback, listener } = await createQueue('First', 'Second');
  playback.startPlayback();
  await listener.listenUntil('First begins.');

  await database.delete(articles).where(eq(articles.title, 'First'));

  expect(await listener.getSpokenText()).toBe('Harbor Post. Second');
});

test('undo returns a removed item to its index', async () => {
  const { playback, entries, listUnfinishedTitles } = await createQueue('First', 'Second', 'Third');

  await playback.restoreItems(await playback.removeItem(entries[1]!.id));

  expect(await listUnfinishedTitles()).toEqual(['First', 'Second', 'Third']);
});

test('undo does not move an item that was queued again', async () => {
  const { playback, entries, listUnfinishedTitles } = await createQueue('First', 'Second', 'Third');
  const removedItems = await playback.removeItem(entries[1]!.id);
  await playback.appendItems([entries[1]!]);

  await playback.restoreItems(removedItems);

  expect(await listUnfinishedTitles()).toEqual(['First', 'Third', 'Second']);
});

test('undo returns an item to its index after the others were reordered', async () => {
  const { playback, entries, listUnfinishedTitles } = await createQueue('A', 'B', 'C', 'D');
  const removal = await playback.removeItem(entries[2]!.id);
  await playback.moveItem(entries[3]!.id, 0);

  await playback.restoreItems(removal);

  expect(await listUnfinishedTitles()).toEqual(['A', 'D', 'C', 'B']);
});

test.each([
  { removedIndex: 0, expectedTitles: ['C', 'A', 'D'] },
  { removedIndex: 1, expectedTitles: ['C', 'B', 'D'] },
])('undo of index $removedIndex after a skip keeps the current item', async (scenario) => {
  const { playback, entries, listUnfinishedTitles } = await createQueue('A', 'B', 'C', 'D');
  const removal = await playback.removeItem(entries[scenario.removedIndex]!.id);
  playback.skipToNext();

  await playback.restoreItems(removal);

  expect(await listUnfinishedTitles()).toEqual(scenario.expectedTitles);
});

test('undo makes a removed current item current again', async () => {
  const { playback, entries, listUnfinishedTitles } = await createQueue('First', 'Second');

  await playback.restoreItems(await playback.removeItem(entries[0]!.id));

  expect(await listUnfinishedTitles()).toEqual(['First', 'Second']);
});

test('undo after clearing the queue resumes at the sentence', async () => {
  const { playback, listener } = await createQueue('First', 'Second');
  playback.startPlayback();
  await listener.listenUntil('First ends.');
  const removal = await playback.clearQueue();
  await listener.listenToEnd();

  await playback.restoreItems(removal);

  expect(await listener.getSpokenText()).toBe('First ends.');
});

test('undo after clearing a paused queue leaves it paused', async () => {
  const { playback, listener } = await createQueue('First');

  await playback.restoreItems(await playback.clearQueue());

  expect(await listener.getSound()).toBeNull();
});

test.each([0, 1])('playing item %d from a sentence highlights no other first', async (index) => {
  const { playback, listener, entries } = await createQueue('Ferry', 'Ferry');
  const highlightedTexts = new Set();
  playback.store.subscribe((state) => {
    const utterance = selectItemUtterance(state, entries[index]!);
    if (utterance) highlightedTexts.add(utterance.text);
  });

  await playback.playItemFrom(entries[index]!, { blockIndex: 0, startOffset: 15 });

  expect(await listener.getSpokenText()).toBe('Ferry ends.');
  expect([...highlightedTexts]).toEqual(['Ferry ends.']);
});

test('clearing the played items keeps the others', async () => {
  const { playback, listEntries } = await createQueue('First', 'Second');
  playback.skipToNext();

  await playback.clearPlayedItems();

  expect(await listEntries()).toMatchObject([{ title: 'Second', state: 'playing' }]);
});

test('keeps only the 50 most recently played items', async () => {
  const titles = Array.from({ length: 52 }, (_, index) => `Story ${index}`);
  const { playback, listEntries } = await createQueue(...titles);

  titles.forEach(() => playback.skipToNext());

  expect((await listEntries()).map(({ title }) => title)).toEqual(titles.slice(2));
});
