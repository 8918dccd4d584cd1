import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import type { DatabaseFileStore } from '../../src/backup/databaseFileStore';
import type { SqlDriver } from '../../src/database/sqlDriver';
import { browserFileStore } from './browserFileStore';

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

export async function quarantineWasmDatabase(): Promise<SqlDriver> {
  const bytes = await callWorker<Uint8Array<ArrayBuffer>>('removeDatabase');
  await browserFileStore.writeFile({ directory: 'quarantine', name: `${Date.now()}.db` }, bytes);
  return wasmSqlDriver;
}

/** The files' bytes, including what follows the last page, which the worker cannot read back. */
const bytesByName = new Map<string, Uint8Array<ArrayBuffer>>();
const usedPaths = new Set<string>();

function registerPath(name: string): string {
  usedPaths.add(`/${name}`);
  return `/${name}`;
}

async function readFile(name: string): Promise<Uint8Array<ArrayBuffer>> {
  return bytesByName.get(name) ?? callWorker('readFile', registerPath(name));
}

/** The `unix-none` VFS is the worker's in-memory file system. */
export const wasmDatabaseFileStore: DatabaseFileStore = {
  getPath: (name) => `file:${registerPath(name)}?vfs=unix-none`,
  openDatabase: (name) => ({
    executeStatement: (sql, parameters = []) =>
      callWorker('executeFileStatement', registerPath(name), sql, parameters),
    closeConnection: () => callWorker('closeFileConnection', registerPath(name)),
  }),
  async importFile(name, file) {
    bytesByName.set(name, await file.readBytes());
    await callWorker('writeFile', registerPath(name), bytesByName.get(name));
  },
  exportFile: async (name) => URL.createObjectURL(new Blob([await readFile(name)])),
  readTail: async (name, byteCount) => (await readFile(name)).slice(-byteCount),
  async writeTail(name, tail, offsetFromEnd) {
    const bytes = await readFile(name);
    const head = bytes.subarray(0, bytes.length - offsetFromEnd);
    bytesByName.set(name, new Uint8Array(concatBytes(head, tail)));
  },
  computeMd5: async (name) => bytesToHex(md5(await readFile(name))),
  async deleteAllFiles() {
    bytesByName.clear();
    for (const path of usedPaths) await callWorker('writeFile', path, new Uint8Array());
  },
};
