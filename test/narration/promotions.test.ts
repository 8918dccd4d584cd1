import { listBodyTexts } from './narrationFixture';

const BODY_SENTENCES = [1, 2, 3, 4, 5].map((number) => `Ferry ${number} left the pier on time.`);
const BODY = BODY_SENTENCES.map((sentence) => `<p>${sentence}</p>`).join('');
const STORY = { sourceHost: 'harborboats.test' };

function listOpeningTexts(html: string) {
  return listBodyTexts(html + BODY, STORY).slice(0, -BODY_SENTENCES.length);
}

function listClosingTexts(html: string) {
  return listBodyTexts(BODY + html, STORY).slice(BODY_SENTENCES.length);
}

test.each([
  'Need a boat? Contact us for a price.',
  'For more on knots, see <a href="/knots">our guide</a>.',
  '<a href="/demo">Book a demo</a> to see it sail.',
  'Get started for free',
])('omits the request %j', (html) => {
  expect(listOpeningTexts(`<p>${html}</p>`)).toEqual([]);
});

test.each([
  'Try my method first.',
  'Download the chart from <a href="/charts">the archive</a>.',
  'For example, <a href="/a">Quay Market</a> has stalls, shop fronts and cafés.',
])('keeps the instruction or statement %j', (html) => {
  expect(listOpeningTexts(`<p>${html}</p>`)).toHaveLength(1);
});

test('keeps a request in a quote', () => {
  expect(listOpeningTexts('<blockquote>Call us if you see it.</blockquote>')).toHaveLength(1);
});

test('keeps the prose before a request', () => {
  const html = '<p>Fog is common. Learn more about <a href="/fog">fog</a>.</p>';

  expect(listOpeningTexts(html)).toEqual(['Fog is common.']);
});

test('omits a closing pitch with its heading', () => {
  const html =
    '<h2>Set sail</h2><p>Harbor Boats has the boat for you.</p><p>Book <a href="https://harborboats.test/trips">a trip</a> today!</p>';

  expect(listClosingTexts(html)).toEqual([]);
});

test('omits the sentence that refers to a closing request', () => {
  expect(listClosingTexts('<p>Try <a href="/app">our app</a>. It has every tide.</p>')).toEqual([]);
});

test('keeps the conclusion before a pitch', () => {
  const html = '<p>Fog lifts. Our team can guide you. Contact us today.</p>';

  expect(listClosingTexts(html)).toEqual(['Fog lifts.']);
});

test.each([
  'If you are struggling, call 800-555-0100 now.',
  'Contact <a href="https://coastguard.test/">the coastguard</a> if you saw the boat.',
])('keeps the closing advice %j', (html) => {
  expect(listClosingTexts(`<p>${html}</p>`)).toHaveLength(1);
});

test.each([
  '<em>Ada Marsh teaches navigation at Coast College and lives on a barge.</em>',
  'About the author: Ada Marsh teaches navigation.',
  '*Fares are those of the winter season and can change without any notice.',
  'These guides can take things further:',
])('omits the closing note %j', (html) => {
  expect(listClosingTexts(`<p>${html}</p>`)).toEqual([]);
});

test('keeps a closing correction in italics', () => {
  const correction = 'Correction: an earlier version gave the wrong name for the pier.';

  expect(listClosingTexts(`<p><em>${correction}</em></p>`)).toEqual([correction]);
});

test.each([
  'Ada Marsh contributed to this report.',
  'The views expressed are those of the author.',
  'Nothing here is financial advice or a substitute for professional advice.',
  'We are here to get you afloat.',
  'Harbor Boats offers moorings on three piers.',
  'Ada Marsh is a senior shipping reporter. She lives on a barge.',
  'Ready to cast off?',
])('omits %j only at the end of a story', (html) => {
  const middleTexts = listBodyTexts(
    `${BODY}<p>${html}</p>${BODY.replaceAll('Ferry', 'Tug')}`,
    STORY,
  );

  expect(listClosingTexts(`<p>Tugs followed.</p><p>${html}</p>`)).toEqual(['Tugs followed.']);
  expect(middleTexts.join(' ')).toContain(html);
});

