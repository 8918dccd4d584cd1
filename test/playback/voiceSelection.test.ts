import type { VoiceOption } from '../../src/speech/voice';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { CAPTIVE_PORTAL_RESPONSE, type FakeResponse } from '../fakes/createFakeHttpServer';
import { encodeClip } from '../fakes/createFakeSynthesizer';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

const ONLINE_VOICE: VoiceOption = { id: 'alder', name: 'Alder', locale: 'en-GB', source: 'online' };
const GERMAN_HTML = '<p>Der alte Leuchtturm wird nach vielen Jahren zu einer Bücherei.</p>';
const FRENCH_HTML = '<p>Le vieux phare devient une bibliothèque après des années de travaux.</p>';
const SPENT_BUDGET_RESPONSE: FakeResponse = {
  status: 429,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ code: 'budgetExhausted' }),
};

/** Selects an online voice. The server answers "First ends." with `lastResponse`, if given. */
async function createOnlineFixture(lastResponse?: FakeResponse | Promise<FakeResponse>) {
  const fixture = await createPlaybackFixture();
  fixture.speech.selectVoice(ONLINE_VOICE);
  fixture.app.httpServer.setRoute(`${SERVER_URL}/speech`, ({ body }) => {
    const request = JSON.parse(body!);
    return (request.text === 'First ends.' && lastResponse) || { body: encodeClip(request).buffer };
  });
  await fixture.playback.appendItems(await fixture.addArticles('First'));
  return fixture;
}

test('defaults to a device voice of the user’s country', async () => {
  const { playback, listener, addArticles } = await createPlaybackFixture();

  await playback.playItems(await addArticles('First'));

  expect(await listener.getSound()).toMatchObject({ voiceId: 'device-gb' });
});

test('replaces a selected device voice that is not installed', async () => {
  const { playback, speech, listener, addArticles } = await createPlaybackFixture();
  speech.selectVoice({ ...ONLINE_VOICE, id: 'uninstalled', source: 'device' });

  await playback.playItems(await addArticles('First'));

  expect(await listener.getSound()).toMatchObject({ voiceId: 'device-gb' });
});

test('a newly selected voice takes over the current sentence', async () => {
  const { playback, speech, listener } = await createOnlineFixture();
  playback.startPlayback();
  await listener.listenUntil('First ends.');

  speech.selectVoice((await speech.listVoices('device'))[1]!);

  expect(await listener.getSound()).toMatchObject({ text: 'First ends.', voiceId: 'device-us' });
});

test('reads an article in its own language', async () => {
  const { playback, listener, addArticle } = await createOnlineFixture();

  await playback.playItems([await addArticle('Leuchtturm', { excerptHtml: GERMAN_HTML })]);

  expect(await listener.getSound()).toMatchObject({ voiceId: 'device-de' });
});

test('skips an article whose language has no voice', async () => {
  const { playback, listener, addArticle, listNoticeMessages } = await createOnlineFixture();

  await playback.playItems([await addArticle('Phare', { excerptHtml: FRENCH_HTML })]);

  expect(await listener.listenUntil('Harbor Post. First')).toEqual(listNoticeMessages());
  expect(listNoticeMessages()).toEqual([
    expect.stringMatching(/^This device has no French voice.*Skipped “Phare”/),
  ]);
});

test('offline, a device voice reads the whole article, with one notice', async () => {
  const { app, playback, synthesizer, listener, listNoticeMessages } = await createOnlineFixture();
  app.networkMonitor.setState({ isOnline: false });

  playback.startPlayback();

  expect(await listener.listenToEnd()).toEqual(synthesizer.synthesizedTexts);
  expect(listNoticeMessages()).toEqual(['Using offline voice']);
});

