import { getEpisode, saveEpisodeProgress } from '../../src/database/repositories/episodeRepository';
import { updateShowPrefs } from '../../src/database/repositories/showRepository';
import type { ShowSettings } from '../../src/podcasts/createPodcastService';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

/** Plays an episode of 1,000 s. */
async function playWithSettings(settings: ShowSettings, positionSec = 0) {
  const { addEpisode, database, listener, playback } = await createPlaybackFixture();
  const ref = await addEpisode('Glacier');
  const getStoredEpisode = async () => (await getEpisode(database, ref.refId))!;
  await updateShowPrefs(database, (await getStoredEpisode()).feedId, settings);
  await saveEpisodeProgress(database, ref.refId, { positionSec });
  await playback.playItems([ref]);
  return { listener, playback, getStoredEpisode };
}

test.each([
  ['an unstarted episode', 30, 0, 30],
  ['a started episode', 30, 10, 10],
  ['an episode that is shorter than the skip', 1200, 0, 0],
])(
  '%s with skipStartSec %d at %d s starts at %d s',
  async (_name, skipStartSec, positionSec, startSec) => {
    const { listener } = await playWithSettings({ skipStartSec }, positionSec);

    expect(await listener.getSound()).toMatchObject({ startSec });
  },
);

test('a seek to 0 s plays the skipped start', async () => {
  const { listener, playback } = await playWithSettings({ skipStartSec: 30 });
  await listener.reportProgress(31);

  playback.seekToTime(0);

  expect(await listener.getSound()).toMatchObject({ startSec: 0 });
});

test('an episode is finished when its skipped ending begins', async () => {
  const { listener, getStoredEpisode } = await playWithSettings({ skipEndSec: 120 });

  await listener.reportProgress(880);

  expect(await getStoredEpisode()).toMatchObject({ played: true, positionSec: 0 });
});

test('an episode that resumes inside its skipped ending plays on', async () => {
  const { listener } = await playWithSettings({ skipEndSec: 120 }, 900);

  await listener.reportProgress(901);

  expect(await listener.getSound()).toMatchObject({ startSec: 900 });
});
