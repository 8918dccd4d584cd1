import { parseTypedUrl } from '../../src/utils/urls';

test.each([
  ['harbor.test', 'https://harbor.test/'],
  ['  harbor.test/feed ', 'https://harbor.test/feed'],
  ['harbor.test:8080/feed', 'https://harbor.test:8080/feed'],
  ['HTTP://Harbor.test', 'http://harbor.test/'],
  ['ftp://harbor.test', null],
  ['javascript:alert(1)', null],
  ['two words', null],
  ['', null],
])('parses "%s" as %s', (input, expectedUrl) => {
  expect(parseTypedUrl(input)).toBe(expectedUrl);
});
