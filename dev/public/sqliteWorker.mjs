// Metro cannot bundle sqlite-wasm, and its persistent storage is available only in a worker.
import initializeSqlite from './sqlite/sqlite3.mjs';

const DATABASE_PATH = '/earshot.db';

/** Resolves once no other tab has the database open. The lock is held until this worker ends. */
function acquireDatabaseLock() {
  return new Promise((resolve) => {
    navigator.locks.request('database', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

function openLibrary(pool) {
  const database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
  // This storage has no shared memory, so write-ahead logging needs an exclusive lock.
  database.exec('PRAGMA main.locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
  // In a private window, each page that is written is a message to another process.
  database.exec('PRAGMA page_size = 16384');
  return database;
}

function selectRows(connection, sql, parameters) {
  return connection.selectArrays(sql, parameters.length > 0 ? parameters : undefined);
}

async function createOperations() {
  await acquireDatabaseLock();
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs();
  let database = openLibrary(pool);
  const fileConnections = new Map();

  return {
    executeStatement: (sql, parameters) => selectRows(database, sql, parameters),
    /** Replaces the library with an empty database, and returns the old file's bytes. */
    removeDatabase() {
      database.close();
      const bytes = pool.exportFile(DATABASE_PATH);
      pool.getFileNames().forEach((path) => pool.unlink(path));
      database = openLibrary(pool);
      return bytes;
    },
    executeFileStatement(path, sql, parameters) {
      if (!fileConnections.has(path)) {
        fileConnections.set(path, new sqlite.oo1.DB(path, 'c', 'unix-none'));
      }
      return selectRows(fileConnections.get(path), sql, parameters);
    },
    closeFileConnection(path) {
      fileConnections.get(path)?.close();
      fileConnections.delete(path);
    },
    writeFile: (path, bytes) => sqlite.capi.sqlite3_js_posix_create_file(path, bytes),
    readFile(path) {
      const fileDatabase = new sqlite.oo1.DB(path, 'r', 'unix-none');
      const bytes = sqlite.capi.sqlite3_js_db_export(fileDatabase);
      fileDatabase.close();
      return bytes;
    },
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
