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
  'It is hard to keep reading when you are tired.',
  'We use cookies to store the session.',
  'You should leave a comment above a hard function.',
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
  ['a verdict', '<p>Verdict: Buy it</p>'],
  ['the history of a book', '<p>First published in 1851, the novel sold poorly.</p>'],
  ['a finding', '<p>The results do not necessarily reflect conditions at sea.</p>'],
  ['a report of advice', '<p>He was not given any legal advice.</p>'],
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

test.each([
  ['de', 'Der Bericht wurde am Montag veröffentlicht.'],
  ['de', 'Das Gespräch führte zu keinem Ergebnis.'],
  ['de', 'Die Gemeinde hat ein Spendenkonto eingerichtet.'],
  ['es', 'El grupo difundió el vídeo en su canal de Telegram.'],
])('keeps a last sentence in the language %s: %j', (language, text) => {
  expect(listClosingTexts(`<p>${text}</p>`, language)).toEqual([text]);
});

test('keeps a conclusion that compares the publisher with its rivals', () => {
  const text = 'Tools like Harbor Boats or Gull suit you at first, and Tern or Skua later.';

  expect(listClosingTexts(`<h2>1. Harbor Boats</h2><p>${text}</p>`).at(-1)).toBe(text);
});

test('keeps the linked winner of an award', () => {
  const html = `<p>Best overall: ${buildLink('Gull Pro Max Light Dinghy')}</p>`;

  expect(listMiddleTexts(html)).toHaveLength(1);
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
