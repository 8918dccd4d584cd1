import { createClientFixture } from './clientFixture';

const ACCEPTED_LOGIN = { body: { auth: 1 } };

function createRedirectFixture(status: number, location: string, origin = 'https://reader.test') {
  const serverUrl = `${origin}/api/fever.php`;
  const fixture = createClientFixture({ type: 'fever', serverUrl });
  fixture.setRoute('https://reader.test/p/api/fever.php', { status: 404 });
  fixture.setRoute(new URL(location, origin).href, ACCEPTED_LOGIN);
  fixture.setRoute(serverUrl, { status, headers: { location } });
  fixture.setRoute(`${origin}/fever/`, { status: 404 });
  return fixture;
}

describe.each([301, 302, 303, 307, 308])('status %i', (status) => {
  test.each(['https://other.test/api', 'https://reader.test:8443/api', 'http://reader.test/api'])(
    'is not followed to %s',
    async (location) => {
      const { client, requests } = createRedirectFixture(status, location);

      await expect(client.login()).rejects.toThrow('The server redirects to another site');

      expect(requests.map(({ url }) => url.href)).not.toContain(location);
    },
  );
});

test.each([301, 307, 308])('repeats the login after a %i from http to https', async (status) => {
  const location = 'https://reader.test/api';
  const { client, requests } = createRedirectFixture(status, location, 'http://reader.test');

  await client.login();

  expect(requests[1]).toMatchObject({ method: 'POST', body: requests[0].body });
});

test.each([302, 303])('follows a %i on the same host with a GET', async (status) => {
  const { client, getLastRequest } = createRedirectFixture(status, '/result');

  await client.login();

  expect(getLastRequest()).toMatchObject({ method: 'GET', body: undefined });
});

test('reports a redirect loop as an invalid response', async () => {
  const { client } = createRedirectFixture(307, '/api/fever.php');

  await expect(client.login()).rejects.toMatchObject({ code: 'invalidResponse' });
});

test('tries the next endpoint after one that redirects to another host', async () => {
  const { client, setRoute, getLastRequest } = createRedirectFixture(302, 'https://sso.test/');
  setRoute('https://reader.test/fever/', ACCEPTED_LOGIN);

  await client.login();

  expect(getLastRequest().url.pathname).toBe('/fever/');
});
