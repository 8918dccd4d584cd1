import { once } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { deleteAllFiles, type FileLocation, type FileStore } from '../core/fileStore';

type ClipRenderer = () => Promise<Uint8Array<ArrayBuffer>>;

interface Clip {
  location: FileLocation;
  byteCount: number;
}

/** Audio files by key. Past its size limit it deletes the least recently used. */
export interface ClipCache {
  hasClip(key: string): boolean;
  /** Returns the clip's URI. `renderClip` runs unless the clip is stored or being rendered. */
  loadClip(key: string, renderClip: ClipRenderer): Promise<string>;
  /** Deletes every clip. One that is playing stays open, and the next is rendered again. */
  clearClips(): Promise<void>;
}

/** About ten minutes of speech. */
const DEFAULT_MAX_BYTE_COUNT = 32 * 1024 * 1024;

export function createClipCache(
  fileStore: FileStore,
  maxByteCount = DEFAULT_MAX_BYTE_COUNT,
): ClipCache {
  /** In order of last use. */
  const clips = new Map<string, Clip>();
  const pendingUris = new Map<string, Promise<string>>();
  let fileCount = 0;
  const deleteFilesOfEarlierRuns = once(() => deleteAllFiles(fileStore, 'clips'));

  async function findStoredUri(key: string): Promise<string | null> {
    const clip = clips.get(key);
    if (!clip) return null;
    // Inserting the key again moves it to the end of `clips`.
    clips.delete(key);
    clips.set(key, clip);
    return fileStore.getFileUri(clip.location);
  }

  async function storeClip(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    await deleteFilesOfEarlierRuns();
    fileCount += 1;
    const location: FileLocation = { directory: 'clips', name: `${fileCount}.wav` };
    const uri = await fileStore.writeFile(location, bytes);
    await evictClips(maxByteCount - bytes.length);
    clips.set(key, { location, byteCount: bytes.length });
    return uri;
  }

  async function evictClips(targetByteCount: number): Promise<void> {
    let byteCount = sumBy([...clips.values()], (clip) => clip.byteCount);
    for (const [key, clip] of clips) {
      if (byteCount <= targetByteCount) return;
      byteCount -= clip.byteCount;
      clips.delete(key);
      await fileStore.deleteFile(clip.location);
    }
  }

  async function findOrRenderClip(key: string, renderClip: ClipRenderer): Promise<string> {
    return (await findStoredUri(key)) ?? storeClip(key, await renderClip());
  }

  return {
    hasClip: (key) => clips.has(key),
    async clearClips() {
      await deleteFilesOfEarlierRuns();
      await evictClips(0);
    },
    loadClip(key, renderClip) {
      const uri =
        pendingUris.get(key) ??
        findOrRenderClip(key, renderClip).finally(() => pendingUris.delete(key));
      pendingUris.set(key, uri);
      return uri;
    },
  };
}
