import { createPlaybackFixture } from '../support/createPlaybackFixture';
import { playQueueUntil } from './playQueueUntil';

const PASSAGE = {
  id: 'selection',
  language: 'en',
  utterances: [{ blockIndex: 3, startOffset: 0, endOffset: 9, text: 'Selected.', startSec: 0 }],
};

test('a passage plays without the queue', async () => {
  const { playback, listener } = await playQueueUntil('First ends.');

  playback.playPassage(PASSAGE);

  expect(await listener.listenToEnd()).toEqual(['Selected.']);
});

test('a passage leaves the queue at its sentence', async () => {
  const { playback, listener } = await playQueueUntil('First ends.');
  playback.playPassage(PASSAGE);
  await listener.listenToEnd();

  playback.startPlayback();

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
  const { playback, speech, listener } = await playQueueUntil('First ends.');

  (await speech.listVoices('device')).forEach((voice) => playback.previewVoice(voice));

  expect(await listener.listenUntil('First ends.')).toEqual([
    expect.stringMatching('Здравствуйте'),
  ]);
  expect(playback.store.getState().status).toBe('playing');
});

test('the queue resumes after a voice preview is stopped', async () => {
  const { playback, speech, listener } = await playQueueUntil('First ends.');
  playback.previewVoice((await speech.listVoices('device'))[0]!);

  playback.stopPreview();

  expect(await listener.getSpokenText()).toBe('First ends.');
});
