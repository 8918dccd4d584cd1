import { createPlaybackFixture } from '../support/createPlaybackFixture';

const ENTRY = { written: 'begins', spoken: 'starts' };

test('speaks an entry that was saved during the story', async () => {
  const { playback, speech, listener, addArticles } = await createPlaybackFixture();
  await playback.playItems(await addArticles('First'));

  speech.savePronunciation({ written: ' begins ', spoken: 'starts' });

  expect(await listener.listenToEnd()).toContain('First starts.');
});

test('passes over a sentence that is skipped whole', async () => {
  const { playback, speech, listener, addArticles } = await createPlaybackFixture();
  speech.savePronunciation({ written: 'First begins', spoken: '' });

  await playback.playItems(await addArticles('First'));

  expect(await listener.listenToEnd()).toEqual(['Harbor Post. First', 'First ends.']);
});

test('replaces the edited entry', async () => {
  const { speech } = await createPlaybackFixture();
  speech.savePronunciation(ENTRY);

  speech.savePronunciation({ written: 'began', spoken: 'started' }, ENTRY);

  expect(speech.voiceStore.getState().pronunciations).toEqual([
    { written: 'began', spoken: 'started' },
  ]);
});

test.each([
  ['Enter a word or phrase', ' '],
  ['This already has a pronunciation', ENTRY.written],
  ['Use at most 300 characters', 'a'.repeat(301)],
])('refuses an entry with %j', async (message, written) => {
  const { speech } = await createPlaybackFixture();
  speech.savePronunciation(ENTRY);

  expect(() => speech.savePronunciation({ written, spoken: '' })).toThrow(message);
});
