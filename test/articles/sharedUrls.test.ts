import { normalizePageUrl } from '../../src/articles/sharedUrls';

test('keeps the other parameters of a page as they were written', () => {
  expect(normalizePageUrl('https://a.test/?utm_medium=a&q=b%20c&12&fbclid=d')).toBe(
    'https://a.test/?q=b%20c&12',
  );
});
