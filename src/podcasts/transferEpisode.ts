import type { CoreServices } from '../core/createCoreServices';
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

/** A captive portal or a paywall answers with status 200 and a page, JSON or nothing. */
const NON_AUDIO_PATTERN = /^\s*(?:[<{]|$)/;
const HEADER_BYTE_COUNT = 256;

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
    await fileStore.downloadFile(location, episode.audioUrl, {
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        if (totalBytes > 0) onPercentage(Math.floor((100 * bytesWritten) / totalBytes));
      },
    });
    const header = await fileStore.readFileHeader(location, HEADER_BYTE_COUNT);
    if (NON_AUDIO_PATTERN.test(new TextDecoder().decode(header))) {
      await fileStore.deleteFile(location);
      return 'failed';
    }
    await loadChapters(dependencies, episode.id);
    return signal.aborted ? 'pending' : 'complete';
  } catch (error) {
    if (signal.aborted) return 'pending';
    return isStorageFullError(error) ? 'storageFull' : 'failed';
  }
}
