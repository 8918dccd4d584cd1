import { playQueueUntil } from './playQueueUntil';

test.each([
  { events: ['began'], expectedStatus: 'interrupted', expectedText: undefined },
  { events: ['began', 'ended'], expectedStatus: 'playing', expectedText: 'First ends.' },
  { events: ['lost', 'ended'], expectedStatus: 'paused', expectedText: undefined },
  { events: ['began', 'lost', 'ended'], expectedStatus: 'paused', expectedText: undefined },
] as const)('$events leaves playback $expectedStatus', async (scenario) => {
  const { playback, audioPlayer, listener } = await playQueueUntil('First ends.');

  scenario.events.forEach((event) => audioPlayer.emitInterruption(event));

  expect(await listener.getSpokenText()).toBe(scenario.expectedText);
  expect(playback.store.getState().status).toBe(scenario.expectedStatus);
});

test('a call does not start paused playback', async () => {
  const { playback, audioPlayer, listener } = await playQueueUntil('First ends.');
  playback.pausePlayback();

  audioPlayer.emitInterruption('began');
  audioPlayer.emitInterruption('ended');

  expect(await listener.getSound()).toBeNull();
});
