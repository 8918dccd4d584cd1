import { buildArticleDocument } from '../../src/articles/buildArticleDocument';
import { getArticle, type NewArticle } from '../../src/database/repositories/articleRepository';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

export const EXTRACT_URL = `${SERVER_URL}/extract`;
export const EXTRACTED_PAGE = {
  title: 'Ferry keeps its timetable',
  html: '<p>The ferry left on time. It reached the island at noon.</p>',
  author: 'Ada Marsh',
  leadImageUrl: null,
  siteName: null,
};

/** Creates the app with a server that returns `EXTRACTED_PAGE` for every URL. */
export async function createArticleFixture() {
  const app = await createTestApp();
  const { database, httpServer } = app;
  const feed = await insertTestFeed(database);
  httpServer.setRoute(EXTRACT_URL, { body: EXTRACTED_PAGE });

  async function loadArticle(id: number) {
    return (await getArticle(database, id))!;
  }

  return {
    ...app,
    loadArticle,
    loadDocument: async (id: number) => buildArticleDocument(await loadArticle(id)),
    insertArticle: (overrides?: Partial<NewArticle>) =>
      insertTestArticle(database, feed.id, overrides),
    failExtractions(code: string) {
      httpServer.setRoute(EXTRACT_URL, { status: 502, body: { code, message: code } });
    },
  };
}
