import axios, { type AxiosAdapter, AxiosError } from 'axios';
import type { AudioPlayer, AudioRequest } from '../../src/speech/audioPlayer';
import { SAMPLE_RATE } from '../../src/speech/wav';
import { createFakeAdapters, SERVER_URL } from '../fakes/createFakeAdapters';
import type { FakeHttpServer } from '../fakes/createFakeHttpServer';
import { decodeClip, encodeClip } from '../fakes/createFakeSynthesizer';
import { buildArticleItem, buildRss, FEED_URL } from '../feeds/feedFixtures';
import { createTestApp, type TestAdapters } from '../support/createTestApp';
import { buildStoryHtml, type CommuteItem, EPISODE_DURATION_SEC } from './commuteItems';
import type { CommuteMonitor } from './createCommuteMonitor';
import type { World } from './createWorld';

export interface PhoneEnvironment {
  world: World;
  items: CommuteItem[];
  monitor: CommuteMonitor;
  storage: Pick<TestAdapters, 'fileStore' | 'settingsStorage' | 'sqlDriver'>;
}

type Wait = World['waitFor'];

const SENTENCE_MS = 4000;
const STALL_TIMEOUT_SEC = 25;
const OFFLINE_FAILURE_SEC = 3;

/** Starts the app on `storage`, with a player and a network that take virtual time. */
export async function launchPhone(environment: PhoneEnvironment) {
  const { monitor, storage, world } = environment;
  let isKilled = false;
  const waitFor: Wait = (durationMs) =>
    new Promise(
      (resolve) =>
        void world.waitFor(durationMs).then(() => {
          if (!isKilled) resolve();
        }),
    );

  const adapters = { ...createFakeAdapters(), ...storage };
  const httpClient = axios.create({
    adapter: createNetwork(environment, adapters.httpServer, waitFor),
  });
  adapters.audioPlayer.playAudio = createPlayer(environment, waitFor);
  adapters.networkMonitor.setState({ isOnline: world.offlineTimeMs === null });
  adapters.mediaSession.carConnection.setState({ isConnected: true });
  const app = await createTestApp({ ...adapters, httpClient, serverHttpClient: httpClient });
  app.notices.subscribe(({ message }) => monitor.recordNotice(message));
  return { ...app, killProcess: () => void (isKilled = true) };
}

function createNetwork(
  { world, monitor }: PhoneEnvironment,
  server: FakeHttpServer,
  waitFor: Wait,
): AxiosAdapter {
  server.setRoute(`${SERVER_URL}/extract`, ({ body }) => ({
    body: { title: '', html: buildStoryHtml(/Item\d/.exec(body!)?.[0] ?? 'News'), relatedCount: 0 },
  }));
  server.setRoute(`${SERVER_URL}/speech`, ({ body }) => ({
    body: encodeClip(JSON.parse(body!)).buffer,
  }));
  server.setRoute(FEED_URL, () => ({
    body: buildRss([buildArticleItem(`News${world.getTimeMs()}`)]),
  }));

  return async (config) => {
    const isSlow = !world.hasSignal || world.drawBoolean(0.15);
    await waitFor(isSlow ? world.drawNumber(7000, 15_000) : world.drawNumber(200, 2000));
    if (world.hasSignal && world.drawBoolean(0.85)) return server.adapter(config);
    if (config.url === `${SERVER_URL}/extract`) monitor.recordExtractionFailure();
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}

function createPlayer(
  { world, items, monitor, storage }: PhoneEnvironment,
  waitFor: Wait,
): AudioPlayer['playAudio'] {
  async function playClip(bytes: Uint8Array, speed: number, signal: AbortSignal) {
    const text = decodeClip(bytes)?.text;
    if (text === undefined) return waitFor((bytes.length / 2 / SAMPLE_RATE) * 1000);
    monitor.recordSpeechStart(text);
    await waitFor(SENTENCE_MS / speed);
    if (!signal.aborted) monitor.recordSpeechEnd(text);
  }

  /** A stream has no buffer, which is the worst case. */
  async function playEpisode(
    { uri, speed, startSec = 0, onProgress }: AudioRequest,
    signal: AbortSignal,
  ) {
    const { title, kind } = items.find((item) => uri.includes(item.title))!;
    let positionSec = startSec;
    let stalledSec = 0;
    monitor.recordEpisodeStart(title, startSec);
    while (positionSec < EPISODE_DURATION_SEC) {
      await waitFor(1000);
      if (signal.aborted) return;
      const isBuffering = uri.startsWith('https:') && !world.hasSignal;
      stalledSec = isBuffering ? stalledSec + 1 : 0;
      const timeoutSec = world.offlineTimeMs === null ? STALL_TIMEOUT_SEC : OFFLINE_FAILURE_SEC;
      if (isBuffering ? stalledSec >= timeoutSec : kind === 'deadLink') {
        throw new Error(`Cannot load ${uri}`);
      }
      if (!isBuffering) {
        positionSec = Math.min(EPISODE_DURATION_SEC, positionSec + speed);
        monitor.recordEpisodeProgress(title, positionSec, speed);
      }
      onProgress?.({ positionSec, durationSec: EPISODE_DURATION_SEC, isBuffering });
    }
  }

  return (request, signal) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return resolve();
      const stopSound = () => resolve();
      signal.addEventListener('abort', stopSound);
      const content = storage.fileStore.contentByUri.get(request.uri);
      const sound =
        typeof content === 'object'
          ? playClip(content, request.speed, signal)
          : playEpisode(request, signal);
      void sound
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', stopSound));
    });
}
