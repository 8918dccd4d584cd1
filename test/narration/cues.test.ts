import { listBodyTexts } from './narrationFixture';

const TABLE = '<table><tr><th>Port</th><th>Time</th></tr><tr><td>Ayr</td><td>9</td></tr></table>';
const IMAGE = '<img src="/pier.png">';
const POST =
  '<figure data-block="embed" data-url="https://x.com/harbor/status/1"><blockquote>We are late.</blockquote></figure>';
const LONG_QUOTE = 'We waited at the pier for three hours and nobody came to tell us why.';
const ADVICE =
  'If you are prone to seasickness, sit on the lower deck and face the bow of the boat.';

test.each([
  ['A table.', TABLE],
  ['A block of code.', '<pre>print(1)</pre>'],
  ['A block of code.', '<p>$ make install</p>'],
  ['Three posts from X.', POST.repeat(3)],
  ['A video. A table.', `<video src="/a.mp4"></video>${IMAGE}${TABLE}`],
])('says %j for %s', (cue, html) => {
  expect(listBodyTexts(`<p>It sailed.</p>${html}<p>It docked.</p>`)).toEqual([
    'It sailed.',
    cue,
    'It docked.',
  ]);
});

test.each([
  ['A picture.', IMAGE],
  ['A link.', '<p>https://ferry.test/map</p>'],
])('says %j after a lead-in', (cue, html) => {
  expect(listBodyTexts(`<p>This is the route:</p>${html}<p>It is short.</p>`)).toEqual([
    'This is the route:',
    cue,
    'It is short.',
  ]);
});

test.each([
  ['a picture that nothing introduces', IMAGE],
  ['the related box', '<aside data-block="related"><a href="/b">Other</a></aside>'],
])('has no cue for %s', (_name, html) => {
  expect(listBodyTexts(`<p>It sailed.</p>${html}`)).toEqual(['It sailed.']);
});

test('has no cue for a picture between a heading with a colon and its prose', () => {
  const html = `<h2>The route:</h2>${IMAGE}<p>It is short.</p>`;

  expect(listBodyTexts(html)).toEqual(['The route:', 'It is short.']);
});

test('says "A link." for a labelled address that is omitted', () => {
  const html = `<p>${LONG_QUOTE.repeat(12)}</p><p>This is the route:</p><p>Map: https://ferry.test/map</p><p>It is short.</p>`;

  expect(listBodyTexts(html).slice(-3)).toEqual(['This is the route:', 'A link.', 'It is short.']);
});

test('takes no comparison with "below" for a lead-in', () => {
  expect(listBodyTexts(`<p>Fares are 10% below your budget.</p>${IMAGE}<p>It sailed.</p>`)).toEqual(
    ['Fares are 10% below your budget.', 'It sailed.'],
  );
});

test('has no cue in a story without text', () => {
  expect(listBodyTexts(TABLE)).toEqual([]);
});

test.each([
  ['de', 'Eine Tabelle.'],
  ['pl', '(cue)'],
])('gives a cue in %s as %j', (language, expectedCue) => {
  expect(listBodyTexts(`<p>Prom:</p>${TABLE}`, { language })).toEqual(['Prom:', expectedCue]);
});

test('encloses a long quote', () => {
  expect(listBodyTexts(`<blockquote><p>${LONG_QUOTE}</p><p>Never again.</p></blockquote>`)).toEqual(
    ['Quote.', LONG_QUOTE, 'Never again.', 'End quote.'],
  );
});

test('encloses adjacent quotes as one', () => {
  const html = `<blockquote>${LONG_QUOTE}</blockquote><blockquote>Never again.</blockquote>`;

  expect(listBodyTexts(html)).toEqual(['Quote.', LONG_QUOTE, 'Never again.', 'End quote.']);
});

test('does not enclose a callout whose label has its own line', () => {
  const html = `<blockquote><p>Summary</p><p>${LONG_QUOTE}</p></blockquote>`;

  expect(listBodyTexts(html)).toEqual(['Summary', LONG_QUOTE]);
});

