import type { FileLocation } from '../core/fileStore';
import type { Episode } from '../types';

const AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|m4b|mp4|aac|ogg|oga|opus|flac|wav)$/i;

/** iOS chooses the decoder of a local file by its extension. */
export function buildFileName(episode: Episode): string {
  const extension = AUDIO_EXTENSION_PATTERN.exec(new URL(episode.audioUrl).pathname)?.[1] ?? 'mp3';
  return `${episode.id}.${extension}`;
}

export function getFileLocation(fileName: string): FileLocation {
  return { directory: 'episodes', name: fileName };
}
