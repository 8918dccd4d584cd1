import type { TransportCommand } from '../../src/car/mediaSession';
import type { Database } from '../../src/database/createDatabase';
import type { NewArticle } from '../../src/database/repositories/articleRepository';
import type { NewFeed } from '../../src/database/repositories/feedRepository';
import { episodes } from '../../src/database/schema';
import type { Episode } from '../../src/types';
import { flushPromises } from '../support/createListener';
import { restartTestApp, type TestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

/** Acts as a car towards the app, with no React tree. */
export async function createCarFixture(earlierApp?: TestApp) {
  const services = await restartTestApp(earlierApp);
  const session = services.mediaSession;
  session.carConnection.setState({ isConnected: true });

  /** Opens the rows with the titles in `path`, starting at the root. */
  async function listItems(...path: string[]) {
    const parentId = path.length === 0 ? 'root' : await findMediaId(path);
    return session.getDelegate().listChildren(parentId);
  }

  async function findMediaId(path: string[]): Promise<string> {
    const siblings = await listItems(...path.slice(0, -1));
    return siblings.find(({ title }) => title === path.at(-1))!.mediaId;
  }

  async function sendCommand(command: TransportCommand) {
    await session.getDelegate().handleCommand(command);
    await flushPromises();
  }

  const getState = () => session.publishedStates.at(-1)!;

  return {
    ...services,
    session,
    getState,
    listItems,
    sendCommand,
    getQueueTitles: () => getState().queue.map(({ title }) => title),
    listTitles: async (...path: string[]) => (await listItems(...path)).map(({ title }) => title),
    selectItem: async (...path: string[]) =>
      sendCommand({ type: 'playFromMediaId', mediaId: await findMediaId(path) }),
    insertFeed: insertFeed.bind(null, services.database),
    insertShow: insertShow.bind(null, services.database),
  };
}

/** `articles` are given newest first. Returns their ids. */
async function insertFeed(
  database: Database,
  feed: Partial<NewFeed>,
  articles: Partial<NewArticle>[] = [],
) {
  const { id: feedId } = await insertTestFeed(database, feed);
  const articleIds: number[] = [];
  for (const article of articles.toReversed()) {
    articleIds.push(await insertTestArticle(database, feedId, { extractState: 'ok', ...article }));
  }
  return articleIds;
}

/** `episodeOverrides` are given newest first. Returns the episodes' ids. */
async function insertShow(
  database: Database,
  show: Partial<NewFeed>,
  episodeOverrides: Partial<Episode>[] = [{}],
) {
  const { id: feedId } = await insertTestFeed(database, { ...show, kind: 'podcast' });
  const newEpisodes = episodeOverrides.map((overrides, index) => ({
    feedId,
    guid: `episode-${index}`,
    title: `Episode ${index}`,
    audioUrl: `https://shows.test/${feedId}/${index}.mp3`,
    publishedAt: new Date(2026, 0, 28 - index),
    notesHtml: '',
    ...overrides,
  }));
  const rows = await database.insert(episodes).values(newEpisodes).returning();
  return rows.map(({ id }) => id);
}
