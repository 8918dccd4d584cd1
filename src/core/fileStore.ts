/**
 * The system may delete `clips`, `exports` and `partials` when storage runs low. `partials` holds
 * interrupted downloads, under names that start with their file's, and `quarantine` the files of
 * corrupt databases.
 */
export type DirectoryName =
  'clips' | 'exports' | 'imports' | 'episodes' | 'partials' | 'images' | 'quarantine';

export interface FileLocation {
  directory: DirectoryName;
  name: string;
}

interface StoredFile {
  name: string;
  byteCount: number;
}

export interface FileVersion {
  /** A strong `ETag`, or else `Last-Modified`. */
  validator: string;
  /** 0 if it is unknown. */
  byteCount: number;
}

export interface DownloadOptions {
  /** With it, a download continues an interrupted one of the same version. */
  version?: FileVersion;
  signal?: AbortSignal;
  /** `totalBytes` is not positive when the server sends no length. */
  onProgress?: (progress: { bytesWritten: number; totalBytes: number }) => void;
}

/** The app's private files. A URI is valid until the app restarts, so store the name instead. */
export interface FileStore {
  /** Returns the URI of the written file. */
  writeFile(location: FileLocation, content: string | Uint8Array<ArrayBuffer>): Promise<string>;
  /** Returns the file's URI. The file exists only once the download is complete. */
  downloadFile(location: FileLocation, url: string, options?: DownloadOptions): Promise<string>;
  /** Returns null if the file does not exist. */
  getFileUri(location: FileLocation): Promise<string | null>;
  /** Returns at most the first `byteCount` bytes of the file, which must exist. */
  readFileHeader(location: FileLocation, byteCount: number): Promise<Uint8Array>;
  /** Does nothing if the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
  listFiles(directory: DirectoryName): Promise<StoredFile[]>;
}

export async function deleteAllFiles(
  fileStore: FileStore,
  directory: DirectoryName,
): Promise<void> {
  for (const { name } of await fileStore.listFiles(directory)) {
    await fileStore.deleteFile({ directory, name });
  }
}
