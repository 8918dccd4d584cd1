import type { SqlDriver, SqlValue } from '../../src/database/sqlDriver';

type WorkerResponse = { rows: SqlValue[][] } | { errorMessage: string };

export function createWasmSqlDriver(): SqlDriver {
  const worker = new Worker('/sqliteWorker.mjs', { type: 'module' });
  return {
    executeStatement: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        const channel = new MessageChannel();
        channel.port1.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
          channel.port1.close();
          if ('rows' in data) resolve(data.rows);
          else reject(new Error(data.errorMessage));
        };
        worker.postMessage({ sql, parameters }, [channel.port2]);
      }),
  };
}
