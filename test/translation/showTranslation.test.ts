import { getBodyText } from '../../src/articles/blocks';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { EXTRACT_URL, EXTRACTED_PAGE } from '../articles/articleFixture';
import { flushPromises } from '../support/createListener';
import { restartTestApp } from '../support/createTestApp';
import { createTranslationFixture, ENGLISH_TO_GERMAN, TRANSLATE_URL } from './translationFixture';

const TRANSLATED_FULL_TEXT = 'THE FERRY LEFT ON TIME. IT REACHED THE ISLAND AT NOON.';

/** The texts in braces are to be translated. */
const HTML_TEMPLATE = `
  <h2>{The ferry and the tide}</h2>
  <p>{See the} <a href="https://harbor.test/times?day=1&amp;pier=2">{timetable}</a> {and} <code>&lt;table&gt;</code>.</p>
  <figure><img src="https://harbor.test/ferry.png" alt="{A ferry}"><figcaption>{At dawn, by} <em>{Ines}</em></figcaption></figure>
  <ol><li><p>{Buy a ticket}</p></li><li><em>{Board}</em></li></ol>
  <pre>if (a &lt;b) sail();</pre>
  <table><tr><th>{Route}</th><th>{Fare}</th></tr><tr><td></td><td>12</td></tr></table>
  <aside data-block="related" data-skip-tts><ul><li><a href="https://harbor.test/fares">{Fares frozen}</a></li></ul></aside>`;

test.each(['device', 'online'] as const)('keeps blocks and links in %s mode', async (mode) => {
  const { translation, insertArticle, loadDocument } = await createTranslationFixture(mode);
  await translation.downloadModel(ENGLISH_TO_GERMAN);
  const excerptHtml = HTML_TEMPLATE.replace(/[{}]/g, '');
  const id = await insertArticle({ title: 'Ferry', url: null, excerptHtml });

  await translation.showTranslation(id);

  const expectedHtml = HTML_TEMPLATE.replace(/{(.*?)}/g, (_, text) => text.toUpperCase());
  expect(await loadDocument(id)).toMatchObject({
    title: 'FERRY',
    translatedLanguage: 'de',
    blocks: parseBlocks(expectedHtml),
  });
});

test('translates a full text that replaces a translated excerpt', async () => {
  const { articles, failExtractions, httpServer, translation, insertArticle, loadDocument } =
    await createTranslationFixture('online');
  const id = await insertArticle();
  failExtractions('fetchTimeout');
  await translation.showTranslation(id);
  httpServer.setRoute(EXTRACT_URL, { body: EXTRACTED_PAGE });

  await articles.fetchFullText(id);
  await flushPromises();

  expect(getBodyText((await loadDocument(id)).blocks)).toBe(TRANSLATED_FULL_TEXT);
});

test('translates the full text rather than the excerpt', async () => {
  const { translation, insertArticle, loadDocument } = await createTranslationFixture('online');
  const id = await insertArticle();

  await translation.showTranslation(id);

  expect((await loadDocument(id)).blocks).toMatchObject([{ text: TRANSLATED_FULL_TEXT }]);
});

test('keeps all of an online translation that exceeds the length of a block', async () => {
  const { httpServer, translation, insertArticle, loadDocument } =
    await createTranslationFixture('online');
  const html = `<p>Fähre</p><p>${'Die Fähre legte ab. '.repeat(160)}Ende.</p>`;
  httpServer.setRoute(TRANSLATE_URL, { body: { html } });
  const id = await insertArticle();

  await translation.showTranslation(id);

  expect(getBodyText((await loadDocument(id)).blocks)).toMatch(/Ende\.$/);
});

test('translates again if the full text arrives during the translation', async () => {
  const fixture = await createTranslationFixture('device');
  const { articles, deviceTranslator, httpServer, translation } = fixture;
  const id = await fixture.insertArticle();
  await translation.downloadModel(ENGLISH_TO_GERMAN);
  fixture.failExtractions('rateLimited');
  deviceTranslator.translateTexts.mockImplementationOnce(async (texts) => {
    httpServer.setRoute(EXTRACT_URL, { body: EXTRACTED_PAGE });
    await articles.fetchFullText(id);
    return texts;
  });

  await translation.showTranslation(id);

  expect((await fixture.loadDocument(id)).blocks).toMatchObject([{ text: TRANSLATED_FULL_TEXT }]);
});

test('switches back to the original', async () => {
  const { translation, insertArticle, loadDocument } = await createTranslationFixture('online');
  const id = await insertArticle({ title: 'Ferry' });
  await translation.showTranslation(id);

  await translation.showOriginal(id);

  expect(await loadDocument(id)).toMatchObject({ title: 'Ferry', translatedLanguage: null });
});

test('reuses a stored translation offline', async () => {
  const { networkMonitor, translation, insertArticle, loadDocument } =
    await createTranslationFixture('online');
  const id = await insertArticle();
  await translation.showTranslation(id);
  await translation.showOriginal(id);
  networkMonitor.setState({ isOnline: false });

  await translation.showTranslation(id);

  expect((await loadDocument(id)).translatedLanguage).toBe('de');
});

test('does not translate an article that is in the target language', async () => {
  const fixture = await createTranslationFixture('online');
  fixture.settingsStore.setState({ targetLang: null });

  const result = await fixture.translation.showTranslation(await fixture.insertArticle());

  expect(result.status).toBe('sameLanguage');
  expect(fixture.countTranslationRequests()).toBe(0);
});

test('does not call the device engine before its model is downloaded', async () => {
  const { deviceTranslator, translation, insertArticle } = await createTranslationFixture('device');

  const result = await translation.showTranslation(await insertArticle());

  expect(result).toEqual({ status: 'modelMissing', languages: ENGLISH_TO_GERMAN });
  expect(deviceTranslator.translateTexts).not.toHaveBeenCalled();
});

test('does not record a cancelled download', async () => {
  const { deviceTranslator, translation, insertArticle } = await createTranslationFixture('device');
  deviceTranslator.downloadModel.mockResolvedValue(false);
  await translation.downloadModel(ENGLISH_TO_GERMAN);

  const result = await translation.showTranslation(await insertArticle());

  expect(result.status).toBe('modelMissing');
});

test('remembers a downloaded model after a restart', async () => {
  const fixture = await createTranslationFixture('device');
  await fixture.translation.downloadModel(ENGLISH_TO_GERMAN);

  const { translation } = await restartTestApp(fixture);
  const result = await translation.showTranslation(await fixture.insertArticle());

  expect(result.status).toBe('translated');
});

test('translates online on a device that has no engine', async () => {
  const fixture = await createTranslationFixture('device');
  fixture.deviceTranslator.isAvailable = false;

  await fixture.translation.showTranslation(await fixture.insertArticle());

  expect(fixture.countTranslationRequests()).toBe(1);
});

test.each([
  [
    { status: 422, body: { code: 'unsupportedLanguage' } },
    'English to German isn’t available online',
  ],
  [
    { status: 501, body: { code: 'translationNotConfigured' } },
    'This server doesn’t offer translation',
  ],
  [{ body: { html: '<p>One of two paragraphs</p>' } }, 'This story couldn’t be translated'],
])('keeps the original after the response %j', async (response, expectedMessage) => {
  const { httpServer, translation, insertArticle, loadDocument } =
    await createTranslationFixture('online');
  const id = await insertArticle();
  httpServer.setRoute(TRANSLATE_URL, response);

  await expect(translation.showTranslation(id)).rejects.toThrow(expectedMessage);

  expect((await loadDocument(id)).translatedLanguage).toBeNull();
});
