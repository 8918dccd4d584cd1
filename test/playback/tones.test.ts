import { createPlaybackFixture } from '../support/createPlaybackFixture';

async function getSoundAfterFirstStory(playsChime: boolean, titles: string[]) {
  const { playback, speech, listener, addArticles } = await createPlaybackFixture();
  speech.voiceStore.setState({ playsChime });
  await playback.playItems(await addArticles(...titles));
  await listener.listenUntil('First ends.');
  (await listener.getSound())?.finish();
  return listener.getSound();
}

test('plays a chime between two items', async () => {
  expect(await getSoundAfterFirstStory(true, ['First', 'Second'])).toMatchObject({ tone: 'chime' });
});

test('plays no chime after the last item', async () => {
  expect(await getSoundAfterFirstStory(true, ['First'])).toBeNull();
});

test('plays no chime if it is turned off', async () => {
  expect(await getSoundAfterFirstStory(false, ['First', 'Second'])).toMatchObject({
    text: 'Harbor Post. Second',
  });
});

test('plays a tone for a cue in a language without translations', async () => {
  const { playback, listener, addArticle } = await createPlaybackFixture();
  const sentence = 'Первый ночной поезд ушёл по расписанию и прибыл на побережье к завтраку.';
  await playback.playItems([
    await addArticle('Поезд', { excerptHtml: `<p>${sentence}</p><pre>1</pre><p>Конец.</p>` }),
  ]);
  await listener.listenUntil(sentence);

  (await listener.getSound())?.finish();

  expect(await listener.getSound()).toMatchObject({ tone: 'cue' });
});
