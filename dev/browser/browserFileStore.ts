import axios from 'axios';
import type { FileLocation, FileStore } from '../../src/core/fileStore';

async function readBlob({ directory, name }: FileLocation): Promise<Blob | undefined> {
  const cache = await caches.open(directory);
  const response = await cache.match(`/${encodeURIComponent(name)}`);
  return response?.blob();
}

async function writeBlob({ directory, name }: FileLocation, blob: Blob): Promise<string> {
  const cache = await caches.open(directory);
  await cache.put(`/${encodeURIComponent(name)}`, new Response(blob));
  return URL.createObjectURL(blob);
}

/** Keeps each directory in a cache of the browser's Cache Storage, which survives a reload. */
export const browserFileStore: FileStore = {
  writeFile: (location, content) => writeBlob(location, new Blob([content])),

  async downloadFile(location, url, { signal, onProgress } = {}) {
    const response = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded, total = 0 }) =>
        onProgress?.({ bytesWritten: loaded, totalBytes: total }),
    });
    return writeBlob(location, response.data);
  },

  async getFileUri(location) {
    const blob = await readBlob(location);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async readFileHeader(location, byteCount) {
    const blob = (await readBlob(location)) ?? new Blob();
    return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
  },

  async deleteFile({ directory, name }) {
    const cache = await caches.open(directory);
    await cache.delete(`/${encodeURIComponent(name)}`);
  },

  async listFiles(directory) {
    const cache = await caches.open(directory);
    const requests = await cache.keys();
    return Promise.all(
      requests.map(async (request) => {
        const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
        const blob = await readBlob({ directory, name });
        return { name, byteCount: blob?.size ?? 0 };
      }),
    );
  },
};
