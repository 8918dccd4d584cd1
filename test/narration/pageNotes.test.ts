import { buildLink, listClosingTexts, listMiddleTexts } from './storyFixture';

test.each([
  ['navigation', 'Feel free to click on the headings below to reach a port.'],
  ['a pointer to a recipe card', 'All the amounts are in the recipe card below.'],
  ['a production note', 'This article was created using automation and checked by an editor.'],
  ['a consent notice', 'We need your consent to load this player.'],
  ['a coupon', 'Save a tenth using my discount code GULL.'],
  ['a button', `${buildLink('Find out if a season ticket suits you')}.`],
  ['a button without its link', 'Read about the oldest ferry >'],
  ['labelled links', `Relevant reviews: ${buildLink('The Gull')}, ${buildLink('The Tern')}`],
  ['the label of a source', buildLink('Source')],
  ['a cross-promotion', `<b>Cut your costs with ${buildLink('ten ways to sail for less')}.</b>`],
  ['a caption without its picture', 'The mayor opens the pier. (AP Photo/Ada Marsh)'],
  ['a short referral', `Compare the two with this ${buildLink('guide')}.`],
  ['a slogan before a button', `Stop missing your ferry! ${buildLink('Start a free trial!')}`],
  ['headlines under a label', `MUST SEE<br>${buildLink('Why the night ferry is late')}`],
  ['a price at a shop', buildLink('$49 at Quay')],
  ['the message of a form', 'Your email address will not be published.'],
  ['the label of a pointer', `<b>Note</b><br>For more on knots, see ${buildLink('our guide')}.`],
  ['a credit in two blocks', 'Photo:</p><p>Ada Marsh'],
])('omits %s from the middle of a story', (_name, html) => {
  expect(listMiddleTexts(`<p>${html}</p>`)).toEqual([]);
});

test.each([
  ['de', 'Wir benötigen Ihre Zustimmung, um die Karte anzuzeigen.'],
  ['nl', 'Lees verder onder de kaart.'],
  ['pl', 'Czytaj także: Prom znowu pływa'],
  ['ru', 'Читайте также: Паром снова ходит'],
])('omits a note on the page in the language %s', (language, text) => {
  expect(listMiddleTexts(`<p>${text}</p>`, language)).toEqual([]);
});

test.each(['affiliate link', 'paywall', 'PDF'])('omits the note (%s) after a link', (note) => {
  const html = `<p>The ${buildLink('chart')} (${note}) is old.</p>`;

  expect(listMiddleTexts(html)).toEqual(['The chart is old.']);
});

test("omits a sponsor's section up to its divider", () => {
  const html = '<h2>Quay Rope (Sponsored)</h2><p>It never frays.</p><p>It floats.</p><hr>';

  expect(listMiddleTexts(html)).toEqual([]);
});

test('resumes the story after a box that has no end', () => {
  const html = '<h2>Our track record</h2><p>We rode ninety ferries.</p><p>Fog came.</p>';

  expect(listMiddleTexts(html)).toEqual(['Fog came.']);
});

test('omits a banner that names the publisher', () => {
  const banner =
    'Go further with Harbor Boats and its plans, which are made for every kind of sailor!';

  expect(listMiddleTexts(`<h4>${banner}</h4>`)).toEqual([]);
});

test('omits both copies of a caption', () => {
  const caption = '<p>The pier at dawn, seen from the first ferry. Photo: Ada Marsh</p>';

  expect(listMiddleTexts(`<img src="/pier.png">${caption}${caption}`)).toEqual([]);
});

test('omits the initials that sign a report', () => {
  expect(listClosingTexts('<p>Die Fähre fährt wieder. am/tq</p>', 'de')).toEqual([
    'Die Fähre fährt wieder.',
  ]);
});

test('omits a footnote whose mark is not spoken', () => {
  const html = '<p>Most trips are free.*</p><p>Fog came.</p><p>*Only in winter.</p>';

  expect(listMiddleTexts(html).at(-1)).toBe('Fog came.');
});

test.each([
  ['a time of publication', '<p>Published - March 03, 2025 10:15 am GMT</p>'],
  ['a profile', '<p>Harbor Boats is a family-owned company. Its yard is in Ayr.</p>'],
  ['a run-in profile', '<p>About Quay Lines: Founded in Ayr, it runs nine ships.</p>'],
  ['the subsections of a note', '<h2>For more information</h2><h3>Desk</h3><p>It is open.</p>'],
  [
    'the whole of a disclaimer',
    '<p>Fares change. We are not liable for any errors. This is for information purposes only.</p>',
  ],
])('omits %s from the end of a story', (_name, html) => {
  expect(listClosingTexts(html)).toEqual([]);
});
