import { getArticle } from '../../src/database/repositories/articleRepository';
import { selectIsWaiting } from '../../src/playback/playbackStore';
import { SERVER_URL } from '../fakes/createFakeAdapters';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

const GLACIER_URI = 'https://audio.test/Glacier.mp3';
const VAULT_URI = 'https://audio.test/Vault.mp3';
const OFFLINE_CAUSE = 'You’re offline and the episode isn’t downloaded.';

afterEach(() => jest.restoreAllMocks());

/** Glacier and Vault are streamed episodes, Teaser is an excerpt, and any other title is stored. */
async function createLibrary(...titles: string[]) {
  const fixture = await createPlaybackFixture();
  const refs = [];
  for (const title of titles) {
    if (['Glacier', 'Vault'].includes(title)) refs.push(await fixture.addEpisode(title));
    else {
      refs.push(
        await fixture.addArticle(title, title === 'Teaser' ? { extractState: 'pending' } : {}),
      );
    }
  }
  const setOnline = (isOnline: boolean) => fixture.app.networkMonitor.setState({ isOnline });
  return { ...fixture, refs, setOnline };
}

/** Loses the connection 100 s into Glacier, which `titles` follow. */
async function loseConnection(...titles: string[]) {
  const fixture = await createLibrary('Glacier', ...titles);
  await fixture.playback.playItems(fixture.refs);
  await fixture.listener.reportProgress(100);
  fixture.setOnline(false);
  await fixture.listener.failSound();
  return fixture;
}

describe('with a stored item in the queue', () => {
  test('that item plays meanwhile, after a spoken note', async () => {
    const { listener } = await loseConnection('Vault', 'Ferry');

    expect(await listener.listenUntil('Ferry begins.')).toEqual([
      `${OFFLINE_CAUSE} Skipped “Glacier” for now.`,
      'Harbor Post. Ferry',
    ]);
  });

  test('further stored items follow without another note', async () => {
    const { listener } = await loseConnection('Ferry', 'Gale');
    await listener.listenUntil('Ferry ends.');

    expect(await listener.listenUntil('Gale begins.')).toEqual([
      'Ferry ends.',
      'Harbor Post. Gale',
    ]);
  });

  test('the order and the position return with the connection', async () => {
    const { listener, listUnfinishedTitles, setOnline } = await loseConnection(
      'Vault',
      'Ferry',
      'Gale',
    );

    setOnline(true);

    expect(await listener.listenUntil(GLACIER_URI)).toContain('Ferry ends.');
    expect(await listener.getSound()).toMatchObject({ startSec: 100 });
    expect(await listUnfinishedTitles()).toEqual(['Glacier', 'Vault', 'Gale']);
  });

  test('that item is still current after a restart', async () => {
    const { app } = await loseConnection('Ferry');

    const { playback } = await createPlaybackFixture(app);

    expect(playback.store.getState().currentItem?.title).toBe('Ferry');
  });

  test('the note is in the language of that item', async () => {
    const { playback, listener, refs, addArticle } = await createLibrary('Glacier');
    const excerptHtml = '<p>Die Fähre legt heute pünktlich ab und fährt über die Bucht.</p>';
    await playback.playItems([...refs, await addArticle('Fähre', { excerptHtml })]);

    await listener.failSound();

    expect(await listener.getSound()).toMatchObject({
      text: expect.stringContaining('„Glacier“'),
      voiceId: 'device-de',
    });
  });
});

describe('with no stored item', () => {
  test('playback waits and says so', async () => {
    const { playback, listener } = await loseConnection('Vault');

    expect(await listener.getSpokenText()).toBe(
      `${OFFLINE_CAUSE} Playback will continue as soon as it can.`,
    );
    expect(selectIsWaiting(playback.store.getState())).toBe(true);
  });

  test('playback resumes at its position when the connection returns', async () => {
    const { listener, setOnline } = await loseConnection('Vault');
    (await listener.getSound())!.finish();

    setOnline(true);

    expect(await listener.getSound()).toMatchObject({ uri: GLACIER_URI, startSec: 100 });
  });

  test('playback retries although no event reports the connection', async () => {
    const { playback, listener } = await loseConnection('Vault');

    await listener.listenUntil(GLACIER_URI);
    await listener.reportProgress(101);

    expect(playback.store.getState()).toMatchObject({ errorMessage: null, waitStartTime: null });
  });

  test('a stored item that is appended ends the wait', async () => {
    const { playback, listener, addArticles } = await loseConnection();
    (await listener.getSound())!.finish();

    await playback.appendItems(await addArticles('Ferry'));
    await listener.failSound();

    expect(await listener.getSpokenText()).toBe('Harbor Post. Ferry');
  });

  test('playback pauses after 30 minutes and says so', async () => {
    const { playback, listener } = await loseConnection();
    await listener.listenUntil(GLACIER_URI);
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 30 * 60_000);

    await listener.failSound();

    expect(await listener.listenToEnd()).toEqual([`${OFFLINE_CAUSE} Playback is paused.`]);
    expect(playback.store.getState()).toMatchObject({
      status: 'paused',
      errorMessage: OFFLINE_CAUSE,
    });
  });

  test('a stream that keeps failing does not keep the next one from being retried', async () => {
    const { playback, listener, refs } = await createLibrary('Glacier', 'Vault');
    await playback.playItems(refs);

    for (const uri of [GLACIER_URI, VAULT_URI, GLACIER_URI, VAULT_URI, GLACIER_URI]) {
      await listener.listenUntil(uri);
      await listener.failSound();
    }

    expect(await listener.getSound()).toMatchObject({ uri: VAULT_URI });
  });

  test('streams that all fail keep their order', async () => {
    const { playback, listener, refs, listUnfinishedTitles } = await createLibrary(
      'Glacier',
      'Vault',
    );
    await playback.playItems(refs);

    await listener.failSound();
    await listener.listenUntil(VAULT_URI);
    await listener.failSound();

    expect(await listUnfinishedTitles()).toEqual(['Glacier', 'Vault']);
  });
});

describe('an excerpt', () => {
  async function playOffline(...titles: string[]) {
    const fixture = await createLibrary(...titles);
    fixture.setOnline(false);
    await fixture.playback.playItems(fixture.refs);
    return fixture;
  }

  test('waits unread while the stored articles play offline', async () => {
    const { database, listener, refs } = await playOffline('Teaser', 'Ferry');

    const texts = await listener.listenUntil(
      'You’re offline and the story isn’t downloaded. Playback will continue as soon as it can.',
    );

    expect(texts).toEqual([
      'You’re offline. Playing what is stored on this device.',
      'Harbor Post. Ferry',
      'Ferry begins.',
      'Ferry ends.',
    ]);
    expect(await getArticle(database, refs[0]!.refId)).toMatchObject({ read: false });
  });

  test('plays in full once the connection has returned', async () => {
    const { app, listener, setOnline } = await playOffline('Teaser', 'Ferry');
    await listener.listenUntil('Ferry begins.');
    const body = {
      title: 'Teaser',
      html: '<p>The whole story is here, at last.</p>',
      relatedCount: 0,
    };
    app.httpServer.setRoute(`${SERVER_URL}/extract`, { body });

    setOnline(true);

    expect((await listener.listenToEnd()).at(-1)).toBe('The whole story is here, at last.');
  });

  test('is spoken offline if the user plays it by itself', async () => {
    const { listener } = await playOffline('Teaser');

    expect(await listener.listenToEnd()).toContain('Teaser begins.');
  });
});
