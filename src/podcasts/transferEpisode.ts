import type { CoreServices } from '../core/createCoreServices';
import { downloadMediaFile } from '../core/downloadMediaFile';
import type {
  DownloadState,
  EpisodeDownload,
} from '../database/repositories/episodeDownloadRepository';
import { getEpisodeWithLogin } from '../database/repositories/episodeRepository';
import { isStorageFullError } from '../utils/storageErrors';
import { UserError } from '../utils/userError';
import { getFileLocation } from './episodeFiles';
import { loadChapters } from './loadChapters';
import { probeAudio } from './probeAudio';
import { loadTranscript } from './transcripts/loadTranscript';

export type TransferDependencies = Pick<
  CoreServices,
  'database' | 'fileStore' | 'httpClient' | 'networkMonitor' | 'yieldToEventLoop'
>;

/** A client error other than 408 and 429. A downloader reports the status only in its message. */
const REFUSAL_PATTERN = /\b(?:HTTP|status(?: code)?:?) 4(?!08|29)\d\d\b/;

interface TransferOptions {
  signal: AbortSignal;
  onPercentage: (percentage: number) => void;
}

/** Downloads an episode's audio, chapters and transcript, and returns the download's next state. */
export async function transferEpisode(
  dependencies: TransferDependencies,
  { episodeId, fileName }: EpisodeDownload,
  { signal, onPercentage }: TransferOptions,
): Promise<DownloadState> {
  const { database, fileStore, httpClient } = dependencies;
  const location = getFileLocation(fileName);
  onPercentage(0);
  try {
    const episode = await getEpisodeWithLogin(database, episodeId);
    if (!episode) return 'unavailable';
    const { url, version } = await probeAudio(httpClient, episode.audioUrl, signal);
    if (signal.aborted) return 'pending';
    await downloadMediaFile(fileStore, location, url, {
      version,
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        if (totalBytes > 0) onPercentage(Math.floor((100 * bytesWritten) / totalBytes));
      },
    });
    await loadChapters(dependencies, episodeId);
    // The audio is usable without its transcript, which the Player requests again.
    await loadTranscript(dependencies, episodeId).catch((error: unknown) => {
      if (!(error instanceof UserError)) throw error;
    });
    return signal.aborted ? 'pending' : 'complete';
  } catch (error) {
    if (signal.aborted) return 'pending';
    if (isStorageFullError(error)) return 'storageFull';
    return REFUSAL_PATTERN.test(String(error)) ? 'unavailable' : 'failed';
  }
}
