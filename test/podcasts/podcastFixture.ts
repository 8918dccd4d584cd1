import type { DownloadOptions } from '../../src/core/fileStore';
import {
  getEpisodeDetail,
  listShowEpisodes,
} from '../../src/database/repositories/episodeRepository';
import { listQueueEntries } from '../../src/database/repositories/queueRepository';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { flushPromises } from '../support/createListener';
import { restartTestApp, type TestAdapters, type TestApp } from '../support/createTestApp';

export const SHOW_URL = 'https://slow.test/feed';

interface TestEpisode {
  title: string;
  /** Days since 1 January 2024. */
  day: number;
  extraXml?: string;
}

interface Transfer extends DownloadOptions {
  url: string;
  finish(content?: string): Promise<unknown>;
  fail(message: string): Promise<unknown>;
}

export const EPISODES: TestEpisode[] = [
  { title: 'Glacier', day: 3 },
  { title: 'Vault', day: 2 },
  { title: 'Pitch', day: 1 },
];

export function buildShowXml(episodes: TestEpisode[], channelXml = '') {
  const items = episodes.map(
    ({ title, day, extraXml = '' }) => `<item><title>${title}</title><guid>${title}</guid>
      <pubDate>${new Date(Date.UTC(2024, 0, day)).toUTCString()}</pubDate>
      <enclosure url="https://slow.test/${title}.m4a?from=feed" type="audio/mp4"/>${extraXml}</item>`,
  );
  return `<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
    xmlns:podcast="https://podcastindex.org/namespace/1.0"><channel><title>Slow Science</title>
    <itunes:category text="Science"/><itunes:image href="https://slow.test/cover.png"/>
    ${channelXml}${items.join('')}</channel></rss>`;
}

/** Makes each download wait until the test finishes or fails it. */
function interceptTransfers({ fileStore }: Pick<TestAdapters, 'fileStore'>) {
  const transfers: Transfer[] = [];
  fileStore.downloadFile = (location, url, options) =>
    new Promise((resolve, reject) => {
      options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      transfers.push({
        ...options,
        url,
        finish(content = 'ID3\x04\0 audio') {
          resolve(fileStore.writeFile(location, content));
          return flushPromises();
        },
        fail(message) {
          reject(new Error(message));
          return flushPromises();
        },
      });
    });
  return transfers;
}

/** Creates the app with held transfers. To simulate a restart, pass an earlier `app`. */
export async function createPodcastFixture(earlierApp?: TestApp) {
  const adapters = earlierApp ?? createFakeAdapters();
  const transfers = interceptTransfers(adapters);
  const app = await restartTestApp(adapters);
  const { database, feeds, httpServer, library, podcasts, queue } = app;

  await flushPromises();

  return {
    app,
    database,
    feeds,
    library,
    podcasts,
    queue,
    transfers,
    publishEpisodes: (episodes: TestEpisode[]) =>
      httpServer.setRoute(SHOW_URL, { body: buildShowXml(episodes) }),
    requestDownloads: (...ids: number[]) => podcasts.requestDownloads(ids).then(flushPromises),
    listQueuedTitles: async () => (await listQueueEntries(database)).map(({ title }) => title),
    async getDownloadState(id: number) {
      await flushPromises();
      return (await getEpisodeDetail(database, id))?.downloadState;
    },
    async countFiles() {
      await flushPromises();
      return (await app.fileStore.listFiles('episodes')).length;
    },
  };
}

/** Also subscribes to a show. `episodeId` is that of its newest episode. */
export async function createShowFixture(episodes = EPISODES) {
  const fixture = await createPodcastFixture();
  fixture.publishEpisodes(episodes);
  const showId = await fixture.podcasts.loadShow(SHOW_URL);
  await fixture.podcasts.subscribeToShow(showId);
  const firstPage = await listShowEpisodes(fixture.database, showId, { oldestFirst: false });
  const episodeIds = firstPage.map(({ id }) => id);
  return { ...fixture, showId, episodeIds, episodeId: episodeIds[0]! };
}

/** Also completes the download of `episodeId`. */
export async function createDownloadFixture(content?: string) {
  const fixture = await createShowFixture();
  await fixture.requestDownloads(fixture.episodeId);
  await fixture.transfers[0]!.finish(content);
  return fixture;
}
