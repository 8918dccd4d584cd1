import fc from 'fast-check';
import { parseTypedUrl, resolveHttpUrl } from '../../src/utils/urls';

test.each([
  ['harbor.test', 'https://harbor.test/'],
  ['  harbor.test/feed ', 'https://harbor.test/feed'],
  ['harbor.test:8080/feed', 'https://harbor.test:8080/feed'],
  ['HTTP://Harbor.test', 'http://harbor.test/'],
  ['podcast://harbor.test/show', 'https://harbor.test/show'],
  ['feed:http://harbor.test/rss', 'http://harbor.test/rss'],
  ['ftp://harbor.test', null],
  ['javascript:alert(1)', null],
  ['two words', null],
  ['', null],
])('parses "%s" as %s', (input, expectedUrl) => {
  expect(parseTypedUrl(input)).toBe(expectedUrl);
});

test('normalizes an absolute URL exactly as the URL parser does', () => {
  const origins = fc.constantFrom('https://harbor.test', 'https://Harbor.test', 'http://10.1');
  const tokens = fc.oneof(
    fc.constantFrom('/', '/.', '/..', '/%2e', '/%2E.', '?', '#', ':443', 'é'),
    fc.string({ maxLength: 1 }),
  );
  const urls = fc
    .tuple(origins, fc.constantFrom('', '/'), fc.string({ unit: tokens, maxLength: 4 }))
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(urls, (url) => resolveHttpUrl(url) === (URL.parse(url)?.href ?? null)),
    { seed: 1, numRuns: 5000 },
  );
});
