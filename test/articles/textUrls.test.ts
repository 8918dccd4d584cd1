import { findFirstUrl } from '../../src/articles/textUrls';

test.each([
  ['Night trains\nhttps://a.test/x?id=1&page=2 via https://b.test', 'https://a.test/x?id=1&page=2'],
  ['Have you seen https://a.test/x?', 'https://a.test/x'],
  ['Good read (https://a.test/x).', 'https://a.test/x'],
  ['See https://a.test/Mercury_(planet).', 'https://a.test/Mercury_(planet)'],
  ['https://a.test/Harbor_Inc.', 'https://a.test/Harbor_Inc.'],
  ['“HTTPS://A.TEST/x”', 'https://a.test/x'],
  ['看这个https://a.test/x。很好', 'https://a.test/x'],
  ['javascript:alert(1)', null],
])('finds the URL in %j', (text, expectedUrl) => {
  expect(findFirstUrl(text)).toBe(expectedUrl);
});
