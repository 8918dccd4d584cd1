import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import { PASSWORD, startService } from './startService';

/** Runs the binary at `MINIFLUX_BINARY` on loopback, with a temporary database. */
export async function startMiniflux() {
  const binaryPath = process.env.MINIFLUX_BINARY;
  if (!binaryPath) throw new Error('Set MINIFLUX_BINARY to the path of a Miniflux executable');
  const { url, runSql, stop } = await startService('/healthcheck', (context) => {
    const parameters = Object.entries(context.connection).map(
      ([name, value]) => `${name}='${value}'`,
    );
    return spawn(binaryPath, {
      stdio: 'ignore',
      env: {
        DATABASE_URL: `${parameters.join(' ')} sslmode=disable`,
        LISTEN_ADDR: new URL(context.url).host,
        BASE_URL: context.url,
        RUN_MIGRATIONS: '1',
        DISABLE_SCHEDULER_SERVICE: '1',
        CREATE_ADMIN: '1',
        ADMIN_USERNAME: 'admin',
        ADMIN_PASSWORD: PASSWORD,
      },
    });
  });
  runSql('create extension pgcrypto');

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
      `update integrations set
         fever_enabled = true, fever_username = '${username}',
         fever_token = md5('${username}:${PASSWORD}'),
         googlereader_enabled = true, googlereader_username = '${username}',
         googlereader_password = crypt('${PASSWORD}', gen_salt('bf'))
       where user_id = ${data.id}`,
    );
    return { username, api: createApiClient(username) };
  }

  return { url, createUser, stop };
}
