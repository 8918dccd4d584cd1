import { listArticles } from '../../src/database/repositories/articleRepository';
import { addListExcerpts } from '../../src/library/addListExcerpts';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const TEXT = 'The ferry left on time & full.';
const PARAGRAPH = '<p>The ferry left <b>on time</b> &amp; full.</p>';

async function loadExcerpt(overrides: object) {
  const { database } = await createTestApp();
  await insertTestArticle(database, (await insertTestFeed(database)).id, overrides);
  const page = await listArticles(database, { view: 'all' }, { limit: 1 });
  return (await addListExcerpts(database, page))[0]?.excerpt;
}

test.each([
  ['markup', PARAGRAPH],
  ['a caption', `${PARAGRAPH}<figure><figcaption>Photo: Ada</figcaption></figure>`],
  ['a long picture tag', `<figure><img srcset="${'a'.repeat(3000)}"></figure>${PARAGRAPH}`],
  ['a link to the rest', `${PARAGRAPH}<a href="/1">Continue reading →</a>`],
  ['an attribution', `${PARAGRAPH}<p>The post Ferry appeared first on Harbor Post.</p>`],
  ['a link that names its site', `${PARAGRAPH}<p><a href="/1">Continue reading on Quill »</a></p>`],
  ['a submitter', `<div>${PARAGRAPH}</div> submitted by <a href="/ada">/u/ada</a> [link]`],
  [
    'an appeal with an address',
    `Support the channel!<br>https://tips.test/ada<br><br>${PARAGRAPH}`,
  ],
  ['an advertisement label', `<p>Advertisement</p>${PARAGRAPH}`],
  ['a comment with paragraphs', `<!-- <p>Draft</p><p>Old text</p> -->${PARAGRAPH}`],
])('omits %s', async (_name, excerptHtml) => {
  expect(await loadExcerpt({ excerptHtml })).toBe(TEXT);
});

test('prefers the subtitle', async () => {
  expect(await loadExcerpt({ subtitle: TEXT })).toBe(TEXT);
});

test.each([
  ['no text', { excerptHtml: '' }],
  ['only its title', { title: TEXT, excerptHtml: PARAGRAPH }],
  ['only addresses', { excerptHtml: '<p>Article URL: https://harbor.test/stories/1</p>' }],
  ['only counts', { excerptHtml: '<p>137 points, <a href="/1">21 comments</a></p>' }],
])('gives no excerpt to an article with %s', async (_name, overrides) => {
  expect(await loadExcerpt(overrides)).toBeNull();
});
