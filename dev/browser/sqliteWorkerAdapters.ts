import type { DatabaseFileStore } from '../../src/backup/databaseFileStore';
import type { SqlDriver } from '../../src/database/sqlDriver';

type WorkerResponse<Result> = { result: Result } | { errorMessage: string };

const worker = new Worker('/sqliteWorker.mjs', { type: 'module' });

/** Calls the operation of dev/public/sqliteWorker.mjs that is called `name`. */
function callWorker<Result>(name: string, ...operands: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = ({ data }: MessageEvent<WorkerResponse<Result>>) => {
      channel.port1.close();
      if ('result' in data) resolve(data.result);
      else reject(new Error(data.errorMessage));
    };
    worker.postMessage({ name, operands }, [channel.port2]);
  });
}

export const wasmSqlDriver: SqlDriver = {
  executeStatement: (sql, parameters = []) => callWorker('executeStatement', sql, parameters),
};

/** The `unix-none` VFS is the worker's in-memory file system. */
export const wasmDatabaseFileStore: DatabaseFileStore = {
  getPath: (name) => `file:/${name}?vfs=unix-none`,
  importFile: async (name, file) => callWorker('writeFile', `/${name}`, await file.readBytes()),
  async exportFile(name) {
    const bytes = await callWorker<Uint8Array<ArrayBuffer>>('readFile', `/${name}`);
    return URL.createObjectURL(new Blob([bytes]));
  },
  deleteAllFiles: () => callWorker('truncateFiles'),
};
