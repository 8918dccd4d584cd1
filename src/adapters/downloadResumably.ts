import { type Directory, DownloadTask, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DownloadOptions, FileVersion } from '../core/fileStore';
import { computeMd5 } from '../utils/computeMd5';

interface ResumableRequest extends DownloadOptions {
  url: string;
  headers?: Record<string, string>;
  version: FileVersion;
}

/** Downloads to `destination`, continuing from what an earlier call left in `partialDirectory`. */
export async function downloadResumably(
  destination: File,
  partialDirectory: Directory,
  { url, headers, version, signal, onProgress }: ResumableRequest,
): Promise<void> {
  const versionHash = computeMd5(`${version.validator} ${version.byteCount}`);
  const partialName = `${destination.name}.${versionHash}`;
  for (const entry of partialDirectory.list()) {
    const isOtherVersion =
      entry.name.startsWith(`${destination.name}.`) && !entry.name.startsWith(partialName);
    if (isOtherVersion) entry.delete();
  }
  const partialFile = new File(partialDirectory, partialName);
  const resumeFile = new File(partialDirectory, `${partialName}.resume`);

  // Android resumes from a byte offset. iOS keeps the bytes itself, describes them in opaque data,
  // and sends its own `If-Range`.
  const isAndroid = Platform.OS === 'android';
  const resumeData = isAndroid ? getResumeOffset(partialFile) : await takeResumeData(resumeFile);
  if (signal?.aborted) throw new Error(`The download of ${destination.name} was aborted`);
  // iOS would move a background session to mobile data while the app cannot enforce Wi-Fi only.
  const options = { onProgress, sessionType: 'foreground' } as const;
  const task = resumeData
    ? DownloadTask.fromSavable(
        { url, fileUri: partialFile.uri, isDirectory: false, resumeData },
        { headers: { ...headers, 'If-Range': version.validator }, ...options },
      )
    : new DownloadTask(url, partialFile, { headers, ...options });

  // The task's own `signal` option cancels it, which discards the bytes on iOS.
  const pauseTask = (): void => task.pause();
  signal?.addEventListener('abort', pauseTask);
  const file = await (resumeData ? task.resumeAsync() : task.downloadAsync()).finally(() =>
    signal?.removeEventListener('abort', pauseTask),
  );
  if (file) return file.move(destination, { overwrite: true });
  if (!isAndroid) resumeFile.write(task.savable().resumeData ?? '');
  throw new Error(`The download of ${destination.name} was paused`);
}

/** Repeats the last byte, because a host refuses a range that starts at the end of its file. */
function getResumeOffset(partialFile: File): string | null {
  return partialFile.exists && partialFile.size > 1 ? String(partialFile.size - 1) : null;
}

/** The data is used once, so that the attempt after a failed resume starts from the beginning. */
async function takeResumeData(resumeFile: File): Promise<string | null> {
  if (!resumeFile.exists) return null;
  const resumeData = await resumeFile.text();
  resumeFile.delete();
  return resumeData;
}
