import { selectCurrentUtterance } from '../../src/playback/playbackStore';
import { createCarFixture } from './carFixture';

/** Plays an article, with an episode after it. */
async function startArticle() {
  const car = await createCarFixture();
  await car.insertFeed({ title: 'Harbor Post' }, [{ title: 'Trains' }]);
  await car.insertShow({ title: 'Slow Science' }, [
    { title: 'Glaciers', durationSec: 1800, positionSec: 600 },
  ]);
  await car.selectItem('Podcasts', 'Slow Science', 'Glaciers');
  await car.selectItem('Feeds', 'Harbor Post', 'Trains');
  return car;
}

async function startEpisode() {
  const car = await startArticle();
  await car.selectItem('Playlist', 'Glaciers');
  return car;
}

test.each(['pause', 'togglePlayback'] as const)('pauses on %s', async (type) => {
  const car = await startArticle();

  await car.sendCommand({ type });

  expect(car.getState().status).toBe('paused');
});

test('skips from an episode to the next item', async () => {
  const car = await startEpisode();

  await car.sendCommand({ type: 'skipToNext' });

  expect(car.getQueueTitles()).toEqual(['Trains']);
});

test('goes back to a skipped article', async () => {
  const car = await createCarFixture();
  await car.insertFeed({}, [{ title: 'Trains' }, { title: 'Ferries' }]);
  await car.selectItem('Feeds', 'All sources', 'Play all');
  await car.sendCommand({ type: 'skipToNext' });

  await car.sendCommand({ type: 'skipToPrevious' });

  expect(car.getQueueTitles()).toEqual(['Trains', 'Ferries']);
});

test.each([
  [{ type: 'seekForward' }, 615],
  [{ type: 'seekBack' }, 585],
  [{ type: 'seekTo', positionSec: 90 }, 90],
] as const)('seeks in an episode on %j', async (command, expectedPositionSec) => {
  const car = await startEpisode();

  await car.sendCommand(command);

  expect(car.getState().positionSec).toBe(expectedPositionSec);
});

test.each([
  ['skipToNext', 615],
  ['skipToPrevious', 585],
] as const)('seeks in an episode on %s with skipButtonsSeek', async (type, expectedPositionSec) => {
  const car = await startEpisode();
  car.settingsStore.setState({ skipButtonsSeek: true });

  await car.sendCommand({ type });

  expect(car.getState().positionSec).toBe(expectedPositionSec);
});

describe('in an article of two paragraphs', () => {
  async function startLongArticle(
    commandTypes: ('skipToNext' | 'skipToPrevious' | 'seekForward')[],
  ) {
    const car = await createCarFixture();
    car.settingsStore.setState({ skipButtonsSeek: true });
    const excerptHtml =
      '<p>The train left. It was late.</p><p>Snow fell all night. Nobody slept.</p>';
    await car.insertFeed({}, [{ title: 'Trains', excerptHtml }]);
    await car.selectItem('Feeds', 'All sources', 'Trains');
    for (const type of commandTypes) await car.sendCommand({ type });
    return car;
  }

  test.each([
    [['skipToNext', 'skipToNext'], 'Snow fell all night.'],
    [['skipToNext', 'skipToNext', 'skipToPrevious'], 'The train left.'],
    [['skipToNext', 'skipToNext', 'seekForward', 'skipToPrevious'], 'Snow fell all night.'],
  ] as const)('with skipButtonsSeek, %j moves to "%s"', async (commandTypes, expectedText) => {
    const car = await startLongArticle([...commandTypes]);

    expect(selectCurrentUtterance(car.playback.store.getState())?.text).toBe(expectedText);
  });

  test('a step past the last sentence ends the article', async () => {
    const car = await startLongArticle(['skipToNext', 'skipToNext', 'seekForward', 'seekForward']);

    expect(car.getQueueTitles()).toEqual([]);
  });
});

test('saves the current article', async () => {
  const car = await startArticle();

  await car.sendCommand({ type: 'toggleSaved' });

  expect(car.getState().isSaved).toBe(true);
  expect(await car.listTitles('Feeds', 'Saved')).toEqual(['Trains']);
});

test.each([
  [1, 1.2],
  [1.3, 1.5],
  [2, 0.8],
  [3, 0.8],
])('cycles the speed from %d to %d', async (speed, expectedSpeed) => {
  const car = await startArticle();
  await car.sendCommand({ type: 'setSpeed', speed });

  await car.sendCommand({ type: 'cycleSpeed' });

  expect(car.getState().speed).toBe(expectedSpeed);
});
