import { getArticle } from '../../src/database/repositories/articleRepository';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

/** Plays the articles First, Second and Third until `text` is being spoken. */
async function playUntil(text: string) {
  const fixture = await createPlaybackFixture();
  const refs = await fixture.addArticles('First', 'Second', 'Third');
  await fixture.playback.playItems(refs);
  await fixture.listener.listenUntil(text);
  return { ...fixture, refs };
}

afterEach(() => jest.restoreAllMocks());

describe('transport', () => {
  test('a pause silences the voice', async () => {
    const { playback, listener } = await playUntil('First begins.');

    playback.pausePlayback();

    expect(await listener.getSound()).toBeNull();
  });

  test('two immediate skips advance by two items', async () => {
    const { playback, listener } = await playUntil('First begins.');

    playback.skipToNext();
    playback.skipToNext();

    expect(await listener.getSpokenText()).toBe('Harbor Post. Third');
  });

  test('a skipped article is marked read', async () => {
    const { database, playback, listener, refs } = await playUntil('First begins.');

    playback.skipToNext();
    await listener.listenUntil('Second begins.');

    expect(await getArticle(database, refs[0]!.refId)).toMatchObject({ read: true });
  });

  test('"previous" near the start returns to the last played item', async () => {
    const { playback, listUnfinishedTitles } = await playUntil('Third begins.');

    playback.skipToPrevious();

    expect(await listUnfinishedTitles()).toEqual(['Second', 'Third']);
  });

  test.each([
    { direction: 1, expectedText: 'First ends.' },
    { direction: -1, expectedText: 'Harbor Post. First' },
  ] as const)(
    'a step of $direction speaks "$expectedText"',
    async ({ direction, expectedText }) => {
      const { playback, listener } = await playUntil('First begins.');

      playback.seekByStep(direction);

      expect(await listener.getSpokenText()).toBe(expectedText);
    },
  );

  test('a seek to the end of a narration speaks its last sentence', async () => {
    const { playback, listener } = await playUntil('First begins.');

    playback.seekToTime(playback.store.getState().durationSec);

    expect(await listener.getSpokenText()).toBe('First ends.');
  });

  test.each([{ speed: 1.5 }, { pitch: 1.2 }])(
    '%j applies to the current sentence',
    async (prefs) => {
      const { speech, listener } = await playUntil('First ends.');

      speech.voiceStore.setState(prefs);

      expect(await listener.getSound()).toMatchObject({ text: 'First ends.', ...prefs });
    },
  );

  test('saves the current article', async () => {
    const { playback, listEntries } = await playUntil('First begins.');

    playback.toggleSaved();

    expect((await listEntries()).map(({ saved }) => saved)).toEqual([true, false, false]);
  });
});

describe('interruptions', () => {
  test.each([
    { events: ['began'], expectedStatus: 'interrupted', expectedText: undefined },
    { events: ['began', 'ended'], expectedStatus: 'playing', expectedText: 'First ends.' },
    { events: ['lost', 'ended'], expectedStatus: 'paused', expectedText: undefined },
    { events: ['began', 'lost', 'ended'], expectedStatus: 'paused', expectedText: undefined },
  ] as const)('$events leaves playback $expectedStatus', async (scenario) => {
    const { playback, audioPlayer, listener } = await playUntil('First ends.');

    scenario.events.forEach((event) => audioPlayer.emitInterruption(event));

    expect(await listener.getSpokenText()).toBe(scenario.expectedText);
    expect(playback.store.getState().status).toBe(scenario.expectedStatus);
  });

  test('a call does not start paused playback', async () => {
    const { playback, audioPlayer, listener } = await playUntil('First ends.');
    playback.pausePlayback();

    audioPlayer.emitInterruption('began');
    audioPlayer.emitInterruption('ended');

    expect(await listener.getSound()).toBeNull();
  });
});

describe('sleep timer', () => {
  function advanceClock(minutes: number) {
    const time = Date.now() + minutes * 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(time);
  }

  test('pauses after the sentence during which the deadline passes', async () => {
    const { playback, listener } = await playUntil('First begins.');
    playback.setSleepTimer(15);

    advanceClock(15);

    expect(await listener.listenToEnd()).toEqual(['First begins.']);
    expect(playback.store.getState()).toMatchObject({ status: 'paused', sleepTimer: null });
  });

  test('ignores a deadline that passed during a pause', async () => {
    const { playback, listener } = await playUntil('First begins.');
    playback.setSleepTimer(15);
    playback.pausePlayback();
    advanceClock(60);

    playback.startPlayback();

    expect(await listener.listenToEnd()).toContain('Third ends.');
  });

  test('pauses at the end of the item, with the next one ready', async () => {
    const { playback, listener } = await playUntil('First ends.');

    playback.setSleepTimer('endOfItem');

    expect(await listener.listenToEnd()).toEqual(['First ends.']);
    expect(playback.store.getState().currentItem?.title).toBe('Second');
  });
});

describe('speech outside the queue', () => {
  test('a passage plays alone and leaves the queue at its sentence', async () => {
    const { playback, listener } = await playUntil('First ends.');
    const utterance = {
      blockIndex: 3,
      startOffset: 0,
      endOffset: 9,
      text: 'Selected.',
      startSec: 0,
    };

    playback.playPassage({ id: 'selection', language: 'en', utterances: [utterance] });
    const texts = await listener.listenToEnd();
    playback.startPlayback();

    expect(texts).toEqual(['Selected.']);
    expect(await listener.getSpokenText()).toBe('First ends.');
  });

  test('a voice preview activates the audio session', async () => {
    const { audioPlayer, playback, speech, listener } = await createPlaybackFixture();
    const activateSession = jest.spyOn(audioPlayer, 'activateSession');

    playback.previewVoice((await speech.listVoices('device'))[0]!);
    await listener.getSound();

    expect(activateSession).toHaveBeenCalled();
  });

  test('the queue resumes after consecutive voice previews', async () => {
    const { playback, speech, listener } = await playUntil('First ends.');

    (await speech.listVoices('device')).forEach((voice) => playback.previewVoice(voice));

    expect(await listener.listenUntil('First ends.')).toEqual([expect.stringMatching('Guten Tag')]);
    expect(playback.store.getState().status).toBe('playing');
  });
});
