// Metro cannot bundle sqlite-wasm, and its persistent storage is available only in a worker.
import initializeSqlite from './sqlite/sqlite3.mjs'; // eslint-disable-line import/no-unresolved

async function openDatabase() {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 });
  return new pool.OpfsSAHPoolDb('/earshot.db');
}

const connection = openDatabase();

self.onmessage = async ({ data: { sql, parameters }, ports: [responsePort] }) => {
  try {
    const database = await connection;
    const bind = parameters.length > 0 ? parameters : undefined;
    responsePort.postMessage({ rows: database.selectArrays(sql, bind) });
  } catch (error) {
    responsePort.postMessage({ errorMessage: error.message });
  }
};
