import { listBodyTexts, listUtteranceTexts } from './narrationFixture';

const FIRST = 'The first ferry of the day left the northern pier two hours late because of fog.';
const LAST = 'The harbor board will refund every passenger who missed a train on the other side.';
const BODY = `<p>${FIRST}</p><p>${LAST}</p>`;

test.each([
  '<p>This slideshow requires JavaScript.</p>',
  '<p>Advertisement</p>',
  '<p>This guide contains affiliate links. They pay for our fuel.</p>',
  '<p>Timetable: https://harbor.test/times</p>',
  '<p>00:00 Introduction</p><p>02:15 The pier</p>',
  '<p>Read more: <a href="/b">Fares rise again</a></p>',
  '<p>LÄS OCKSÅ: <a href="/b">Färjan går igen efter tre dagar</a></p>',
  '<p>Lesen Sie auch: Die Fähre kommt</p>',
  '<p>Sign up for our weekly newsletter.</p>',
  '<p>We may earn a commission from these links.</p>',
  '<p><a href="/buy">Buy a ticket</a></p>',
  '<p><a href="/b">The seven ferries that you must ride before you die</a></p>',
  '<img src="/pier.png"><p>The pier at dawn. Photo: Ada Marsh</p>',
  '<img src="/pier.png"><p><em>The pier at dawn</em></p>',
  '<blockquote>“left the northern pier two hours late”</blockquote>',
  `<p>${FIRST}</p>`,
])('omits %s from the middle of a story', (html) => {
  expect(listBodyTexts(`<p>${FIRST}</p>${html}<p>${LAST}</p>`)).toEqual([FIRST, LAST]);
});

test.each([
  '<p><a href="/a">Continue reading on Harbor Post »</a></p>',
  '<p>The post <a href="/a">Ferry</a> appeared first on <a href="/">Harbor Post</a>.</p>',
  '<p><a href="/a">[link]</a> <a href="/b">[comments]</a></p>',
  '<p>#ferries #fog</p>',
  '<p>© 2026 Harbor Post. All rights reserved.</p>',
  '<h2>References</h2><ol><li>Marsh, A. (2019). Fog. Coast Press.</li></ol>',
  '<p>Mentioned today:</p><ul><li><a href="/a">Ayr</a></li><li><a href="/b">Troon</a></li></ul>',
  '<h2>Most popular</h2>',
])('omits %s from the end of a story', (html) => {
  expect(listBodyTexts(BODY + html)).toEqual([FIRST, LAST]);
});

test.each([
  'Read more books, the captain told them.',
  'Sources say the fog will lift.',
  'Advertisement revenue fell.',
  'Share prices rose.',
])('keeps the sentence %j', (sentence) => {
  expect(listBodyTexts(`${BODY}<p>${sentence}</p>`)).toEqual([FIRST, LAST, sentence]);
});

test.each([
  ['It sailed… <a href="/a">Continue reading Ferry →</a>', 'It sailed…'],
  ['It sailed. (dpa/kas)', 'It sailed.'],
])('omits the ending of %j', (html, expectedText) => {
  expect(listBodyTexts(`<p>${html}</p>`)).toEqual([expectedText]);
});

test('keeps a link that names what the next paragraph describes', () => {
  expect(listBodyTexts(`<p><a href="/a">Northern Star</a></p>${BODY}`)[0]).toBe('Northern Star');
});

test('keeps a story that consists of links', () => {
  const html = '<ul><li><a href="/a">Fares rise</a></li><li><a href="/b">Fog lifts</a></li></ul>';

  expect(listBodyTexts(html)).toEqual(['Fares rise', 'Fog lifts']);
});

test('omits a table of contents', () => {
  const names = ['Fog', 'Fares', 'Trains'];
  const contents = names.map((name) => `<li><a href="#${name}">${name}</a></li>`).join('');
  const sections = names.map((name) => `<h2>${name}</h2><p>On ${name}.</p>`).join('');

  expect(listBodyTexts(`<ul>${contents}</ul>${sections}`).slice(0, 2)).toEqual(['Fog', 'On Fog.']);
});

test('says the headline once', () => {
  const title = 'Fog delays the first northern ferry';
  const html = `<h1>${title}</h1><p>Fog delays the first ferry</p>${BODY}`;

  expect(listUtteranceTexts(html, { title })).toEqual([`Harbor Post. ${title}`, FIRST, LAST]);
});

