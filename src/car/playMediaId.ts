import type { Database } from '../database/createDatabase';
import { findEpisodeToPlay } from '../database/repositories/carEpisodeRepository';
import type { PlaybackService } from '../playback/playbackService';
import type { QueueRef } from '../types';
import { UserError } from '../utils/userError';
import type { CarDependencies } from './carDependencies';
import { type MediaNode, parseMediaId } from './mediaIds';
import { listNodeArticles } from './nodeQueries';

export function resumeQueue(playback: PlaybackService): void {
  if (!playback.store.getState().currentItem) throw new UserError('Your Playlist is empty.');
  playback.startPlayback();
}

/**
 * Plays an item or a whole list ahead of the existing queue. The root stands for "anything": the
 * queue, or the unread articles if it is empty.
 */
export async function playMediaId(
  { database, playback }: CarDependencies,
  mediaId: string,
): Promise<void> {
  const node = parseMediaId(mediaId);
  if (!node) throw new UserError('That item is no longer available.');

  const hasQueue = playback.store.getState().currentItem !== null;
  if (node.type === 'queue' || (node.type === 'root' && hasQueue)) resumeQueue(playback);
  else await playback.playItems(await selectRefs(database, node));
}

async function selectRefs(database: Database, node: MediaNode): Promise<QueueRef[]> {
  switch (node.type) {
    case 'article':
    case 'episode':
    case 'summary':
      return [{ refType: node.type, refId: node.id }];
    case 'show':
      return [await selectEpisode(database, node.id)];
    case 'podcasts':
      return [await selectEpisode(database)];
    default:
      return selectArticles(database, node);
  }
}

async function selectEpisode(database: Database, feedId?: number): Promise<QueueRef> {
  const episode = await findEpisodeToPlay(database, feedId);
  if (!episode) throw new UserError('There are no unplayed episodes.');
  return { refType: 'episode', refId: episode.id };
}

async function selectArticles(database: Database, node: MediaNode): Promise<QueueRef[]> {
  const articles = await listNodeArticles(database, node);
  if (articles.length === 0) {
    throw new UserError(`There are no ${node.type === 'saved' ? 'saved' : 'new'} stories to read.`);
  }
  return articles.map(({ id }) => ({ refType: 'article', refId: id }));
}
