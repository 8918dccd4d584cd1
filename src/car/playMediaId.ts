import type { Database } from '../database/createDatabase';
import { findEpisodeToPlay } from '../database/repositories/episodeRepository';
import type { Translations } from '../narration/phrases/buildPhrase';
import { CAUSES } from '../playback/causes';
import { PlaybackError } from '../playback/playbackErrors';
import type { PlaybackService } from '../playback/playbackService';
import type { QueueRef } from '../types';
import type { CarDependencies } from './carDependencies';
import { isHeadlinesId, type MediaNode, parseMediaId } from './mediaIds';
import { getNodeFilter, listNodeArticles } from './nodeQueries';

export function resumeQueue(playback: PlaybackService): void {
  if (!playback.store.getState().currentItem) throw new PlaybackError(CAUSES.emptyQueue);
  playback.startPlayback();
}

/**
 * Plays an item or a whole list ahead of the existing queue. The root stands for "anything": the
 * queue, or the unread articles if it is empty.
 */
export async function playMediaId(
  { commute, database, headlines, playback }: CarDependencies,
  mediaId: string,
): Promise<void> {
  const node = parseMediaId(mediaId);
  if (!node) throw new PlaybackError(CAUSES.missingItem);
  if (isHeadlinesId(mediaId)) return headlines.playHeadlines(getNodeFilter(node));
  if (node.type === 'commute') return commute.playCommute();

  const hasQueue = playback.store.getState().currentItem !== null;
  if (node.type === 'queue' || (node.type === 'root' && hasQueue)) resumeQueue(playback);
  else await playback.playItems(await selectRefs(database, node));
}

async function selectRefs(database: Database, node: MediaNode): Promise<QueueRef[]> {
  switch (node.type) {
    case 'article':
    case 'episode':
    case 'summary':
    case 'headlines':
      return [{ refType: node.type, refId: node.id }];
    case 'show':
    case 'podcasts':
      return requireRefs(await listEpisodeRefs(database, node), CAUSES.noEpisodes);
    case 'saved':
      return requireRefs(await listArticleRefs(database, node), CAUSES.noSavedArticles);
    default:
      return requireRefs(await listUnreadRefs(database, node), CAUSES.noUnreadArticles);
  }
}

function requireRefs(refs: QueueRef[], emptyCause: Translations): QueueRef[] {
  if (refs.length === 0) throw new PlaybackError(emptyCause);
  return refs;
}

/** A folder with no unread article plays an episode of its shows. */
async function listUnreadRefs(database: Database, node: MediaNode): Promise<QueueRef[]> {
  const refs = await listArticleRefs(database, node);
  return refs.length === 0 && node.type === 'folder' ? listEpisodeRefs(database, node) : refs;
}

async function listArticleRefs(database: Database, node: MediaNode): Promise<QueueRef[]> {
  const articles = await listNodeArticles(database, node);
  return articles.map(({ id }) => ({ refType: 'article', refId: id }));
}

async function listEpisodeRefs(database: Database, node: MediaNode): Promise<QueueRef[]> {
  const episode = await findEpisodeToPlay(database, {
    feedId: node.type === 'show' ? node.id : undefined,
    folderId: node.type === 'folder' ? node.id : undefined,
  });
  return episode ? [{ refType: 'episode', refId: episode.id }] : [];
}
