import { getArticle } from '../../src/database/repositories/articleRepository';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { CAPTIVE_PORTAL_RESPONSE } from '../fakes/createFakeHttpServer';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

const EXTRACT_URL = `${SERVER_URL}/extract`;
const FULL_TEXT = 'The whole story is here, at last.';
const PAGE = { title: 'Ferry', html: `<p>${FULL_TEXT}</p>`, relatedCount: 0 };
const WAITING_NOTE =
  'The story’s text couldn’t be fetched. Playback will continue as soon as it can.';

afterEach(() => jest.restoreAllMocks());

/** The phone reports a connection, and a captive portal answers the requests for the excerpts' pages. */
async function createPortalFixture(...titles: string[]) {
  const fixture = await createPlaybackFixture();
  fixture.app.httpServer.setRoute(EXTRACT_URL, CAPTIVE_PORTAL_RESPONSE);
  const refs = await Promise.all(
    titles.map((title) => fixture.addArticle(title, { extractState: 'pending' })),
  );
  return { ...fixture, refs, getFirstArticle: () => getArticle(fixture.database, refs[0]!.refId) };
}

async function playUntilWaiting() {
  const fixture = await createPortalFixture('Ferry', 'Gale', 'Pier');
  await fixture.playback.playItems(fixture.refs);
  return { ...fixture, texts: await fixture.listener.listenUntil(WAITING_NOTE) };
}

test('excerpts wait, after one note', async () => {
  const { texts, listUnfinishedTitles } = await playUntilWaiting();

  expect(texts).toEqual(['The story’s text couldn’t be fetched. Skipped “Ferry” for now.']);
  expect(await listUnfinishedTitles()).toEqual(['Ferry', 'Gale', 'Pier']);
});

test('the first article plays in full once the server answers', async () => {
  const { app, listener } = await playUntilWaiting();

  app.httpServer.setRoute(EXTRACT_URL, { body: PAGE });

  expect(await listener.listenUntil(FULL_TEXT)).toEqual([WAITING_NOTE, 'Harbor Post. Ferry']);
});

test('after two minutes the excerpts play, and their articles stay unread', async () => {
  const { listener, getFirstArticle } = await playUntilWaiting();

  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 2 * 60_000);

  const openings = (await listener.listenToEnd()).filter((text) => text.endsWith('begins.'));
  expect(openings).toEqual(['Ferry begins.', 'Gale begins.', 'Pier begins.']);
  expect(await getFirstArticle()).toMatchObject({ read: false });
});

test('with no server configured, an excerpt plays at once and is marked read', async () => {
  const { app, playback, listener, refs, getFirstArticle } = await createPortalFixture(
    'Ferry',
    'Gale',
  );
  jest.spyOn(app.apiClient, 'getServerUrl').mockReturnValue(null);

  await playback.playItems(refs);

  expect((await listener.listenToEnd())[0]).toBe('Harbor Post. Ferry');
  expect(await getFirstArticle()).toMatchObject({ read: true });
});

test('a full text that arrives during the note after its excerpt is spoken', async () => {
  const { app, articles, playback, listener, refs } = await createPortalFixture('Ferry');
  await playback.playItems(refs);
  await listener.listenUntil('That was only an excerpt of the story.');

  app.httpServer.setRoute(EXTRACT_URL, { body: PAGE });
  await articles.fetchFullText(refs[0]!.refId);

  expect(await listener.listenToEnd()).toContain(FULL_TEXT);
});
