import type { NewArticle } from '../../src/database/repositories/articleRepository';
import type { NewFeed } from '../../src/database/repositories/feedRepository';
import { createPlaybackFixture } from '../support/createPlaybackFixture';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const US_VOICE = { id: 'device-us', name: 'English (US) 1', locale: 'en-US', source: 'device' };
const GERMAN_HTML =
  '<p>Der alte Leuchtturm ist nicht mehr in Betrieb und wird zu einer Bücherei.</p>';

/** Stores `articles` in one feed. `playLastArticle` plays the last of them. */
async function createSourceFixture(
  settings: Partial<NewFeed>,
  articles: Partial<NewArticle>[] = [{ title: 'Ferry' }],
) {
  const fixture = await createPlaybackFixture();
  const feed = await insertTestFeed(fixture.database, settings);
  let refId = 0;
  for (const article of articles) {
    refId = await insertTestArticle(fixture.database, feed.id, { extractState: 'ok', ...article });
  }
  const playLastArticle = () => fixture.playback.playItems([{ refType: 'article', refId }]);
  return { ...fixture, feed, playLastArticle };
}

function buildSignedArticles(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    excerptHtml: `<p>Ahoy, <b>friends</b>.</p><p>Ferry ${index} left.</p><p>Fair winds to all.</p>`,
  }));
}

test('omits the paragraphs that open or close three stories of the source', async () => {
  const { listener, playLastArticle } = await createSourceFixture({}, buildSignedArticles(3));

  await playLastArticle();

  expect((await listener.listenToEnd()).slice(1)).toEqual(['Ferry 2 left.']);
});

test('speaks a paragraph that only two stories share', async () => {
  const { listener, playLastArticle } = await createSourceFixture({}, buildSignedArticles(2));

  await playLastArticle();

  expect(await listener.listenToEnd()).toContain('Fair winds to all.');
});

test('speaks a story that has nothing but a shared paragraph', async () => {
  const { listener, playLastArticle } = await createSourceFixture({}, [{}, {}, {}]);

  await playLastArticle();

  expect(await listener.listenToEnd()).toContain('The ferry left on time.');
});

test('reads a text that is too short to identify in the usual language of its source', async () => {
  const { listener, playLastArticle } = await createSourceFixture({ language: 'en' }, [
    { title: 'Leuchtturm', excerptHtml: GERMAN_HTML },
    { title: 'Hafen', excerptHtml: '<p>Version 2</p>' },
  ]);

  await playLastArticle();

  expect(await listener.getSound()).toMatchObject({ voiceId: 'device-de' });
});

test.each([
  [{ voice: US_VOICE }, { voiceId: 'device-us' }],
  [{ voice: { id: 7 } }, { voiceId: 'device-gb' }],
  [{ voiceLanguage: 'de' }, { voiceId: 'device-de' }],
  [{ voiceSpeed: 1.5 }, { speed: 1.5 }],
])('reads a source that has %j with %j', async (settings, expectedSound) => {
  const { listener, playLastArticle } = await createSourceFixture(settings);

  await playLastArticle();

  expect(await listener.getSound()).toMatchObject(expectedSound);
});

test('does not use the voice of a source for a story in another language', async () => {
  const { listener, playLastArticle } = await createSourceFixture({ voice: US_VOICE }, [
    { excerptHtml: GERMAN_HTML },
  ]);

  await playLastArticle();

  expect(await listener.getSound()).toMatchObject({ voiceId: 'device-de' });
});

test('changes only the speed of a source that has its own', async () => {
  const { playback, speech, listEntries, playLastArticle } = await createSourceFixture({
    voiceSpeed: 1.5,
  });
  await playLastArticle();

  playback.setSpeed(2);

  expect(await listEntries()).toMatchObject([{ feedSpeed: 2 }]);
  expect(speech.voiceStore.getState().speed).toBe(1);
});

test('announces a renamed source by its whole name', async () => {
  const { app, feed, listener, playLastArticle } = await createSourceFixture({});
  await app.library.renameFeed(feed.id, 'Harbor Post - Sport');

  await playLastArticle();

  expect(await listener.getSpokenText()).toBe('Harbor Post - Sport. Ferry');
});

test('announces the age of an old story', async () => {
  const publishedAt = new Date(Date.now() - 3.5 * 24 * 3600_000);
  const { listener, playLastArticle } = await createSourceFixture({}, [
    { title: 'Ferry', publishedAt },
  ]);

  await playLastArticle();

  expect(await listener.getSpokenText()).toBe('Harbor Post. Ferry. Published 3 days ago.');
});
