import { listSummaries } from '../../src/database/repositories/summaryRepository';
import type { SummarySubject } from '../../src/summaries/loadSummarySource';
import { createArticleFixture } from '../articles/articleFixture';
import { SERVER_URL } from '../fakes/createFakeAdapters';

export const API_KEY = 'sk-test-1234';
export const SUMMARIZE_URL = `${SERVER_URL}/summarize`;

const MODELS = [
  { id: 'large', name: 'Large', maxInputCharacters: 10_000 },
  { id: 'small', name: 'Small', maxInputCharacters: 50 },
];

/** Creates the service with an OpenAI key, and one article that is the default subject. */
export async function createSummaryFixture() {
  const fixture = await createArticleFixture();
  fixture.setProUnlocked(true);
  const { database, httpServer, summaries } = fixture;
  const articleId = await fixture.insertArticle({ title: 'Ferry' });
  await summaries.saveKey('openai', API_KEY);
  httpServer.setRoute(`${SERVER_URL}/providers/openai/models`, { body: MODELS });
  httpServer.setRoute(SUMMARIZE_URL, { body: { text: 'Harbor Post reports no delay.' } });

  return {
    ...fixture,
    articleId,
    generateSummary: (subject?: Partial<SummarySubject>) =>
      summaries.generateSummary('openai', { scope: 'single', articleIds: [articleId], ...subject }),
    getLastRequestBody: () => JSON.parse(httpServer.requests.at(-1)!.body!),
    listSummaryIds: async () => (await listSummaries(database)).map(({ id }) => id),
  };
}
