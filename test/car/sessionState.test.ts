import { eq } from 'drizzle-orm';
import { articles } from '../../src/database/schema';
import { flushPromises } from '../support/createListener';
import { createCarFixture } from './carFixture';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

afterEach(() => jest.useRealTimers());

async function startEpisode() {
  const car = await createCarFixture();
  await car.insertShow({ title: 'Slow Science' }, [{ title: 'Glaciers', durationSec: 1800 }]);
  await car.selectItem('Podcasts', 'Slow Science', 'Glaciers');
  const [sound] = car.audioPlayer.activeSounds;
  const reportPosition = (positionSec: number) =>
    sound.onProgress!({ positionSec, durationSec: 1800, isBuffering: false });
  reportPosition(0);
  await flushPromises();
  return { ...car, sound, reportPosition };
}

test('describes the playing episode', async () => {
  const car = await startEpisode();

  expect(car.getState()).toMatchObject({
    status: 'playing',
    queue: [{ title: 'Glaciers', subtitle: 'Slow Science' }],
    durationSec: 1800,
    isEpisode: true,
    isSaved: null,
  });
});

test('publishes nothing while the position advances as the display expects', async () => {
  const car = await startEpisode();
  const stateCount = car.session.publishedStates.length;

  for (let positionSec = 1; positionSec <= 60; positionSec += 1) {
    jest.advanceTimersByTime(1000);
    car.reportPosition(positionSec);
    await flushPromises();
  }

  expect(car.session.publishedStates).toHaveLength(stateCount);
});

test('reports a call as an interruption, not as a pause', async () => {
  const car = await startEpisode();

  car.audioPlayer.emitInterruption('began');

  expect(car.getState().status).toBe('interrupted');
});

test('is active before the player asks for the foreground service', async () => {
  const car = await createCarFixture();
  await car.insertFeed({}, [{}]);
  const statusesAtActivation: string[] = [];
  car.audioPlayer.activateSession = async () => {
    statusesAtActivation.push(car.getState().status);
  };

  await car.sendCommand({ type: 'playFromSearch', query: '' });

  expect(statusesAtActivation[0]).toBe('buffering');
});

test('stays active between two articles', async () => {
  const car = await createCarFixture();
  await car.insertFeed({}, [{ title: 'Trains' }, { title: 'Ferries' }]);
  await car.selectItem('Feeds', 'All sources', 'Play all');

  while (car.getQueueTitles()[0] === 'Trains') {
    car.audioPlayer.activeSounds.forEach((sound) => sound.finish());
    await flushPromises();
  }

  const statuses = new Set(car.session.publishedStates.map(({ status }) => status));
  expect(statuses).toEqual(new Set(['buffering', 'playing']));
});

describe('an upcoming article whose title changes', () => {
  async function startArticles() {
    const car = await createCarFixture();
    await car.insertFeed({}, [{ title: 'Trains' }, { title: 'Story from harbor.test' }]);
    await car.selectItem('Feeds', 'All sources', 'Play all');

    async function setUpcomingTitle(title: string) {
      await car.database
        .update(articles)
        .set({ title })
        .where(eq(articles.title, 'Story from harbor.test'));
      await flushPromises();
    }
    return { ...car, setUpcomingTitle };
  }

  test('has the new title in the queue of a connected car', async () => {
    const car = await startArticles();

    await car.setUpcomingTitle('Ferries');

    expect(car.getQueueTitles()).toEqual(['Trains', 'Ferries']);
  });

  test('has the new title in the queue of a car that connects later', async () => {
    const car = await startArticles();
    car.session.carConnection.setState({ isConnected: false });
    await car.setUpcomingTitle('Ferries');

    car.session.carConnection.setState({ isConnected: true });
    await flushPromises();

    expect(car.getQueueTitles()).toEqual(['Trains', 'Ferries']);
  });
});

test('resumes the stored queue when a car starts the app', async () => {
  const previousRun = await startEpisode();
  previousRun.reportPosition(600);
  await previousRun.sendCommand({ type: 'pause' });
  const car = await createCarFixture(previousRun);

  await car.sendCommand({ type: 'play' });

  expect([...car.audioPlayer.activeSounds]).toMatchObject([{ startSec: 600 }]);
});

test('answers a refused command with the unchanged state', async () => {
  const car = await createCarFixture();

  await car.sendCommand({ type: 'play' });

  expect(car.session.publishedStates).toMatchObject([{ status: 'idle' }]);
});

test('tells the driver why an episode cannot play', async () => {
  const car = await startEpisode();

  car.sound.fail();
  await flushPromises();

  expect(car.session.shownMessages).toEqual([car.playback.store.getState().errorMessage]);
});
