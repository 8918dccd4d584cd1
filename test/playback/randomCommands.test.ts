import fc from 'fast-check';
import { selectCurrentUtterance, selectIsPlaying } from '../../src/playback/playbackStore';
import { flushPromises } from '../support/createListener';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

jest.setTimeout(120_000);

const PASSAGE = {
  id: 'selection',
  language: 'en',
  utterances: [{ blockIndex: 0, startOffset: 0, endOffset: 9, text: 'Selected.', startSec: 0 }],
};

/** A playing queue whose adapters deliver each result only when the test releases it. */
async function createDelayedFixture() {
  const fixture = await createPlaybackFixture();
  const { app, audioPlayer, synthesizer, playback } = fixture;
  const refs = [await fixture.addEpisode('Glacier'), ...(await fixture.addArticles('One', 'Two'))];
  await playback.playItems([...refs].reverse());
  await flushPromises();
  const pendingCallbacks: (() => void)[] = [];

  function delayResults<Arguments extends unknown[], Result>(
    operation: (...operands: Arguments) => Promise<Result>,
  ) {
    return (...operands: Arguments) =>
      operation(...operands).finally(
        () => new Promise<void>((resolve) => pendingCallbacks.push(resolve)),
      );
  }
  app.sqlDriver.executeStatement = delayResults(app.sqlDriver.executeStatement);
  audioPlayer.activateSession = delayResults(audioPlayer.activateSession);
  audioPlayer.playAudio = delayResults(audioPlayer.playAudio);
  synthesizer.synthesizeSpeech = delayResults(synthesizer.synthesizeSpeech);

  return { ...fixture, refs, pendingCallbacks };
}

type DelayedFixture = Awaited<ReturnType<typeof createDelayedFixture>>;

const COMMANDS: Record<string, (fixture: DelayedFixture, index: number) => unknown> = {
  toggle: ({ playback }) => playback.togglePlayback(),
  start: ({ playback }) => playback.startPlayback(),
  next: ({ playback }) => playback.skipToNext(),
  previous: ({ playback }) => playback.skipToPrevious(),
  step: ({ playback }, index) => playback.seekByStep(index === 0 ? -1 : 1),
  seek: ({ playback }, index) => playback.seekToTime(index),
  speed: ({ playback }, index) => playback.setSpeed(1 + index),
  sleep: ({ playback }) => playback.setSleepTimer('endOfItem'),
  passage: ({ playback }) => playback.playPassage(PASSAGE),
  play: ({ playback, refs }, index) => playback.playItems(refs.slice(index)),
  playFrom: ({ playback, refs }, index) =>
    playback.playItemFrom(refs[index]!, { blockIndex: 0, startOffset: 15 }),
  append: ({ playback, refs }) => playback.appendItems(refs),
  remove: ({ playback }, index) => playback.removeItem(index + 1),
  clearAndUndo: ({ playback }) => playback.clearQueue().then(playback.restoreItems),
  interrupt: ({ audioPlayer }, index) =>
    audioPlayer.emitInterruption((['began', 'ended', 'lost'] as const)[index]!),
  finishSound: ({ audioPlayer }) => [...audioPlayer.activeSounds][0]?.finish(),
  failSound: ({ audioPlayer }) => [...audioPlayer.activeSounds][0]?.fail(),
};

const stepArbitrary = fc.record({
  command: fc.oneof(
    { arbitrary: fc.constantFrom(...Object.keys(COMMANDS)), weight: 2 },
    { arbitrary: fc.constant('finishSound'), weight: 1 },
  ),
  index: fc.nat(2),
  callbackCount: fc.constantFrom(0, 1, 2, 5, 12, 40),
});

async function expectConsistency(fixture: DelayedFixture) {
  const { audioPlayer, listener, playback, listNoticeMessages } = fixture;
  const sound = await listener.getSound();
  const state = playback.store.getState();
  expect(audioPlayer.activeSounds.size).toBeLessThanOrEqual(1);
  if (!sound) return;
  expect(selectIsPlaying(state) || state.passage !== null).toBe(true);
  const highlightedText = (state.passage?.utterance ?? selectCurrentUtterance(state))?.text;
  const isNote = listNoticeMessages().includes(sound.text);
  if (sound.text && !isNote) expect(highlightedText).toBe(sound.text);
  if (sound.onProgress) expect(state.currentItem?.title).toBe('Glacier');
}

/** Delivers up to `count` late results, out of order if `index` is positive. */
async function releaseCallbacks(fixture: DelayedFixture, count: number, index = 0) {
  const { pendingCallbacks } = fixture;
  await expectConsistency(fixture);
  for (let released = 0; released < count && pendingCallbacks.length > 0; released += 1) {
    pendingCallbacks.splice(index % pendingCallbacks.length, 1)[0]!();
    await expectConsistency(fixture);
  }
}

test('no sequence of commands and late callbacks overlaps sounds, misplaces the highlight or stalls', async () => {
  // A failed clip is an unexpected error, which is logged.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const fixture = await createDelayedFixture();

      for (const { command, index, callbackCount } of steps) {
        COMMANDS[command]!(fixture, index);
        await releaseCallbacks(fixture, callbackCount, index);
      }
      await releaseCallbacks(fixture, 2000);

      const state = fixture.playback.store.getState();
      const isAudible = selectIsPlaying(state) || state.passage !== null;
      expect(fixture.pendingCallbacks).toEqual([]);
      expect(fixture.audioPlayer.activeSounds.size).toBe(Number(isAudible));
    }),
    { seed: 20270108, numRuns: 40 },
  );
});
