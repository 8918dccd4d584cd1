import { listBodyTexts } from './narrationFixture';

const [OPENING, ENDING] = ['The ferry', 'The tug'].map(
  (vessel) =>
    `${vessel} left the northern pier on time, with every seat sold and with a hold full of mail, timber and flour for the villages on the far side of the sound.`,
);
const IMAGE = '<img src="/pier.png">';
const TABLE = '<table><tr><th>Port</th><th>Time</th></tr><tr><td>Ayr</td><td>9</td></tr></table>';
const RELATED_BOX = '<aside data-block="related"><a href="/b">Other</a></aside>';

function listClosingTexts(html: string) {
  return listBodyTexts(`<p>${OPENING}</p>${html}`).slice(1);
}

function listMiddleTexts(html: string) {
  return listClosingTexts(`${html}<p>${ENDING}</p>`).slice(0, -1);
}

function buildParagraphs(texts: string[]) {
  return texts.map((text) => `<p>${text}</p>`).join('');
}

describe('a lead-in', () => {
  test.each([
    ['omitted prose', '<p>One more thing:</p><p>Sign up today for our free weekly newsletter.</p>'],
    ['omitted links', `<p>Here are some good places to start.</p>${RELATED_BOX}`],
    ['an omitted address', '<p>Visit the Quay Museum</p><p>https://quay.test/</p>'],
    ['a missing player', '<p>Watch the launch below.</p>'],
  ])('is omitted before %s', (_name, html) => {
    expect(listMiddleTexts(html)).toEqual([]);
  });

  test.each([
    ['The reason is simple:', '<p>Advertisement</p>'],
    ['Watch the launch below.', '<video src="/a.mp4"></video>'],
    ['The chart below shows that fares have doubled.', RELATED_BOX],
  ])('keeps %j before %s', (text, html) => {
    expect(listMiddleTexts(`<p>${text}</p>${html}`)[0]).toBe(text);
  });

  test('ends with a full stop if it is too long to omit', () => {
    const text = OPENING?.replace('The ferry', 'The barge') ?? '';

    expect(listMiddleTexts(`<p>${text.slice(0, -1)}:</p>${RELATED_BOX}`)).toEqual([text]);
  });

  test('is omitted before a missing table of contents', () => {
    expect(listMiddleTexts('<p>We will cover:</p><h2>Tugs</h2>')).toEqual(['Tugs']);
  });

  test('is omitted at the end of a subsection', () => {
    const html = '<h3>Ayr</h3><p>It is small. Here are its boats:</p><h2>Tugs</h2>';

    expect(listMiddleTexts(html)).toEqual(['Ayr', 'It is small.', 'Tugs']);
  });

  test('is kept before subsections', () => {
    expect(listMiddleTexts('<h2>Ayr</h2><p>Here are its boats:</p><h3>Tugs</h3>')).toHaveLength(3);
  });

  test('is kept before the closing picture that it describes', () => {
    expect(listClosingTexts(`<p>The pier at dawn:</p>${IMAGE}`)).toEqual([
      'The pier at dawn:',
      'A picture.',
    ]);
  });

  test('is not a last sentence in which "below" is a direction', () => {
    const text = 'We looked at the harbor below.';

    expect(listClosingTexts(`<p>${text}</p>`)).toEqual([text]);
  });
});

describe('a heading', () => {
  test('is omitted with the table that closes the story', () => {
    expect(listClosingTexts(`<h2>Timetable</h2>${TABLE}`)).toEqual([]);
  });

  test('is kept in a series of pictures', () => {
    expect(listClosingTexts(`<h2>Gull</h2>${IMAGE}<h2>Tern</h2>${IMAGE}`)).toContain('Tern');
  });

  test('is omitted if its subsection is empty', () => {
    const html = '<h3>Testing boats for speed and comfort</h3><h2>Tugs</h2>';

    expect(listMiddleTexts(html)).toEqual(['Tugs']);
  });
});

describe('a short line', () => {
  const names = ['Ferries', 'Tugs', 'Pilot boats'];

  test.each([
    'Cook Mode',
    '1x 2x 3x',
    'Add to cart',
    'Unmute',
    '0:42',
    'Previous Next',
    'Facebook',
  ])('omits the control %j', (label) => {
    expect(listMiddleTexts(`<p>${label}</p>`)).toEqual([]);
  });

  test.each(['<h2>Facebook</h2>', '<ul><li>Facebook</li></ul>'])('keeps the name in %s', (html) => {
    expect(listMiddleTexts(html)).toEqual(['Facebook']);
  });

  test('is omitted in a row of tabs', () => {
    expect(listMiddleTexts(buildParagraphs(names))).toEqual([]);
  });

  test('is kept in a list under a heading', () => {
    expect(listMiddleTexts(`<h2>Fleet</h2>${buildParagraphs(names)}`)).toEqual(['Fleet', ...names]);
  });

  test('is omitted in a grid of ratings', () => {
    const cells = ['4.5', 'Up to 40 seats on two decks', '3.9', 'Up to 12 seats'];

    expect(listMiddleTexts(buildParagraphs(cells))).toEqual([]);
  });

  test('is omitted as the plain caption of a picture', () => {
    const sentences = ['It was cold.', 'It was wet.', 'It was dark.'];
    const html = `${buildParagraphs(sentences)}${IMAGE}<p>The northern pier at low tide</p>`;

    expect(listMiddleTexts(html)).toEqual(sentences);
  });
});
