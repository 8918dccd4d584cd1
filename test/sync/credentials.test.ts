import { parseCredentials } from '../../src/sync/credentials';

const FIELDS = { serverUrl: 'reader.test', username: 'ada', password: 'secret' };

test.each([
  ['reader.test', 'https://reader.test'],
  [' HTTPS://Reader.test/rss/ ', 'https://reader.test/rss'],
  ['http://nas.test:8080/fever/?api', 'http://nas.test:8080/fever'],
  ['https://ada:secret@reader.test/#top', 'https://reader.test'],
])('reads the address "%s" as %s', (serverUrl, expectedUrl) => {
  expect(parseCredentials('fever', { ...FIELDS, serverUrl }).data?.serverUrl).toBe(expectedUrl);
});

test.each([
  ['serverUrl', ''],
  ['serverUrl', 'ftp://reader.test'],
  ['serverUrl', 'not an address'],
  ['username', '  '],
  ['password', ''],
])('reports one error for the %s "%s"', (name, value) => {
  const { error } = parseCredentials('miniflux', { ...FIELDS, [name]: value });

  expect(error?.issues).toMatchObject([{ path: [name] }]);
});

test('needs no address for a hosted service', () => {
  expect(parseCredentials('feedbin', { ...FIELDS, serverUrl: '' }).data?.serverUrl).toBeNull();
});

test('trims the user name but not the password', () => {
  const { data } = parseCredentials('freshRss', { ...FIELDS, username: 'ada ', password: ' x ' });

  expect(data).toMatchObject({ username: 'ada', password: ' x ' });
});
