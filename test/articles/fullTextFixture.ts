import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createArticleFixture, EXTRACT_URL, EXTRACTED_PAGE } from './articleFixture';

export const ESSAY_HTML = '<p>The ferry left on time and crossed the bay.</p>'.repeat(40);
export const ITEM = {
  title: 'Ferry keeps its timetable',
  excerptHtml: '<p>Despite winter storms, every crossing arrived before noon.</p>',
};
export const CONSENT_PAGE = {
  title: 'Before you continue',
  html: '<p>We and our partners use cookies to store information on your device.</p>'.repeat(3),
  finalUrl: 'https://consent.test/ask',
};
export const LONG_PAGE = { html: EXTRACTED_PAGE.html.repeat(5) };

/** Opens an article of a feed whose site is harbor.test, for which the server returns `page`. */
export async function openArticle(item = {}, page = {}) {
  const fixture = await createArticleFixture();
  const feed = await insertTestFeed(fixture.database, { siteUrl: 'https://harbor.test/' });
  const id = await insertTestArticle(fixture.database, feed.id, { ...ITEM, ...item });
  fixture.httpServer.setRoute(EXTRACT_URL, { body: { ...EXTRACTED_PAGE, ...page } });
  await fixture.articles.fetchFullText(id);
  const loadFullHtml = async () => (await fixture.loadArticle(id)).content.fullHtml;
  return { ...fixture, id, feedId: feed.id, loadFullHtml };
}
