import { partition } from 'es-toolkit/array';
import type { CoreServices } from '../core/createCoreServices';
import type { FileStore } from '../core/fileStore';
import {
  deleteDownloads,
  type EpisodeDownload,
  listDownloads,
} from '../database/repositories/episodeDownloadRepository';
import { getFileLocation } from './episodeFiles';

type Dependencies = Pick<CoreServices, 'database' | 'fileStore' | 'settingsStore'>;

/** Deletes the obsolete downloads and every file without a download. Returns the downloads left. */
export async function pruneDownloads({
  database,
  fileStore,
  settingsStore,
}: Dependencies): Promise<EpisodeDownload[]> {
  const downloads = await listDownloads(database);
  const fileNames = new Set((await fileStore.listFiles('episodes')).map(({ name }) => name));
  const { deletePlayedDownloads } = settingsStore.getState();

  function isObsolete(download: EpisodeDownload): boolean {
    const isFileMissing = download.state === 'complete' && !fileNames.has(download.fileName);
    return isFileMissing || (deletePlayedDownloads && isFinished(download));
  }

  const [obsoleteDownloads, remainingDownloads] = partition(downloads, isObsolete);
  const obsoleteIds = obsoleteDownloads.map(({ episodeId }) => episodeId);
  if (obsoleteIds.length > 0) await deleteDownloads(database, obsoleteIds);

  const referencedNames = new Set(remainingDownloads.map(({ fileName }) => fileName));
  for (const fileName of fileNames) {
    if (!referencedNames.has(fileName)) await fileStore.deleteFile(getFileLocation(fileName));
  }
  await deletePartialFiles(fileStore, remainingDownloads);
  return remainingDownloads;
}

/** Keeps only the partial files that one of `downloads` can continue. */
async function deletePartialFiles(
  fileStore: FileStore,
  downloads: EpisodeDownload[],
): Promise<void> {
  const resumableDownloads = downloads.filter(
    ({ state }) => state === 'pending' || state === 'failed',
  );
  for (const { name } of await fileStore.listFiles('partials')) {
    const isResumable = resumableDownloads.some(({ fileName }) => name.startsWith(fileName));
    if (!isResumable) await fileStore.deleteFile({ directory: 'partials', name });
  }
}

/** `played` is set at 95%, while the player still reads the file, so `isQueued` must be false too. */
function isFinished({ episode, isQueued, wasPlayed }: EpisodeDownload): boolean {
  return episode.played && !isQueued && !wasPlayed;
}
