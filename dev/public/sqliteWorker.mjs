// Metro cannot bundle sqlite-wasm, and its persistent storage is available only in a worker.
import initializeSqlite from './sqlite/sqlite3.mjs';

/** Resolves once no other tab has the database open. The lock is held until this worker ends. */
function acquireDatabaseLock() {
  return new Promise((resolve) => {
    navigator.locks.request('database', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function createOperations() {
  await acquireDatabaseLock();
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs();
  const database = new pool.OpfsSAHPoolDb('/earshot.db');
  // This storage has no shared memory, so write-ahead logging needs an exclusive lock.
  database.exec('PRAGMA main.locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
  // In a private window, each page that is written is a message to another process.
  database.exec('PRAGMA page_size = 16384');
  const filePaths = new Set();

  function writeFile(path, bytes) {
    filePaths.add(path);
    sqlite.capi.sqlite3_js_posix_create_file(path, bytes);
  }

  return {
    writeFile,
    executeStatement: (sql, parameters) =>
      database.selectArrays(sql, parameters.length > 0 ? parameters : undefined),
    readFile(path) {
      filePaths.add(path);
      const fileDatabase = new sqlite.oo1.DB(path, 'r', 'unix-none');
      const bytes = sqlite.capi.sqlite3_js_db_export(fileDatabase);
      fileDatabase.close();
      return bytes;
    },
    truncateFiles: () => filePaths.forEach((path) => writeFile(path, new Uint8Array())),
  };
}

const operations = createOperations();

self.onmessage = async ({ data: { name, operands }, ports: [responsePort] }) => {
  try {
    responsePort.postMessage({ result: (await operations)[name](...operands) });
  } catch (error) {
    responsePort.postMessage({ errorMessage: error.message });
  }
};
