import { storeFullText } from '../../src/database/repositories/articleRepository';
import { articleContents } from '../../src/database/schema';
import { selectNarration } from '../../src/playback/playbackStore';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { flushPromises } from '../support/createListener';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

const FULL_HTML = '<p>The dawn was cold. Ferry begins. The crew cheered. Ferry ends.</p>';
const REWRITTEN_HTML = '<p>The whole text is different. It shares no sentence.</p>';
const TRANSLATED_SENTENCE = 'Die Fähre legt heute pünktlich ab und fährt über die Bucht.';
const TRANSLATION = {
  translatedTitle: 'Die Fähre',
  translatedHtml: `<p>${TRANSLATED_SENTENCE}</p>`,
  translatedLang: 'de',
  translationActive: true,
};

/** Starts an article whose extraction stays pending until `finishExtraction` is called. */
async function playPendingArticle() {
  const fixture = await createPlaybackFixture();
  let finishExtraction = () => {};
  const extraction = new Promise<void>((resolve) => (finishExtraction = resolve));
  fixture.app.httpServer.setRoute(`${SERVER_URL}/extract`, async () => {
    await extraction;
    return { body: { title: 'Ferry', html: FULL_HTML, relatedCount: 0 } };
  });
  const article = await fixture.addArticle('Ferry', { extractState: 'pending' });
  await fixture.playback.playItems([article]);
  await flushPromises();
  const storeHtml = (fullHtml: string) =>
    storeFullText(fixture.database, article.refId, { fullHtml, bodyText: fullHtml });
  return { ...fixture, finishExtraction, storeHtml };
}

test('waits for pending full text instead of reading the excerpt', async () => {
  const { listener, finishExtraction } = await playPendingArticle();

  finishExtraction();

  expect(await listener.listenToEnd()).toContain('The dawn was cold.');
});

test('reads the excerpt and says so when the wait times out', async () => {
  const { listener } = await playPendingArticle();

  const texts = await listener.listenToEnd();

  expect(texts.slice(1)).toEqual([
    'Ferry begins.',
    'Ferry ends.',
    expect.stringMatching('excerpt'),
  ]);
});

test('continues from the same sentence in full text that arrives during narration', async () => {
  const { listener, finishExtraction } = await playPendingArticle();
  await listener.listenUntil('Ferry begins.');

  finishExtraction();

  expect(await listener.listenToEnd()).toEqual([
    'Ferry begins.',
    'The crew cheered.',
    'Ferry ends.',
  ]);
});

test('keeps narrating the excerpt if the full text lacks the current sentence', async () => {
  const { listener, storeHtml } = await playPendingArticle();
  await listener.listenUntil('Ferry begins.');

  await storeHtml(REWRITTEN_HTML);

  expect(await listener.listenUntil('Ferry ends.')).toEqual(['Ferry begins.']);
});

test('continues after the excerpt with the unspoken part of a deferred full text', async () => {
  const { listener, storeHtml } = await playPendingArticle();
  await listener.listenUntil('Ferry ends.');

  await storeHtml('<p>Ferry begins. The crew cheered.</p>');

  expect(await listener.listenToEnd()).toEqual(['Ferry ends.', 'The crew cheered.']);
});

test('adopts a deferred full text at the next pause', async () => {
  const { playback, listener, storeHtml } = await playPendingArticle();
  await listener.listenUntil('Ferry begins.');
  await storeHtml(REWRITTEN_HTML);
  await flushPromises();

  playback.pausePlayback();
  await flushPromises();

  expect(selectNarration(playback.store.getState())?.document.isExcerpt).toBe(false);
});

test('adopts a full text that lacks the current sentence while paused', async () => {
  const { playback, listener, storeHtml } = await playPendingArticle();
  await listener.listenUntil('Ferry begins.');
  playback.pausePlayback();

  await storeHtml(REWRITTEN_HTML);
  await flushPromises();
  playback.startPlayback();

  expect(await listener.listenToEnd()).toContain('The whole text is different.');
});

test('switches to a translation, in a voice of its language', async () => {
  const { database, playback, listener, addArticles } = await createPlaybackFixture();
  await playback.playItems(await addArticles('Ferry'));
  await listener.listenUntil('Ferry begins.');

  await database.update(articleContents).set(TRANSLATION);

  expect(await listener.getSound()).toMatchObject({
    text: TRANSLATED_SENTENCE,
    voiceId: 'device-de',
  });
});

test('keeps narrating a translated excerpt when the full text arrives', async () => {
  const { database, listener, finishExtraction } = await playPendingArticle();
  await database.update(articleContents).set(TRANSLATION);
  await listener.listenUntil(TRANSLATED_SENTENCE);

  finishExtraction();

  expect(await listener.getSpokenText()).toBe(TRANSLATED_SENTENCE);
});

describe('a text without the current sentence', () => {
  const EXCERPT_HTML = '<p>A teaser.</p><p>The crew of the morning ferry che…</p>';

  async function pauseInSecondParagraph() {
    const fixture = await createPlaybackFixture();
    const details = { excerptHtml: EXCERPT_HTML, extractState: 'pending' as const };
    const article = await fixture.addArticle('Ferry', details);
    await fixture.playback.playItemFrom(article, { blockIndex: 1, startOffset: 0 });
    await flushPromises();
    fixture.playback.pausePlayback();
    const storeHtml = (fullHtml: string) =>
      storeFullText(fixture.database, article.refId, { fullHtml, bodyText: fullHtml });
    return { ...fixture, article, storeHtml };
  }

  test.each([
    {
      target: 'the same paragraph',
      html: '<img src="/a.png"><p>One.</p><p>Two sailed. More waited.</p><p>Three.</p>',
      expectedText: 'Two sailed.',
    },
    {
      target: 'the sentence that the excerpt cut',
      html: '<p>One.</p><p>Two.</p><p>The crew of the morning ferry cheered.</p>',
      expectedText: 'The crew of the morning ferry cheered.',
    },
    {
      target: 'the last paragraph of a shorter text',
      html: '<p>One sailed. Two waited.</p>',
      expectedText: 'One sailed.',
    },
  ])('resumes at $target', async ({ html, expectedText }) => {
    const { playback, listener, storeHtml } = await pauseInSecondParagraph();
    await storeHtml(html);
    await flushPromises();

    playback.startPlayback();

    expect(await listener.getSpokenText()).toBe(expectedText);
  });

  test('resumes at the same paragraph if it arrived while another item was current', async () => {
    const { playback, listener, article, addArticles, storeHtml } = await pauseInSecondParagraph();
    await playback.playItems(await addArticles('Other'));
    await storeHtml('<p>One.</p><p>Two.</p><p>Three.</p>');

    await playback.playItems([article]);

    expect(await listener.getSpokenText()).toBe('Two.');
  });
});

test('keeps the paragraph when the user returns from a translation to the original', async () => {
  const { database, playback, listener, addArticle } = await createPlaybackFixture();
  const article = await addArticle('Ferry', { excerptHtml: '<p>One.</p><p>Two.</p><p>Three.</p>' });
  const translatedHtml = `<p>Eins.</p><p>${TRANSLATED_SENTENCE}</p><p>Drei.</p>`;
  await database.update(articleContents).set({ ...TRANSLATION, translatedHtml });
  await playback.playItems([article]);
  await listener.listenUntil(TRANSLATED_SENTENCE);

  await database.update(articleContents).set({ translationActive: false });

  expect(await listener.getSpokenText()).toBe('Two.');
});
