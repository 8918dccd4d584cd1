import { pick } from 'es-toolkit/object';
import { formatPlayableId } from '../../src/car/mediaIds';
import type { TransportCommand } from '../../src/car/mediaSession';
import { episodes } from '../../src/database/schema';
import { selectNarration } from '../../src/playback/playbackStore';
import { FEED_URL } from '../feeds/feedFixtures';
import { flushPromises } from '../support/createListener';
import { createPlaybackFixture } from '../support/createPlaybackFixture';
import { insertTestFeed } from '../support/libraryFixtures';
import { EPISODE_DURATION_SEC, insertCommuteItems } from './commuteItems';
import { createCommuteMonitor } from './createCommuteMonitor';
import { createWorld, type World } from './createWorld';
import { launchPhone, type PhoneEnvironment } from './launchPhone';

const MAX_DURATION_MS = 20 * 60_000;

/** Drives the real services through the commute that `seed` determines, in virtual time. */
export async function simulateCommute(seed: number) {
  const world = createWorld(seed);
  const getRealTime = Date.now;
  const startTime = getRealTime();
  Date.now = () => startTime + Math.round(world.getTimeMs());
  try {
    const environment = await createEnvironment(world);
    await driveCommute(environment);
    const { violations, getLongestSilenceMs } = environment.monitor;
    return { violations, longestSilenceMs: getLongestSilenceMs(), durationMs: world.getTimeMs() };
  } finally {
    Date.now = getRealTime;
  }
}

async function createEnvironment(world: World): Promise<PhoneEnvironment> {
  const fixture = await createPlaybackFixture();
  const items = await insertCommuteItems(world, fixture);
  await fixture.database.update(episodes).set({ durationSec: EPISODE_DURATION_SEC });
  await insertTestFeed(fixture.database, { url: FEED_URL });
  await flushPromises();
  const storage = pick(fixture.app, ['fileStore', 'settingsStorage', 'sqlDriver']);
  return { world, items, storage, monitor: createCommuteMonitor(world, items, storage.sqlDriver) };
}

async function driveCommute(environment: PhoneEnvironment) {
  const { world, items, monitor } = environment;
  let phone = await launchPhone(environment);
  const getCurrentTitle = () => phone.playback.store.getState().currentItem?.title ?? '';

  async function passTime(durationMs: number, { expectsSound = true } = {}) {
    let isOver = false;
    void world.waitFor(durationMs).then(() => (isOver = true));
    await flushPromises();
    await monitor.checkState({ expectsSound });
    while (!isOver && monitor.violations.length === 0) {
      await world.runNextEvent();
      await monitor.checkState({ expectsSound });
    }
  }

  async function sendCommand(command: TransportCommand) {
    await phone.mediaSession.getDelegate().handleCommand(command);
    await flushPromises();
    await monitor.checkState({ expectsSound: false });
  }

  async function interruptAudio(durationMs: number) {
    phone.audioPlayer.emitInterruption('began');
    await passTime(durationMs, { expectsSound: false });
    phone.audioPlayer.emitInterruption('ended');
  }

  function reportOnline(isOnline: boolean) {
    world.offlineTimeMs = isOnline ? null : world.getTimeMs();
    phone.networkMonitor.setState({ isOnline });
  }

  /** The phone reports a dead zone late, and sometimes not at all. */
  async function runDeadZones() {
    for (;;) {
      await world.waitFor(world.drawBoolean(0.2) ? 0 : world.drawNumber(0, 120_000));
      world.hasSignal = false;
      await world.waitFor(world.drawNumber(0, 5000));
      if (world.drawBoolean(0.6)) reportOnline(false);
      await world.waitFor(world.drawNumber(10_000, 120_000));
      world.hasSignal = true;
      reportOnline(true);
    }
  }

  const incidents = {
    call: () => interruptAudio(world.drawNumber(10_000, 90_000)),
    navigationPrompt: () => interruptAudio(3000),
    refresh: async () => void phone.library.refreshLibrary(),
    async restart() {
      phone.killProcess();
      phone = await launchPhone(environment);
      await sendCommand({ type: 'play' });
    },
    async pause() {
      await sendCommand({ type: 'pause' });
      await passTime(world.drawNumber(1000, 30_000), { expectsSound: false });
      await sendCommand({ type: 'play' });
    },
    async next() {
      monitor.recordSkip(getCurrentTitle());
      await sendCommand({ type: 'skipToNext' });
      if (world.drawBoolean(0.5)) await incidents.previous();
    },
    async previous() {
      const formerTitle = getCurrentTitle();
      const unsubscribe = phone.playback.store.subscribe(({ positionSec }) => {
        if (getCurrentTitle() !== formerTitle) {
          monitor.recordReturn(getCurrentTitle());
          unsubscribe();
        } else if (positionSec === 0) monitor.recordSeek(formerTitle);
      });
      await sendCommand({ type: 'skipToPrevious' });
      unsubscribe();
    },
    async seekBack() {
      monitor.recordSeek(getCurrentTitle());
      await sendCommand({ type: 'seekBack' });
    },
    async seekForward() {
      const state = phone.playback.store.getState();
      const isAtEnd = selectNarration(state)?.utterances.length === state.utteranceIndex + 1;
      monitor.recordSeek(getCurrentTitle());
      if (isAtEnd) monitor.recordStepPastEnd(getCurrentTitle());
      await sendCommand({ type: 'seekForward' });
    },
    async choose() {
      const { title, refType, refId } = world.drawElement(monitor.listUnfinishedItems());
      monitor.recordChoice(title);
      await phone.mediaSession.getDelegate().listChildren('queue');
      await sendCommand({
        type: 'playFromMediaId',
        mediaId: formatPlayableId({ type: refType, id: refId }),
      });
    },
    button: () => sendCommand({ type: world.drawElement(['cycleSpeed', 'toggleSaved'] as const) }),
    unknownSource: () => sendCommand({ type: 'playFromSearch', query: 'Quartz Gazette' }),
  };

  if (world.drawBoolean(0.3)) {
    phone.speech.selectVoice({ id: 'alder', name: 'Alder', locale: 'en-GB', source: 'online' });
  }
  void runDeadZones();
  await phone.playback.playItems(items);
  while (world.getTimeMs() < MAX_DURATION_MS) {
    // Most incidents end a silence, so some intervals must be far longer than the allowed one.
    await passTime(world.drawNumber(500, world.drawBoolean(0.25) ? 300_000 : 40_000));
    const isFinished = monitor.listUnfinishedItems().every(({ kind }) => kind === 'deadLink');
    if (isFinished || monitor.violations.length > 0) break;
    await world.drawElement(Object.values(incidents))();
  }
  phone.killProcess();
}
