import { Directory, File, Paths } from 'expo-file-system';
import type { DirectoryName, DownloadOptions, FileLocation, FileStore } from '../core/fileStore';
import { extractLogin } from '../utils/urlLogins';
import { downloadResumably } from './downloadResumably';
import { escapeDownloadUrl } from './escapeDownloadUrl';

const CACHE_DIRECTORIES: DirectoryName[] = ['clips', 'exports', 'partials'];

function openDirectory(name: DirectoryName): Directory {
  const parent = CACHE_DIRECTORIES.includes(name) ? Paths.cache : Paths.document;
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

export function resolveFile({ directory, name }: FileLocation): File {
  return new File(openDirectory(directory), name);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Android writes directly to the destination, so an interruption would leave a truncated file. */
async function downloadAtomically(
  destination: File,
  partialName: string,
  { url, ...options }: DownloadOptions & { url: string; headers?: Record<string, string> },
): Promise<void> {
  const partialFile = new File(Paths.cache, partialName);
  try {
    await File.downloadFileAsync(url, partialFile, { ...options, idempotent: true });
    await partialFile.move(destination, { overwrite: true });
  } catch (error) {
    deleteIfExists(partialFile);
    throw error;
  }
}

export const deviceFileStore: FileStore = {
  async writeFile(location, content) {
    const file = resolveFile(location);
    file.write(content);
    return file.uri;
  },

  async downloadFile(location, sourceUrl, { version, ...options } = {}) {
    const file = resolveFile(location);
    const request = { ...options, ...extractLogin(escapeDownloadUrl(sourceUrl)) };
    if (version) await downloadResumably(file, openDirectory('partials'), { ...request, version });
    else await downloadAtomically(file, `${location.directory}-${location.name}.partial`, request);
    return file.uri;
  },

  async getFileUri(location) {
    const file = resolveFile(location);
    return file.exists ? file.uri : null;
  },

  async readFileHeader(location, byteCount) {
    const handle = resolveFile(location).open();
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async deleteFile(location) {
    deleteIfExists(resolveFile(location));
  },

  async listFiles(directory) {
    return openDirectory(directory)
      .list()
      .map((entry) => ({ name: entry.name, byteCount: entry.size ?? 0 }));
  },
};
