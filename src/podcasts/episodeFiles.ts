import type { FileLocation } from '../core/fileStore';
import type { EpisodeDownload } from '../database/repositories/episodeDownloadRepository';
import { computeMd5 } from '../sync/computeMd5';
import type { Episode } from '../types';

type EpisodeIdentity = Pick<Episode, 'id' | 'guid' | 'title'>;

const AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|m4b|mp4|aac|ogg|oga|opus|flac|wav)$/i;

/** A restored backup can give an id to another episode, so the id alone identifies no audio. */
function buildFileStem({ id, guid, title }: EpisodeIdentity): string {
  return `${id}-${computeMd5(`${guid}\n${title}`)}`;
}

/** iOS chooses the decoder of a local file by its extension. */
export function buildFileName(episode: Episode): string {
  const extension = AUDIO_EXTENSION_PATTERN.exec(new URL(episode.audioUrl).pathname)?.[1] ?? 'mp3';
  return `${buildFileStem(episode)}.${extension}`;
}

export function matchesEpisode({ fileName, episode }: EpisodeDownload): boolean {
  return fileName.startsWith(buildFileStem(episode));
}

export function getFileLocation(fileName: string): FileLocation {
  return { directory: 'episodes', name: fileName };
}
