import { createPlaybackFixture } from '../support/createPlaybackFixture';

/** Plays the articles First, Second and Third until `text` is being spoken. */
export async function playQueueUntil(text: string) {
  const fixture = await createPlaybackFixture();
  const refs = await fixture.addArticles('First', 'Second', 'Third');
  await fixture.playback.playItems(refs);
  await fixture.listener.listenUntil(text);
  return { ...fixture, refs };
}
