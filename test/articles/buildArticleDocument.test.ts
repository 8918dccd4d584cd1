import { articleContents } from '../../src/database/schema';
import { createArticleFixture } from './articleFixture';

test.each([
  ['short feed text', {}, true],
  ['long feed text', { excerptHtml: 'word '.repeat(400) }, false],
  ['short feed text without a page', { url: null }, false],
])('decides whether %s is an excerpt', async (_condition, overrides, isExcerpt) => {
  const { insertArticle, loadDocument } = await createArticleFixture();

  expect(await loadDocument(await insertArticle(overrides))).toMatchObject({ isExcerpt });
});

test.each([
  [true, { title: 'Fähre', blocks: [{ text: 'Pünktlich.' }], translatedLanguage: 'de' }],
  [false, { title: 'Ferry', blocks: [{ text: 'On time.' }], translatedLanguage: null }],
])('follows translationActive=%s', async (translationActive, expectedDocument) => {
  const { database, insertArticle, loadDocument } = await createArticleFixture();
  const id = await insertArticle({ title: 'Ferry', excerptHtml: 'On time.' });
  await database.update(articleContents).set({
    translatedTitle: 'Fähre',
    translatedHtml: 'Pünktlich.',
    translatedLang: 'de',
    translationActive,
  });

  expect(await loadDocument(id)).toMatchObject(expectedDocument);
});

test('puts the player of a video above its description', async () => {
  const { insertArticle, loadDocument } = await createArticleFixture();
  const url = 'https://www.youtube.com/watch?v=plane';

  const { blocks } = await loadDocument(await insertArticle({ url, videoOnly: true }));

  expect(blocks).toMatchObject([{ type: 'media', url }, { type: 'text' }]);
});

test('ends a truncated article with a note', async () => {
  const { insertArticle, loadDocument } = await createArticleFixture();
  const id = await insertArticle({ excerptHtml: `Start${' '.repeat(1_000_000)}End` });

  const { blocks } = await loadDocument(id);

  expect(blocks).toMatchObject([{ text: 'Start' }, { text: expect.stringContaining('too long') }]);
});
