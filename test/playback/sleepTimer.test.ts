import { playQueueUntil } from './playQueueUntil';

afterEach(() => jest.restoreAllMocks());

function advanceClock(minutes: number) {
  const time = Date.now() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

test('pauses after the sentence during which the deadline passes', async () => {
  const { playback, listener } = await playQueueUntil('First begins.');
  playback.setSleepTimer(15);

  advanceClock(15);

  expect(await listener.listenToEnd()).toEqual(['First begins.']);
  expect(playback.store.getState()).toMatchObject({ status: 'paused', sleepTimer: null });
});

test('ignores a deadline that passed during a pause', async () => {
  const { playback, listener } = await playQueueUntil('First begins.');
  playback.setSleepTimer(15);
  playback.pausePlayback();
  advanceClock(60);

  playback.startPlayback();

  expect(await listener.listenToEnd()).toContain('Third ends.');
});

test('pauses at the end of the item, with the next one ready', async () => {
  const { playback, listener } = await playQueueUntil('First ends.');

  playback.setSleepTimer('endOfItem');

  expect(await listener.listenToEnd()).toEqual(['First ends.']);
  expect(playback.store.getState().currentItem?.title).toBe('Second');
});

test('stays paused after a voice preview during which the deadline passes', async () => {
  const { playback, speech, listener } = await playQueueUntil('First begins.');
  playback.setSleepTimer(15);
  playback.previewVoice((await speech.listVoices('device'))[0]!);
  await listener.getSound();

  advanceClock(15);

  expect(await listener.listenToEnd()).toHaveLength(1);
  expect(playback.store.getState()).toMatchObject({ status: 'paused', sleepTimer: null });
});

test('clearing the queue ends the timer for the end of the item', async () => {
  const { playback } = await playQueueUntil('First begins.');
  playback.setSleepTimer('endOfItem');

  await playback.clearQueue();

  expect(playback.store.getState().sleepTimer).toBeNull();
});
