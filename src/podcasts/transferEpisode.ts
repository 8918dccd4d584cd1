import type { CoreServices } from '../core/createCoreServices';
import { downloadMediaFile } from '../core/downloadMediaFile';
import type {
  DownloadState,
  EpisodeDownload,
} from '../database/repositories/episodeDownloadRepository';
import { isStorageFullError } from '../utils/storageErrors';
import { getFileLocation } from './episodeFiles';
import { loadChapters } from './loadChapters';

export type TransferDependencies = Pick<CoreServices, 'database' | 'fileStore' | 'httpClient'>;

interface TransferOptions {
  signal: AbortSignal;
  onPercentage: (percentage: number) => void;
}

/** Downloads an episode's audio and chapters, and returns the download's next state. */
export async function transferEpisode(
  dependencies: TransferDependencies,
  { episode, fileName }: EpisodeDownload,
  { signal, onPercentage }: TransferOptions,
): Promise<DownloadState> {
  const { fileStore } = dependencies;
  const location = getFileLocation(fileName);
  onPercentage(0);
  try {
    await downloadMediaFile(fileStore, location, episode.audioUrl, {
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        if (totalBytes > 0) onPercentage(Math.floor((100 * bytesWritten) / totalBytes));
      },
    });
    await loadChapters(dependencies, episode.id);
    return signal.aborted ? 'pending' : 'complete';
  } catch (error) {
    if (signal.aborted) return 'pending';
    return isStorageFullError(error) ? 'storageFull' : 'failed';
  }
}
