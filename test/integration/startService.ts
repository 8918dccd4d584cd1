import { type ChildProcess, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import axios from 'axios';
import { startLoopbackServer } from './startLoopbackServer';

export const PASSWORD = 'integration-test';

const MAX_HEALTH_CHECK_COUNT = 250;
const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgresql://';

export interface ServiceContext {
  url: string;
  connection: Record<'host' | 'port' | 'user' | 'password' | 'dbname', string>;
  /** Returns the rows of the result, one a line. */
  runSql(commands: string): string;
}

function runSql(databaseName: string, commands: string): string {
  const url = Object.assign(new URL(CLUSTER_URL), { pathname: `/${databaseName}` });
  const options = [
    '--no-psqlrc',
    '--quiet',
    '--tuples-only',
    '--no-align',
    '--set=ON_ERROR_STOP=1',
  ];
  return execFileSync('psql', [...options, url.href], {
    input: commands,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();
}

async function waitUntilHealthy(url: string): Promise<void> {
  for (let checkCount = 1; ; checkCount += 1) {
    try {
      await axios.get(url, { proxy: false });
      return;
    } catch (error) {
      if (checkCount === MAX_HEALTH_CHECK_COUNT) throw error;
      await delay(100);
    }
  }
}

/** Runs the process of `spawnServer` on a free loopback port, with a temporary database. */
export async function startService(
  healthPath: string,
  spawnServer: (context: ServiceContext) => ChildProcess,
) {
  const dbname = `earshot_sync_${randomBytes(6).toString('hex')}`;
  runSql('postgres', `create database ${dbname}`);
  // The services' drivers do not default to the local socket, so psql resolves the address.
  const [host = '', port = '', user = ''] = runSql(dbname, '\\echo :HOST :PORT :USER').split(' ');
  const password = decodeURIComponent(new URL(CLUSTER_URL).password);
  const { url, stop: releasePort } = await startLoopbackServer();
  await releasePort();
  const context: ServiceContext = {
    url,
    connection: { host, port, user, password, dbname },
    runSql: (commands) => runSql(dbname, commands),
  };
  let child: ChildProcess | undefined;
  let exited: Promise<unknown> = Promise.resolve();

  async function stop(): Promise<void> {
    child?.kill();
    await exited.finally(() => runSql('postgres', `drop database ${dbname} with (force)`));
  }

  try {
    child = spawnServer(context);
    exited = once(child, 'exit');
    await waitUntilHealthy(url + healthPath);
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...context, stop };
}
