import { createListener } from '../support/createListener';
import { createCarFixture } from './carFixture';

async function createListeningCar() {
  const car = await createCarFixture();
  await car.insertFeed({}, [{ title: 'Ferry' }]);
  return { car, listener: createListener(car.audioPlayer, car.fileStore) };
}

test('speaks why a command failed', async () => {
  const { car, listener } = await createListeningCar();

  await car.sendCommand({ type: 'play' });

  expect(await listener.listenToEnd()).toEqual(['Your Playlist is empty.']);
});

test('continues the current item after speaking why a command failed', async () => {
  const { car, listener } = await createListeningCar();
  await car.selectItem('Feeds', 'Harbor Post', 'Ferry');

  await car.sendCommand({ type: 'playFromSearch', query: 'Quartz Gazette' });

  expect(await listener.listenUntil('The ferry left on time.')).toEqual([
    'That isn’t one of your sources.',
    'Harbor Post. Ferry',
  ]);
});

test('speaks why a chosen episode does not play', async () => {
  const { car, listener } = await createListeningCar();
  await car.insertShow({ title: 'Slow Science' }, [{ title: 'Glacier' }]);
  await car.selectItem('Feeds', 'Harbor Post', 'Ferry');
  await car.selectItem('Podcasts', 'Slow Science', 'Glacier');

  await listener.failSound();

  expect(await listener.getSpokenText()).toBe(
    'The episode’s audio couldn’t be loaded. Skipped “Glacier” for now.',
  );
});

test.each([
  ['de', { text: 'Diese Quelle ist nicht abonniert.', voiceId: 'device-de' }],
  ['ru', { tone: 'cue' }],
])(
  'reports a failed command during a story in %s with %j',
  async (voiceLanguage, expectedSound) => {
    const { car, listener } = await createListeningCar();
    await car.insertFeed({ title: 'Mayak', voiceLanguage }, [{ title: 'Sturm' }]);
    await car.selectItem('Feeds', 'Mayak', 'Sturm');

    await car.sendCommand({ type: 'playFromSearch', query: 'Quartz Gazette' });

    expect(await listener.getSound()).toMatchObject(expectedSound);
  },
);
