import type { CoreServices } from '../core/createCoreServices';
import type { FileLocation } from '../core/fileStore';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { truncateText } from '../utils/truncateText';
import { type ImportDependencies, importOpml, type ImportReport } from './importOpml';
import { type OpmlFile, type ParsedOpml, parseOpml, readOpmlFile } from './parseOpml';
import { createProgressStore, type Progress } from './progressStore';

export interface OpmlImporter {
  importStore: ReadonlyStore<{ progress: Progress | null }>;
  importOpml(file: OpmlFile): Promise<ImportReport>;
  /** Completes an import that the end of the app's process interrupted. */
  resumeImport(): Promise<void>;
}

/** A copy of the file, which exists until its import has settled. */
const PENDING_FILE: FileLocation = { directory: 'imports', name: 'pending.opml' };

const MAX_TITLES_LENGTH = 80;

/** Gives no counts, because `report` counts the feeds from before the interruption as skipped. */
function describeResumedImport(report: ImportReport): string {
  if (report.errors.length === 0) return 'Import finished';
  const titles = report.errors.map(({ title }) => title).join(', ');
  return `Import finished. Couldn’t add ${truncateText(titles, MAX_TITLES_LENGTH)}`;
}

export function createOpmlImporter(
  dependencies: ImportDependencies & Pick<CoreServices, 'fileStore' | 'notices'>,
): OpmlImporter {
  const { fileStore, notices } = dependencies;
  const importStore = createProgressStore();
  /** Once true, `PENDING_FILE` is this process's own. */
  let hasStartedImport = false;

  async function runImport(loadOpml: () => Promise<ParsedOpml>): Promise<ImportReport> {
    hasStartedImport = true;
    try {
      return await importOpml(dependencies, await loadOpml(), importStore);
    } finally {
      await fileStore.deleteFile(PENDING_FILE);
    }
  }

  return {
    importStore,

    importOpml: (file) =>
      runImport(async () => {
        const opml = await readOpmlFile(file);
        await fileStore.writeFile(PENDING_FILE, await file.readBytes());
        return opml;
      }),

    async resumeImport() {
      const [file] = await fileStore.listFiles(PENDING_FILE.directory);
      if (!file || hasStartedImport) return;
      const report = await runImport(async () =>
        parseOpml(await fileStore.readFileHeader(PENDING_FILE, file.byteCount)),
      );
      notices.showNotice(describeResumedImport(report));
    },
  };
}
