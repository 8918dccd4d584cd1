import { getEpisode, updateEpisode } from '../../src/database/repositories/episodeRepository';
import type { Chapter } from '../../src/database/schema';
import { flushPromises } from '../support/createListener';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

/** Plays the episode Glacier, with the article Ferry after it. */
export async function playEpisode({
  chapters,
  downloadedUri,
}: { chapters?: Chapter[]; downloadedUri?: string } = {}) {
  const fixture = await createPlaybackFixture();
  if (downloadedUri) fixture.podcasts.getDownloadedUri = async () => downloadedUri;
  const episode = await fixture.addEpisode('Glacier');
  if (chapters) await updateEpisode(fixture.database, episode.refId, { chapters });
  await fixture.playback.playItems([episode, await fixture.addArticle('Ferry')]);

  async function getStoredEpisode() {
    await flushPromises();
    return getEpisode(fixture.database, episode.refId);
  }
  return { ...fixture, episode, getStoredEpisode };
}
