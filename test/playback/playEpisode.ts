import { getEpisode } from '../../src/database/repositories/episodeRepository';
import { flushPromises } from '../support/createListener';
import { createPlaybackFixture, type PlaybackFixture } from '../support/createPlaybackFixture';

/** Plays the episode Glacier, with the article Ferry after it. */
export async function playEpisode(podcasts: Partial<PlaybackFixture['podcasts']> = {}) {
  const fixture = await createPlaybackFixture();
  Object.assign(fixture.podcasts, podcasts);
  const episode = await fixture.addEpisode('Glacier');
  await fixture.playback.playItems([episode, await fixture.addArticle('Ferry')]);

  async function getStoredEpisode() {
    await flushPromises();
    return getEpisode(fixture.database, episode.refId);
  }
  return { ...fixture, episode, getStoredEpisode };
}
