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
