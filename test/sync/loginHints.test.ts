import { getLoginHint } from '../../src/sync/getLoginHint';
import { SyncError } from '../../src/sync/syncError';

const FIELDS = { serverUrl: 'https://reader.test', username: 'ada', password: 'secret' };

test.each([
  ['unreachable', { serverUrl: 'nas.test:8080' }, expect.stringContaining('http://')],
  ['unreachable', {}, null],
  ['authentication', { username: 'ada@harbor.test' }, expect.stringContaining('user name')],
  ['authentication', {}, null],
])('gives the hint for the error %s with the fields %j', (code, fields, expectedHint) => {
  const error = new SyncError(code, 'Injected fault');

  expect(getLoginHint(error, 'freshRss', { ...FIELDS, ...fields })).toEqual(expectedHint);
});
