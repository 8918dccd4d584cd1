import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import axios, { type AxiosInstance } from 'axios';
import { startLoopbackServer } from './startLoopbackServer';

export const PASSWORD = 'integration-test';

const STARTUP_TIMEOUT_MS = 25_000;
const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgresql://';

function runSql(databaseName: string, command: string): string {
  const url = Object.assign(new URL(CLUSTER_URL), { pathname: `/${databaseName}` });
  const options = ['--no-psqlrc', '--quiet', '--command', command];
  return execFileSync('psql', [...options, url.href], { encoding: 'utf8' }).trim();
}

/** Miniflux's driver does not default to the local socket, so psql resolves the address. */
function buildConnectionString(databaseName: string): string {
  const [host, port, user] = runSql(databaseName, '\\echo :HOST :PORT :USER').split(' ');
  const password = decodeURIComponent(new URL(CLUSTER_URL).password);
  return `host=${host} port=${port} user=${user} password='${password}' dbname=${databaseName} sslmode=disable`;
}

async function waitUntilHealthy(httpClient: AxiosInstance): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    try {
      await httpClient.get('/healthcheck');
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(100);
    }
  }
}

/** Runs the binary at `MINIFLUX_BINARY` on loopback, with a temporary database. */
export async function startMiniflux() {
  const binaryPath = process.env.MINIFLUX_BINARY;
  if (!binaryPath) throw new Error('Set MINIFLUX_BINARY to the path of a Miniflux executable');
  const databaseName = `earshot_miniflux_${randomBytes(6).toString('hex')}`;
  runSql('postgres', `create database ${databaseName}`);
  runSql(databaseName, 'create extension pgcrypto');

  const { url, stop: releasePort } = await startLoopbackServer();
  await releasePort();
  const child = spawn(binaryPath, {
    stdio: 'ignore',
    env: {
      DATABASE_URL: buildConnectionString(databaseName),
      LISTEN_ADDR: new URL(url).host,
      BASE_URL: url,
      RUN_MIGRATIONS: '1',
      DISABLE_SCHEDULER_SERVICE: '1',
      CREATE_ADMIN: '1',
      ADMIN_USERNAME: 'admin',
      ADMIN_PASSWORD: PASSWORD,
    },
  });
  const exited = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill();
    await exited.finally(() => runSql('postgres', `drop database ${databaseName} with (force)`));
  }

  function createApiClient(username: string): AxiosInstance {
    return axios.create({ baseURL: url, proxy: false, auth: { username, password: PASSWORD } });
  }

  /** Creates a user with the Fever and Google Reader APIs enabled. `api` is Miniflux's own API. */
  async function createUser() {
    const username = `user${randomBytes(4).toString('hex')}`;
    const { data } = await createApiClient('admin').post('/v1/users', {
      username,
      password: PASSWORD,
    });
    runSql(
      databaseName,
      `update integrations set
         fever_enabled = true, fever_username = '${username}',
         fever_token = md5('${username}:${PASSWORD}'),
         googlereader_enabled = true, googlereader_username = '${username}',
         googlereader_password = crypt('${PASSWORD}', gen_salt('bf'))
       where user_id = ${data.id}`,
    );
    return { username, api: createApiClient(username) };
  }

  try {
    await waitUntilHealthy(createApiClient('admin'));
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, createUser, stop };
}
