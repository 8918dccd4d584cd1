import { listArticles } from '../../src/database/repositories/articleRepository';
import { createCarFixture } from '../car/carFixture';
import { createListener } from '../support/createListener';
import type { TestApp } from '../support/createTestApp';

export const TITLES = ['Trains', 'Ferries', 'Glaciers'];
export const announce = (title: string) => `Harbor Post. ${title}`;

afterEach(() => jest.restoreAllMocks());

export async function createFixture(earlierApp?: TestApp) {
  const car = await createCarFixture(earlierApp);
  const listener = createListener(car.audioPlayer, car.fileStore);
  return {
    ...car,
    listener,
    requestHeadlines: () => car.sendCommand({ type: 'playFromSearch', query: 'the headlines' }),
    /** Listens until the headline `title` has been audible for `elapsedMs`. */
    async listenToHeadline(title: string, elapsedMs = 3000) {
      await listener.listenUntil(announce(title));
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedMs);
    },
    async listUnreadTitles() {
      const rows = await listArticles(car.database, { view: 'unread' }, { limit: 50 });
      return rows.map(({ title }) => title);
    },
  };
}

export async function startHeadlines(earlierApp?: TestApp) {
  const car = await createFixture(earlierApp);
  const newArticles = TITLES.map((title) => ({ title, excerptHtml: `<p>All about ${title}.</p>` }));
  const articleIds = (await car.insertFeed({}, newArticles)).toReversed();
  await car.requestHeadlines();
  return { ...car, articleIds };
}
