import axios from 'axios';
import { createSyncClient } from '../../../src/sync/clients/createSyncClient';

const LOGIN_BODIES = {
  fever: { auth: 1 },
  freshRss: 'Auth=ada/9f',
  tinyTinyRss: { status: 0, content: { session_id: 'k3y' } },
};

test.each([
  ['fever', '/i/index.php', '/api/fever.php'],
  ['fever', '/FreshRSS', '/FreshRSS/p/api/fever.php'],
  ['freshRss', '/p/i/index.php', '/p/api/greader.php'],
  ['freshRss', '/FreshRSS', '/FreshRSS/p/api/greader.php'],
  ['tinyTinyRss', '/tt-rss/prefs.php', '/tt-rss/api/'],
  ['tinyTinyRss', '/public.php', '/api/'],
  ['tinyTinyRss', '', '/tt-rss/api/'],
])('%s logs in from the path "%s" at %s', async (type, typedPath, apiPath) => {
  const adapter = async ({ url }) =>
    new URL(url).pathname.startsWith(apiPath)
      ? { status: 200, headers: {}, data: LOGIN_BODIES[type] }
      : { status: 404, headers: {} };
  const credentials = {
    type,
    serverUrl: `https://reader.test${typedPath}`,
    username: 'ada',
    password: 'secret',
  };
  const client = createSyncClient(credentials, axios.create({ adapter }));

  await expect(client.login()).resolves.toBeUndefined();
});