test.each([
  ['a label before it', `<p>Main content</p><p>${FIRST} ${LAST}</p>`],
  ['a timestamp', `<p>Monday, 5 January 2026, 10:30 am</p><p>${FIRST} ${LAST}</p>`],
  ['a sign-off', `<p>${FIRST} ${LAST}</p><p>Coast Press Agency</p>`],
  ['a pointer to a link', `<p>${FIRST} ${LAST} The form is <a href="/form">here</a>.</p>`],
])('omits from prose %s', (_name, html) => {
  expect(listBodyTexts(html)).toEqual([FIRST, LAST]);
});

test('keeps the short lines after a lead-in', () => {
  const html = `<p>${FIRST} ${LAST} Bring:</p><p>A ticket</p><p>A coat</p>`;

  expect(listBodyTexts(html).slice(-2)).toEqual(['A ticket', 'A coat']);
});

test('keeps the introduction after an empty table of contents', () => {
  expect(listBodyTexts(`<h2>Contents</h2>${BODY}`)).toEqual([FIRST, LAST]);
});

test.each([
  ['Did you sail that day? Tell us in the comments.', 'en'],
  ['Wir freuen uns über jede Spende.', 'de'],
])('omits the closing appeal %j', (appeal, language) => {
  const html = `<p>It was cold.</p>${BODY}<p>${appeal}</p>`;

  expect(listBodyTexts(html, { language }).at(-1)).toBe(LAST);
});

test('keeps a paragraph that is repeated under a repeated label', () => {
  const section = `<p>In fog:</p><p>${LAST}</p>`;

  expect(listBodyTexts(`<h2>Ayr</h2>${section}<h2>Troon</h2>${section}`).at(-1)).toBe(LAST);
});

test('keeps the short lines of a recipe', () => {
  const lines = ['2', 'eggs', '300 milliliters', 'milk'];
  const html = `<p>${FIRST} ${LAST}</p><p>${lines.join('</p><p>')}</p><p>Stir.</p>`;

  expect(listBodyTexts(html).slice(2, -1)).toEqual(lines);
});

test('keeps a sentence of prose that is a link', () => {
  const sentence = 'The board has agreed to pay for a second pier by the end of next year.';

  expect(listBodyTexts(`${BODY}<p><a href="/a">${sentence}</a></p><p>Good.</p>`)).toContain(
    sentence,
  );
});

test('says a section that the page has twice once', () => {
  const section = Array.from(
    { length: 15 },
    (_, day) => `<h2>Day ${day}</h2><p>${FIRST} ${day}.</p>`,
  ).join('');

  expect(listBodyTexts(section + section)).toEqual(listBodyTexts(section));
});

test('omits a line with a button under each item', () => {
  const button = '<p>Fares: <a href="/a">Check the price</a></p>';

  expect(listBodyTexts(`<p>${FIRST}</p>${button}<p>${LAST}</p>${button}<p>Good.</p>`)).toEqual([
    FIRST,
    LAST,
    'Good.',
  ]);
});

test('omits a heading whose section is omitted', () => {
  const html = `<h2>Stay in touch</h2><p>Sign up for our free weekly newsletter.</p><h2>Fog</h2>${BODY}`;

  expect(listBodyTexts(html)).toEqual(['Fog', FIRST, LAST]);
});

test('keeps a linked name above another heading', () => {
  const html = `<h2><a href="/a">Northern Star</a></h2><h2>Why we like it</h2>${BODY}`;

  expect(listBodyTexts(html)[0]).toBe('Northern Star');
});

test('keeps a schedule', () => {
  expect(listBodyTexts(`<p>09:00 Ayr</p><p>10:30 Troon</p>${BODY}`)).toHaveLength(4);
});

test.each([
  ['It has 2<sup>16</sup> routes.', 'It has 2 to the power of 16 routes.'],
  ['One study<sup>12</sup> agrees.', 'One study agrees.'],
])('reads %j as %j', (html, expectedText) => {
  expect(listBodyTexts(`<p>${html}</p>`)).toEqual([expectedText]);
});

test('says a paragraph that the standfirst copies in its own position', () => {
  expect(listBodyTexts(`<p><em>${LAST}</em></p>${BODY}`)).toEqual([FIRST, LAST]);
});

test('omits a pull quote that joins two paragraphs', () => {
  expect(listBodyTexts(`${BODY}<blockquote>${FIRST} ${LAST}</blockquote>`)).toEqual([FIRST, LAST]);
});
