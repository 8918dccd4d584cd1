import { sumBy } from 'es-toolkit/math';
import type { CoreServices } from '../core/createCoreServices';
import type { DirectoryName } from '../core/fileStore';
import { getLibraryUsage } from '../database/getLibraryUsage';

export interface StorageUsage {
  articleCount: number;
  byteCounts: Record<'total' | 'library' | 'episodes' | 'images' | 'clips' | 'quarantine', number>;
}

export async function loadStorageUsage({
  database,
  fileStore,
}: Pick<CoreServices, 'database' | 'fileStore'>): Promise<StorageUsage> {
  async function measureDirectory(directory: DirectoryName): Promise<number> {
    return sumBy(await fileStore.listFiles(directory), (file) => file.byteCount);
  }

  const [{ articleCount, byteCount: library }, episodes, images, clips, quarantine] =
    await Promise.all([
      getLibraryUsage(database),
      measureDirectory('episodes'),
      measureDirectory('images'),
      measureDirectory('clips'),
      measureDirectory('quarantine'),
    ]);
  const total = library + episodes + images + clips + quarantine;
  return { articleCount, byteCounts: { total, library, episodes, images, clips, quarantine } };
}
