import { listBodyTexts } from './narrationFixture';
import { buildLink, listClosingTexts, listMiddleTexts, OPENING } from './storyFixture';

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
  'Get over here!',
  'Next.',
  'See what the compiler does here.',
  'Also read the label before you pour.',
  'Updated: Police made an arrest.',
  'Subscribe to the channel to receive each message.',
  'Sources: two officials confirmed that the deal is off.',
  'Related: I have never trusted a timetable since then.',
  'Exhibit 1: the mayor never boarded.',
])('keeps %j, which resembles boilerplate', (text) => {
  expect(listMiddleTexts(`<p>${text}</p>`).join(' ')).toBe(text);
});

test.each([
  'The win came courtesy of Marsh.',
  'Last year it bought Getty Images.',
  'Then we all went home for tea',
  'Wind is the main source: it makes half of the power.',
])('keeps %j under a picture', (text) => {
  expect(listMiddleTexts(`<img src="/pier.png"><p>${text}</p>`)).toEqual([text]);
});

test.each([
  ['Comments', '<p>Each starts with a hash.</p>'],
  ['Sources', '<ul><li>Spinach</li></ul>'],
  ['Why trust science?', '<p>It corrects itself.</p>'],
  ['10 comments to avoid at sea', '<p>The first is about whistling.</p>'],
  ['Up next', '<p>Ayr hosts Troon in round 3.</p>'],
  ['Borrowing and references', '<p>There are two kinds.</p>'],
])('keeps the section %j of a guide', (heading, html) => {
  expect(listMiddleTexts(`<h2>${heading}</h2>${html}`)[0]).toBe(heading);
});

test.each([
  ['a verdict', '<p>Verdict: Buy it</p>'],
  ['the history of a book', '<p>First published in 1851, the novel sold poorly.</p>'],
  ['a finding', '<p>The results do not necessarily reflect conditions at sea.</p>'],
  ['a report of advice', '<p>He was not given any legal advice.</p>'],
  ['a route', '<p>The island can be reached by ferry.</p>'],
  ['a step of a pattern', '<p>Pin it to the lining and sew.</p>'],
  ['advice to donate', '<p>Consider donating old coats to a shelter.</p>'],
  ['an invitation', '<p>Join us on Friday for a talk on tides.</p>'],
  ['news of affiliate links', '<p>The extension replaced affiliate links with its own.</p>'],
  ['the origin of a report', '<p>This report was published by the coastguard on Monday.</p>'],
  ['the author of a book', '<p>Written by Ada Marsh in 1913, the novel sold poorly.</p>'],
  [
    'a year in italics',
    '<p><em>By 1950 the pier was gone, and we never sailed from that harbor again.</em></p>',
  ],
  ['a section on a town', '<h2>About Troon</h2><p>Troon has had a harbor for two centuries.</p>'],
  ['a section on a feature', '<h2>Contacts</h2><p>The app finally merges duplicates.</p>'],
  ['a dedication', '<p>Dedicated to Ada</p>'],
  ['a short statement', '<p>Never again</p>'],
  ['the advice of a review', '<p>Buy this book.</p>'],
  [
    'the notice of a release',
    `<p>Download ${buildLink('version 2.1')} from the releases page.</p>`,
  ],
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
  ['de', 'Nehmen Sie sofort Kontakt zu Ihrem Arzt auf.'],
  ['nl', 'Neem contact op met je huisarts.'],
  ['fr', 'Connectez-vous à votre routeur.'],
  ['hi', 'वह घर चला गया।'],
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

test.each([
  ['a recommendation', `Read ${buildLink('Moby Dick', 'books.test')}.`],
  ['a claim with a source', `Older boats got the sail too, as I outlined ${buildLink('here')}.`],
  ['a report with a source', `He admitted the fraud ${buildLink('here', 'court.test')}.`],
  ['an arrival', `The new ${buildLink('ferry is here')}.`],
  ['a short sentence', buildLink('It did not go well.')],
  ['an entry of a plan', `Monday: ${buildLink('Roast cod with lemon and herbs')}`],
])('keeps %s despite its link', (_name, html) => {
  expect(listMiddleTexts(`<p>${html}</p>`)).not.toEqual([]);
});

test('keeps a term in parentheses after a link', () => {
  const html = `<p>The ${buildLink('inventory')} counts emissions (sources).</p>`;

  expect(listMiddleTexts(html)).toEqual(['The inventory counts emissions (sources).']);
});

test('keeps an answer in italics under a picture', () => {
  const html = '<p>Who lives here?</p><img src="/barge.png"><p><em>Ada and her cat</em></p>';

  expect(listMiddleTexts(html).at(-1)).toBe('Ada and her cat');
});

test('keeps the linked names that complete a sentence', () => {
  const html = `<p>In the winter the ferry calls at only two ports:</p><ul><li>${buildLink('Ayr')}</li><li>${buildLink('Oban')}</li></ul>`;

  expect(listClosingTexts(html).slice(1)).toEqual(['Ayr', 'Oban']);
});

test.each(['Deadline: 15 March 2026', 'Price: 15.50', 'Happy birthday to us'])(
  'keeps the first line %j',
  (text) => {
    expect(listBodyTexts(`<p>${text}</p><p>${OPENING[0]}</p>`)).toHaveLength(2);
  },
);

test.each([
  '<p>N</p>',
  '<p>N.</p>',
  '<h2>N</h2>',
  '<p><b>N</b></p>',
  '<img src="/N.png"><p><em>N</em></p>',
])('keeps the section numbers of the form %s', (template) => {
  const html = ['1', '2', '3', '4']
    .map((number) => `${template.replaceAll('N', number)}<p>It rained on day ${number}.</p>`)
    .join('');

  expect(listMiddleTexts(html)).toHaveLength(8);
});

test('keeps the last answer of an interview', () => {
  const html = '<p>Who?</p><p>Ada</p><p>Since when?</p><p>May</p><p>Where?</p><p>Troon</p>';

  expect(listClosingTexts(html).at(-1)).toBe('Troon');
});

test('keeps a summary that names an offer', () => {
  const html = `<p><b>TL;DR:</b> Get a ${buildLink('season ticket')} for 40% off today.</p>`;

  expect(listMiddleTexts(html)).toHaveLength(1);
});

test('keeps the names of sections that complete a sentence', () => {
  const names = ['Fog', 'Fares', 'Trains'];
  const items = names.map((name) => `<li>${buildLink(name)}</li>`).join('');
  const sections = names.map((name) => `<h2>${name}</h2><p>On ${name}.</p>`).join('');
  const html = `<p>Three things decide whether a crossing is on time:</p><ul>${items}</ul>${sections}`;

  expect(listMiddleTexts(html).slice(1, 4)).toEqual(names);
});
