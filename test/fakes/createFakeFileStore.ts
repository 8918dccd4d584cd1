import type { AxiosInstance } from 'axios';
import type { FileLocation, FileStore } from '../../src/core/fileStore';

export type FakeFileStore = FileStore & { contentByUri: Map<string, string | Uint8Array> };

function buildUri({ directory, name }: FileLocation): string {
  return `file:///${directory}/${name}`;
}

/** Keeps files in memory and downloads them through `httpClient`. */
export function createFakeFileStore(httpClient: AxiosInstance): FakeFileStore {
  const contentByUri = new Map<string, string | Uint8Array>();

  async function writeFile(location: FileLocation, content: string | Uint8Array): Promise<string> {
    contentByUri.set(buildUri(location), content);
    return buildUri(location);
  }

  return {
    contentByUri,
    writeFile,
    async downloadFile(location, url, { signal, onProgress } = {}) {
      const { data } = await httpClient.get<ArrayBuffer>(url, {
        responseType: 'arraybuffer',
        signal,
      });
      onProgress?.({ bytesWritten: data.byteLength, totalBytes: data.byteLength });
      return writeFile(location, new Uint8Array(data));
    },
    async getFileUri(location) {
      return contentByUri.has(buildUri(location)) ? buildUri(location) : null;
    },
    async readFileHeader(location, byteCount) {
      return Buffer.from(contentByUri.get(buildUri(location))!).subarray(0, byteCount);
    },
    async deleteFile(location) {
      contentByUri.delete(buildUri(location));
    },
    async listFiles(directory) {
      const prefix = buildUri({ directory, name: '' });
      return [...contentByUri]
        .filter(([uri]) => uri.startsWith(prefix))
        .map(([uri, content]) => ({ name: uri.slice(prefix.length), byteCount: content.length }));
    },
  };
}
