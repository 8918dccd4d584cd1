import { createPlaybackFixture } from '../support/createPlaybackFixture';

const { signal } = new AbortController();

test('the clip of the next sentence directly follows a sentence', async () => {
  const { playback, listener, addArticles } = await createPlaybackFixture();
  await playback.playItems(await addArticles('First'));
  await listener.listenUntil('First begins.');

  (await listener.getSound())!.finish();

  expect(await listener.getSpokenText()).toBe('First ends.');
});

test.each([
  { pause: undefined, expectedMs: 0 },
  { pause: 'sentence', expectedMs: 100 },
  { pause: 'paragraph', expectedMs: 900 },
  { pause: 'section', expectedMs: 1800 },
])('the pause $pause plays at the speed of its clip', async ({ pause, expectedMs }) => {
  const { speech, listener } = await createPlaybackFixture();
  speech.voiceStore.setState({ speed: 2, sentencePauseMs: 100, paragraphPauseMs: 900 });

  void speech.speakPhrase({ text: 'Hello.', language: 'en', pause }, { signal });

  expect(await listener.getSound()).toMatchObject({ pauseMs: expectedMs, speed: 2 });
});

test('plays a tone at normal speed', async () => {
  const { speech, listener } = await createPlaybackFixture();
  speech.voiceStore.setState({ speed: 2 });

  void speech.playTone('chime', signal);

  expect(await listener.getSound()).toMatchObject({ tone: 'chime', speed: 1 });
});
