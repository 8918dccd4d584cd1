import { getUrlKey, normalizePageUrl } from '../../src/utils/urlKeys';

const URL = 'https://harbor.test/a?id=1&page=2';

test.each([
  'http://harbor.test/a?id=1&page=2',
  'https://www.harbor.test/a/?id=1&page=2',
  'https://ada:secret@harbor.test/a?page=2&id=1',
  'https://harbor.test/a?utm_source=rss&id=1&fbclid=x&page=2',
  'https://harbor.test/a?id=1&page=2#ref=rss',
])('%s is a variant of the same address', (variant) => {
  expect(getUrlKey(variant)).toBe(getUrlKey(URL));
});

test.each([
  'https://harbor.test/a?id=2&page=2',
  'https://harbor.test/A?id=1&page=2',
  'https://news.harbor.test/a?id=1&page=2',
  'https://harbor.test/a?id=1&page=2&source=archive',
  'https://harbor.test/a?id=1&page=2#post-7',
])('%s is another address', (otherUrl) => {
  expect(getUrlKey(otherUrl)).not.toBe(getUrlKey(URL));
});

test('keeps the other parameters of a shared page as they were written', () => {
  expect(normalizePageUrl('https://a.test/?utm_medium=a&q=b%20c&12&fbclid=d')).toBe(
    'https://a.test/?q=b%20c&12',
  );
});
