import type { CoreServices } from '../core/createCoreServices';
import type { FileLocation } from '../core/fileStore';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { type ImportDependencies, importOpml, type ImportReport } from './importOpml';
import { type OpmlFile, parseOpml, readOpmlFile } from './parseOpml';
import { createProgressStore, type Progress } from './progressStore';

export interface OpmlImporter {
  importStore: ReadonlyStore<{ progress: Progress | null }>;
  importOpml(file: OpmlFile): Promise<ImportReport>;
  /** Completes an import that the end of the app's process interrupted, and stores its report. */
  resumeImport(): Promise<void>;
}

/** A copy of the file, which exists until its import has settled. */
const PENDING_FILE: FileLocation = { directory: 'imports', name: 'pending.opml' };

export function createOpmlImporter(
  dependencies: ImportDependencies & Pick<CoreServices, 'fileStore' | 'settingsStore'>,
): OpmlImporter {
  const { fileStore, settingsStore } = dependencies;
  const importStore = createProgressStore();
  /** Once true, `PENDING_FILE` is this process's own. */
  let hasStartedImport = false;

  async function runWithPendingFile<Result>(operation: () => Promise<Result>): Promise<Result> {
    hasStartedImport = true;
    try {
      return await operation();
    } finally {
      await fileStore.deleteFile(PENDING_FILE);
    }
  }

  return {
    importStore,

    importOpml: (file) =>
      runWithPendingFile(async () => {
        const opml = await readOpmlFile(file);
        await fileStore.writeFile(PENDING_FILE, await file.readBytes());
        return importOpml(dependencies, opml, importStore);
      }),

    async resumeImport() {
      const [file] = await fileStore.listFiles(PENDING_FILE.directory);
      if (!file || hasStartedImport) return;
      await runWithPendingFile(async () => {
        const opml = parseOpml(await fileStore.readFileHeader(PENDING_FILE, file.byteCount));
        // The counts are omitted, because the feeds from before the interruption count as skipped.
        const { errors } = await importOpml(dependencies, opml, importStore);
        const failedTitles = errors.map(({ title }) => title);
        await settingsStore.setState({ resumedImportReport: { failedTitles } });
      });
    },
  };
}
