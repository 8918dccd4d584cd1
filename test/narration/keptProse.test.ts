import { buildLink, listClosingTexts, listMiddleTexts } from './storyFixture';

test.each([
  'Images by the telescope show a ring of dust.',
  'Reporting by the paper led to two arrests.',
  'Directed by a newcomer, the film is a triumph.',
  'Buy now, pay later loans have tripled.',
  'Photos: The app now sorts them by date.',
  'Credit: Lenders check your score first.',
  'Harbor FC, founded in 1905, won again.',
  'The shares fell after the jump in fuel prices.',
  'Skip ahead a decade, and the pier was gone.',
  'Scroll down to the Privacy section and turn off tracking.',
  'Click the link in the email to confirm your account.',
  'Shoppers who use the coupon code spend more.',
])('keeps %j, which resembles boilerplate', (text) => {
  expect(listMiddleTexts(`<p>${text}</p>`).join(' ')).toBe(text);
});

test.each([
  'The win came courtesy of a late penalty.',
  'Wind is the main source: it makes half of the power.',
])('keeps %j under a picture', (text) => {
  expect(listMiddleTexts(`<img src="/pier.png"><p>${text}</p>`)).toEqual([text]);
});

test.each([
  ['Comments', '<p>Each starts with a hash.</p>'],
  ['Sources', '<ul><li>Spinach</li></ul>'],
  ['Borrowing and references', '<p>There are two kinds.</p>'],
])('keeps the section %j of a guide', (heading, html) => {
  expect(listMiddleTexts(`<h2>${heading}</h2>${html}`)[0]).toBe(heading);
});

test.each([
  ['a cause', '<p>High winds also contributed.</p>'],
  [
    'a line in italics',
    '<p><em>The fog never lifted that winter, and nobody in Ayr ever spoke of it.</em></p>',
  ],
  ['a section on a disclosure', '<h2>Responsible disclosure</h2><p>It was fixed in a day.</p>'],
  ['a section on permissions', '<h2>Permissions</h2><p>The app asks for the camera.</p>'],
])('keeps %s at the end of a story', (_name, html) => {
  expect(listClosingTexts(html)).not.toEqual([]);
});

test('keeps an entry of a numbered series that is a pitch', () => {
  const html =
    '<h2>1. Rope</h2><p>At Harbor Boats, we offer the best.</p><h2>2. Oars</h2><p>Take two.</p>';

  expect(listMiddleTexts(html)).toContain('At Harbor Boats, we offer the best.');
});

test('keeps the linked headlines of a roundup', () => {
  const html = ['ayr', 'oban', 'troon']
    .map((port) => buildLink(`Why the night ferry to ${port} is always late`, `${port}.test`))
    .map((link, index) => `<p>${link}</p><p>It gives ${index + 2} reasons.</p>`)
    .join('');

  expect(listMiddleTexts(html)).toHaveLength(6);
});

test('keeps a linked product with its price', () => {
  const html = `<p>${buildLink('Gull dinghy with two oars and a cover: $499')}</p>`;

  expect(listMiddleTexts(html)).toHaveLength(1);
});
