import { buildArticleDocument } from '../../src/articles/buildArticleDocument';
import { createArticleService } from '../../src/articles/createArticleService';
import { getArticle, type NewArticle } from '../../src/database/repositories/articleRepository';
import { SERVER_URL } from '../fakes/createFakeCoreAdapters';
import { createTestCore } from '../support/createTestCore';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

export const EXTRACT_URL = `${SERVER_URL}/extract`;
export const EXTRACTED_PAGE = {
  title: 'Ferry keeps its timetable',
  html: '<p>The ferry left on time. It reached the island at noon.</p>',
  author: 'Ada Marsh',
  leadImageUrl: null,
};

/** Creates the article service with a server that returns `EXTRACTED_PAGE` for every URL. */
export async function createArticleFixture() {
  const core = await createTestCore();
  const { database, httpServer } = core;
  const feed = await insertTestFeed(database);
  httpServer.setRoute(EXTRACT_URL, { body: EXTRACTED_PAGE });

  async function loadArticle(id: number) {
    return (await getArticle(database, id))!;
  }

  return {
    ...core,
    articles: createArticleService(core),
    loadArticle,
    loadDocument: async (id: number) => buildArticleDocument(await loadArticle(id)),
    insertArticle: (overrides?: Partial<NewArticle>) =>
      insertTestArticle(database, feed.id, overrides),
    failExtractions(code: string) {
      httpServer.setRoute(EXTRACT_URL, { status: 502, body: { code, message: code } });
    },
  };
}
