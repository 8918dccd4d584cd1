import { createArticleService } from '../../src/articles/createArticleService';
import type { NewArticle } from '../../src/database/repositories/articleRepository';
import { listQueueEntries } from '../../src/database/repositories/queueRepository';
import { episodes } from '../../src/database/schema';
import { createPlaybackService } from '../../src/playback/createPlaybackService';
import type { PlaybackDependencies } from '../../src/playback/engineContext';
import { createClipVoice } from '../../src/speech/createClipVoice';
import { createSpeechService } from '../../src/speech/createSpeechService';
import type { QueueRef } from '../../src/types';
import { createFakeAudioPlayer } from '../fakes/createFakeAudioPlayer';
import { createFakeSynthesizer } from '../fakes/createFakeSynthesizer';
import { createListener, flushPromises } from './createListener';
import { createTestCore } from './createTestCore';
import { insertTestArticle, insertTestFeed } from './libraryFixtures';

/** Creates the playback service on fake audio. To simulate a restart, pass an earlier `core`. */
export async function createPlaybackFixture(adapters?: Parameters<typeof createTestCore>[0]) {
  const core = await createTestCore(adapters);
  const { database } = core;
  const audioPlayer = createFakeAudioPlayer();
  const synthesizer = createFakeSynthesizer();
  const podcasts: PlaybackDependencies['podcasts'] = {
    getDownloadedUri: async () => null,
    loadChapters: async () => [],
  };
  const articles = createArticleService(core);
  const speech = createSpeechService({
    ...core,
    audioPlayer,
    createDeviceVoice: (output) => createClipVoice(synthesizer, output),
  });
  const playback = createPlaybackService({ ...core, audioPlayer, articles, podcasts, speech });
  await playback.ready;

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
    core,
    database,
    audioPlayer,
    synthesizer,
    podcasts,
    articles,
    speech,
    playback,
    listener: createListener(audioPlayer, core.fileStore),
    addArticle,
    addArticles: (...titles: string[]) => Promise.all(titles.map((title) => addArticle(title))),
    addEpisode,
    listEntries,
    listUnfinishedTitles: async () =>
      (await listEntries()).filter(({ state }) => state !== 'done').map(({ title }) => title),
    listNoticeMessages: () => core.shownNotices.map(({ message }) => message),
  };
}

export type PlaybackFixture = Awaited<ReturnType<typeof createPlaybackFixture>>;