test.each([
  { fault: 'fails', response: { status: 503 } },
  { fault: 'has no budget', response: SPENT_BUDGET_RESPONSE },
  { fault: 'is behind a captive portal', response: CAPTIVE_PORTAL_RESPONSE },
  { fault: 'never answers', response: new Promise<FakeResponse>(() => {}) },
])('a device voice speaks the sentence for which the server $fault', async ({ response }) => {
  const { playback, listener } = await createOnlineFixture(response);

  playback.startPlayback();
  await listener.listenUntil('First ends.');

  expect(await listener.getSound()).toMatchObject({ text: 'First ends.', voiceId: 'device-gb' });
});

test('the device voice says that it has taken over', async () => {
  const { playback, listener } = await createOnlineFixture({ status: 503 });

  playback.startPlayback();

  expect((await listener.listenToEnd()).slice(-2)).toEqual([
    'Using the offline voice.',
    'First ends.',
  ]);
});

test('a failed retry of the online voice does not repeat the notice', async () => {
  const { app, playback, listener, addArticles, listNoticeMessages } = await createOnlineFixture();
  app.httpServer.setRoute(`${SERVER_URL}/speech`, { status: 502 });
  await playback.appendItems(await addArticles('Second'));
  playback.startPlayback();
  await listener.listenUntil('First ends.');

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 4 * 60_000);
  await listener.listenUntil('Second ends.');
  clock.mockRestore();

  expect(listNoticeMessages()).toEqual(['Using offline voice']);
});

test('one notice says that the online budget is spent', async () => {
  const { playback, listener, listNoticeMessages } =
    await createOnlineFixture(SPENT_BUDGET_RESPONSE);

  playback.startPlayback();
  await listener.listenUntil('First ends.');

  expect(listNoticeMessages()).toEqual([
    'Online voices are used up for today. Using offline voice.',
  ]);
});

test('the online voice returns with the network', async () => {
  const { app, playback, listener } = await createOnlineFixture();
  app.networkMonitor.setState({ isOnline: false });
  playback.startPlayback();
  await listener.listenUntil('First begins.');

  app.networkMonitor.setState({ isOnline: true });
  await listener.listenUntil('First ends.');

  expect(await listener.getSound()).toMatchObject({ voiceId: 'alder' });
});

test('reports the device voice that speaks during a fallback', async () => {
  const { playback, speech, listener } = await createOnlineFixture({ status: 500 });

  playback.startPlayback();
  await listener.listenUntil('First ends.');

  expect(speech.fallbackStore.getState().fallback).toMatchObject({
    voice: { id: 'device-gb' },
    replacedVoice: ONLINE_VOICE,
  });
});

test('choosing the online voice again ends its retry delay', async () => {
  const { playback, speech, listener } = await createOnlineFixture({ status: 500 });
  playback.startPlayback();
  await listener.listenUntil('First ends.');
  playback.seekToTime(0);

  speech.selectVoice(ONLINE_VOICE);

  expect(await listener.getSound()).toMatchObject({ voiceId: ONLINE_VOICE.id });
});

test.each([
  [true, 'network-gb'],
  [false, 'device-gb'],
])(
  'with a network voice of the device selected and isOnline %s, speaks with %s',
  async (isOnline, voiceId) => {
    const { app, playback, speech, listener, addArticles } = await createPlaybackFixture();
    const [networkVoice] = await speech.listVoices('network');
    speech.selectVoice(networkVoice!);
    app.networkMonitor.setState({ isOnline });

    await playback.playItems(await addArticles('First'));

    expect(await listener.getSound()).toMatchObject({ voiceId });
  },
);

test('the notice of a fallback voice does not replace that of a note being spoken', async () => {
  const { app, playback, listener, addEpisode, listNoticeMessages } = await createOnlineFixture();
  await playback.playItems([await addEpisode('Glacier')]);
  app.networkMonitor.setState({ isOnline: false });

  await listener.failSound();
  const note = await listener.getSpokenText();

  expect(listNoticeMessages()).toEqual([note]);
  expect(await listener.listenToEnd()).toContain('Using the offline voice.');
});
