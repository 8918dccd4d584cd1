import { preloadPlayback } from '../../src/playback/preloadPlayback';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

test('lists the voices before the first Play, and not again', async () => {
  const { app, addArticles, listener, playback, synthesizer } = await createPlaybackFixture();
  await preloadPlayback(app);
  const listVoices = jest.spyOn(synthesizer, 'listVoices');

  await playback.playItems(await addArticles('First'));

  expect(await listener.getSpokenText()).toContain('First');
  expect(listVoices).not.toHaveBeenCalled();
});

test('plays without a notice although the speech engine failed during the preload', async () => {
  const { app, addArticles, listener, listNoticeMessages, playback, synthesizer } =
    await createPlaybackFixture();
  jest.spyOn(synthesizer, 'listVoices').mockRejectedValueOnce(new Error('Engine is not bound'));
  await preloadPlayback(app);

  await playback.playItems(await addArticles('First'));

  expect(await listener.getSpokenText()).toContain('First');
  expect(listNoticeMessages()).toEqual([]);
});
