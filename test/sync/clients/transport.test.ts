import { inspect } from 'node:util';
import { getSiteRoot } from '../../../src/sync/clients/endpoints';
import { SERVICES } from '../../../src/sync/serviceTypes';
import { createClientFixture } from './clientFixture';

test.each([
  [400, 'rejected'],
  [401, 'authentication'],
  [403, 'forbidden'],
  [404, 'invalidResponse'],
  [429, 'rateLimited'],
  [500, 'unreachable'],
  [503, 'unreachable'],
])('maps status %i to %s', async (status, code) => {
  const { client, setRoute } = createClientFixture({ type: 'feedbin' });
  setRoute('https://api.feedbin.com/v2/authentication.json', { status });

  await expect(client.login()).rejects.toMatchObject({ code });
});

describe.each(Object.keys(SERVICES))('%s', (type) => {
  test('reports a network failure as unreachable, without the password', async () => {
    const { client } = createClientFixture({ type, password: 'hunter2' });

    const error = await client.login().catch((reason) => reason);

    expect(error.code).toBe('unreachable');
    expect(inspect(error, { depth: null })).not.toContain('hunter2');
  });

  test('edits subscriptions exactly if its description says so', () => {
    const { client } = createClientFixture({ type });

    expect('subscriptions' in client).toBe(SERVICES[type].canEditSubscriptions);
  });
});

test.each([
  '',
  '/i',
  '/unread',
  '/api',
  '/fever',
  '/api/fever.php',
  '/api/greader.php',
  '/api/greader.php/reader/api/0',
  '/reader/api/0',
  '/apps/news',
  '/index.php/apps/news/api/v1-3',
])('finds the site root of an address that ends in "%s"', (path) => {
  expect(getSiteRoot(`https://home.test/rss${path}`)).toBe('https://home.test/rss');
});

test('does not take a host name for an API path', () => {
  expect(getSiteRoot('http://fever')).toBe('http://fever');
});
