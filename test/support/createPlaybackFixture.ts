import type { NewArticle } from '../../src/database/repositories/articleRepository';
import { listQueueEntries } from '../../src/database/repositories/queueRepository';
import { episodes } from '../../src/database/schema';
import type { QueueRef } from '../../src/types';
import { createListener, flushPromises } from './createListener';
import { restartTestApp, type TestAdapters } from './createTestApp';
import { insertTestArticle, insertTestFeed } from './libraryFixtures';

/** Adds a listener and queue helpers to the app. To simulate a restart, pass an earlier `app`. */
export async function createPlaybackFixture(earlierApp?: Partial<TestAdapters>) {
  const app = await restartTestApp(earlierApp);
  const { articles, audioPlayer, database, playback, podcasts, speech, synthesizer } = app;

  /** By default the article has its full text: "`title` begins. `title` ends." */
  async function addArticle(title: string, overrides: Partial<NewArticle> = {}): Promise<QueueRef> {
    const feed = await insertTestFeed(database);
    const excerptHtml = `<p>${title} begins. ${title} ends.</p>`;
    const article = { title, excerptHtml, extractState: 'ok' as const, ...overrides };
    return { refType: 'article', refId: await insertTestArticle(database, feed.id, article) };
  }

  async function addEpisode(title: string): Promise<QueueRef> {
    const show = await insertTestFeed(database, { kind: 'podcast', title: 'Slow Science' });
    const audioUrl = `https://audio.test/${title}.mp3`;
    const details = { guid: title, publishedAt: new Date(), durationSec: 1000, notesHtml: '' };
    const episode = await database
      .insert(episodes)
      .values({ feedId: show.id, title, audioUrl, ...details })
      .returning()
      .get();
    return { refType: 'episode', refId: episode.id };
  }

  async function listEntries() {
    await flushPromises();
    return listQueueEntries(database);
  }

  return {
    app,
    database,
    audioPlayer,
    synthesizer,
    podcasts,
    articles,
    speech,
    playback,
    listener: createListener(audioPlayer, app.fileStore),
    addArticle,
    addArticles: (...titles: string[]) => Promise.all(titles.map((title) => addArticle(title))),
    addEpisode,
    listEntries,
    listUnfinishedTitles: async () =>
      (await listEntries()).filter(({ state }) => state !== 'done').map(({ title }) => title),
    listNoticeMessages: () => app.shownNotices.map(({ message }) => message),
  };
}

export type PlaybackFixture = Awaited<ReturnType<typeof createPlaybackFixture>>;