test('repeats the cue for code that continues a sentence', () => {
  const html = ['Ayr', 'Oban', 'Troon', 'Largs']
    .map((port) => `<p>For ${port}, type</p><pre>sail</pre>`)
    .join('');

  expect(listBodyTexts(html).slice(-2)).toEqual(['For Largs, type', 'A block of code.']);
});

test('does not enclose a short quote', () => {
  expect(listBodyTexts('<blockquote>Never again.</blockquote>')).toEqual(['Never again.']);
});

test('reads an embedded post with readsPosts', () => {
  expect(listBodyTexts(`<p>It wrote:</p>${POST}`, { readsPosts: true })).toEqual([
    'It wrote:',
    'A post from X.',
    'We are late.',
    'End of post.',
  ]);
});

test.each([
  'The map below has the route.',
  'The route looks like this.',
  'It might look like the following.',
])('names the picture that %j points at', (sentence) => {
  expect(listBodyTexts(`<p>${sentence}</p>${IMAGE}`)).toEqual([sentence, 'A picture.']);
});

test('does not take a comparison for a pointer at a picture', () => {
  expect(listBodyTexts(`<p>Fares fell below $5.</p>${IMAGE}`)).toEqual(['Fares fell below $5.']);
});

test('repeats a frequent cue only after a lead-in', () => {
  const sentences = ['Ayr is first.', 'Troon is next.', 'Largs is third.', 'Oban is far.', 'Last:'];
  const html = sentences.map((sentence) => `<p>${sentence}</p>${TABLE}`).join('');

  expect(listBodyTexts(html).slice(-4)).toEqual(['A table.', 'Oban is far.', 'Last:', 'A table.']);
});

test('does not enclose the author’s own note as a quote', () => {
  expect(listBodyTexts(`<blockquote>Warning: ${LONG_QUOTE}</blockquote>`)).toEqual([
    `Warning: ${LONG_QUOTE}`,
  ]);
});

test('does not enclose a quote that names its speaker', () => {
  const quote = `“${LONG_QUOTE.slice(0, -1)},” said Ames.`;

  expect(listBodyTexts(`<blockquote>${quote}</blockquote>`)).toEqual([quote]);
});

test('does not count more than three blocks', () => {
  const images = Array.from({ length: 12 }, (_, index) => `<img src="/${index}.png">`).join('');

  expect(listBodyTexts(`<p>The fleet:</p>${images}<p>It is old.</p>`)[1]).toBe('Several pictures.');
});

test('names only the first kind of minor content after a lead-in', () => {
  const html = `<p>This is the route:</p>${IMAGE}<p>https://ferry.test/map</p><p>It is short.</p>`;

  expect(listBodyTexts(html)[1]).toBe('A picture.');
});

test('repeats a frequent cue after a sentence that announces the content', () => {
  const sentences = ['Ayr is first.', 'Troon is next.', 'Largs is third.', 'Here are the fares.'];
  const html = sentences.map((sentence) => `<p>${sentence}</p>${TABLE}`).join('');

  expect(listBodyTexts(html).at(-1)).toBe('A table.');
});

test('does not end a story with a cue that nothing introduces', () => {
  expect(listBodyTexts(`<p>It sailed.</p>${TABLE}`)).toEqual(['It sailed.']);
});

test.each([
  ['a label', `Fun fact: ${LONG_QUOTE}`],
  ['advice', ADVICE],
])('does not enclose an aside with %s', (_name, text) => {
  expect(listBodyTexts(`<p>It sailed.</p><blockquote>${text}</blockquote>`)).toEqual([
    'It sailed.',
    text,
  ]);
});

test.each(['From the log:', 'Ames wrote to the crew.', 'Ames has <a href="/b">a view</a> on it.'])(
  'encloses advice after %j',
  (introduction) => {
    expect(listBodyTexts(`<p>${introduction}</p><blockquote>${ADVICE}</blockquote>`)).toContain(
      'Quote.',
    );
  },
);

test('does not open a story with the cue for a table', () => {
  expect(listBodyTexts(`${TABLE}<p>It sailed.</p>`)).toEqual(['It sailed.']);
});

test('opens a story with the cue for a post above it', () => {
  expect(listBodyTexts(`${POST}<p>So it was.</p>`)).toEqual(['A post from X.', 'So it was.']);
});