test.each([
  ['de', 'Abonnieren Sie jetzt unseren Hafen-Newsletter.'],
  ['fr', 'Abonnez-vous pour ne rien manquer du port.'],
  ['es', 'Suscríbete para recibir las mareas.'],
  ['it', 'Iscriviti per ricevere le maree.'],
  ['pt', 'Inscreva-se para receber as marés.'],
  ['nl', 'Volg ons voor het laatste havennieuws.'],
])('omits a closing appeal in the language %s', (language, text) => {
  expect(listBodyTexts(`${BODY}<p>${text}</p>`, { ...STORY, language })).toEqual(BODY_SENTENCES);
});

test.each([
  '“Follow us to the pier,” the guide shouted.',
  'Contact us if you saw the boat, police urged.',
  'Call your doctor today.',
  'We hope that you never meet such fog.',
])('keeps the closing prose %j', (html) => {
  expect(listClosingTexts(`<p>${html}</p>`)).toHaveLength(1);
});

test('keeps the profession of a person in the story', () => {
  const html = '<p>Marsh missed the last one.</p><p>Ada Marsh is a travel writer.</p>';

  expect(listClosingTexts(html)).toHaveLength(2);
});

test('omits a pitch that precedes the frequent questions', () => {
  const questions = '<h2>FAQ</h2><p>Is it wet?</p><p>Often.</p><p>Is it cold?</p><p>Always.</p>';

  expect(listClosingTexts(`<p>Our team can guide you.</p>${questions}`)).toHaveLength(5);
});

test('resumes the story after a promotional box', () => {
  const box = '<h3>Try Harbor Boats</h3><p>No credit card required</p>';

  expect(listOpeningTexts(`${box}<p>Fog came.</p><h2>Ferries</h2>`)).toEqual([
    'Fog came.',
    'Ferries',
  ]);
});

test('keeps the publisher as an entry of its own ranking', () => {
  const html = '<h2>1. Harbor Boats</h2><p>Harbor Boats offers the most moorings.</p>';

  expect(listOpeningTexts(html).at(-1)).toBe('Harbor Boats offers the most moorings.');
});

test('omits a pointer in parentheses', () => {
  const html = '<p>Tie a bowline (see <a href="/knots">our knot guide</a>) at the stern.</p>';

  expect(listOpeningTexts(html)).toEqual(['Tie a bowline at the stern.']);
});

test.each([
  'Harbor Boats can help you to find a mooring.',
  'Worth a look: <a href="https://harborboats.test/b">Why the night ferry is late</a>',
  '>> The <a href="https://harborboats.test/b">fare finder</a> has every route.',
])('omits the cross-promotion %j', (html) => {
  expect(listOpeningTexts(`<p>${html}</p>`)).toEqual([]);
});

test('keeps what a story about the publisher says of it', () => {
  const text = 'Harbor Boats offers moorings on three piers.';
  const story = { ...STORY, title: 'Harbor Boats opens a pier' };

  expect(listBodyTexts(`${BODY}<p>${text}</p>`, story).at(-1)).toBe(text);
});

test('keeps the description of a product that resembles a biography', () => {
  expect(
    listClosingTexts('<p>Tugs followed.</p><p>Quaylock is a password manager.</p>'),
  ).toHaveLength(2);
});

test('omits a pitch that several other promotions separate from the end', () => {
  const texts = [
    'Our team can guide you.',
    'Follow us on Mastodon.',
    'Leave a comment.',
    'Donate today.',
  ];

  expect(listClosingTexts(`<p>${texts.join('</p><p>')}</p>`)).toEqual([]);
});

test('keeps a pointer that the next sentence refers to', () => {
  const html =
    '<p>See <a href="/knots">our guide</a> to the bowline and the hitch. Both hold well.</p>';

  expect(listOpeningTexts(html)).toHaveLength(2);
});

test.each(['-', 'our ', 'if a, ', '(see ', 'At Ayr '])('narrates a long run of %j', (token) => {
  const html = `<p>Fog ${token.repeat(5000)}came.</p>`;

  expect(listBodyTexts(BODY + html, STORY)).toEqual(expect.arrayContaining(BODY_SENTENCES));
});

test('omits a sentence that ends with a link named "here"', () => {
  const html = '<p>Fog came. If you sail often, the tide table is <a href="/tides">here</a>.</p>';

  expect(listOpeningTexts(html)).toEqual(['Fog came.']);
});
