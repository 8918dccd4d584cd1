import type { CoreServices } from '../core/createCoreServices';
import type {
  DownloadState,
  EpisodeDownload,
} from '../database/repositories/episodeDownloadRepository';
import { getFileLocation } from './episodeFiles';
import { loadChapters } from './loadChapters';

export type TransferDependencies = Pick<CoreServices, 'database' | 'fileStore' | 'httpClient'>;

interface TransferOptions {
  signal: AbortSignal;
  onPercentage: (percentage: number) => void;
}

/** expo-file-system has one error code for every cause, so only the system's message tells. */
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space/i;

/** Downloads an episode's audio and chapters, and returns the download's next state. */
export async function transferEpisode(
  dependencies: TransferDependencies,
  { episode, fileName }: EpisodeDownload,
  { signal, onPercentage }: TransferOptions,
): Promise<DownloadState> {
  onPercentage(0);
  try {
    await dependencies.fileStore.downloadFile(getFileLocation(fileName), episode.audioUrl, {
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        if (totalBytes > 0) onPercentage(Math.floor((100 * bytesWritten) / totalBytes));
      },
    });
    await loadChapters(dependencies, episode.id);
    return signal.aborted ? 'pending' : 'complete';
  } catch (error) {
    if (signal.aborted) return 'pending';
    return STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : 'failed';
  }
}
