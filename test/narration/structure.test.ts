import { listBodyTexts, narrateHtml } from './narrationFixture';

const PROSE =
  'The council voted on Tuesday to freeze the fares of the night ferry for another year, despite the cost.';
const OTHER_PROSE =
  'Islanders had asked for a second boat as well, but the harbor has no berth that is long enough for it.';

function listBodyPauses(html: string) {
  return narrateHtml(html)
    .utterances.slice(1, -1)
    .map(({ pause }) => pause);
}

test.each([
  ['One in four boats<br>on the coast<br>has rust.'],
  ['“It is late. We lost two hours,” said the mate, who asked<br>Coast News not to name him.'],
  ['The captain said that fog<br>would delay the crossing.'],
  ['The captain of the northern ferry spoke on Monday to the<br>Harbor Board about the fog.'],
])('continues a sentence over the line break in %j', (html) => {
  expect(listBodyTexts(`<p>${html}</p>`)).toEqual([html.replaceAll('<br>', ' ')]);
});

test.each([
  ['The captain said on Monday that fog', 'would delay the crossing.', 'sentence'],
  ['What we took with us on board', 'iPhones are useless at sea.', 'paragraph'],
])('separates the paragraphs %j and %j with a %s pause', (first, second, pause) => {
  const { utterances } = narrateHtml(`<p>${first}</p><p>${second}</p>`);

  expect(utterances.slice(1)).toMatchObject([{ text: first, pause }, { text: second }]);
});

test.each([
  ['verse', ['The tide comes in,', 'the tide goes out,', 'and still we wait.']],
  ['verse that ends with another language’s article', ['The wind will die', 'Tonight we sail']],
  ['a chat', ['ann: the night ferry to the islands is late again today', 'bob: as always']],
  ['an address', ['Harbor Board', '12 Quay Street', 'Ayr']],
])('keeps the lines of %s', (_name, lines) => {
  expect(listBodyTexts(`<p>${lines.join('<br>')}</p>`)).toEqual(lines);
});

test.each([
  ['<p><b>Night ferry</b> The bar stays open.</p>', ['Night ferry', 'The bar stays open.']],
  ['<p><b>Stay warm </b>Bring a coat.</p>', ['Stay warm', 'Bring a coat.']],
  ['<p><b>Tip</b> Cabins sell out.</p>', ['Tip', 'Cabins sell out.']],
  ['<p>It sails. <b>Fares</b> They rose.</p>', ['It sails.', 'Fares', 'They rose.']],
  ['<p>Night ferry The bar is open late.</p>', ['Night ferry', 'The bar is open late.']],
  ['<p><b>Port:</b> Ayr <b>Sailing time:</b> Noon</p>', ['Port: Ayr', 'Sailing time: Noon']],
  ['<p>Bring: - A coat - Dry socks</p>', ['Bring:', 'A coat', 'Dry socks']],
])('separates the parts of %s', (html, expectedTexts) => {
  expect(listBodyTexts(html)).toEqual(expectedTexts);
});

test.each([
  '<b>Harbor Board</b> Chair Ann Lee resigned.',
  '<b>Former captain</b> Ann Lee resigned.',
  '<b>The boat</b> I bought sank.',
  'Background Noise and echoes',
  'Her book The art of the knot sold well.',
])('does not take the subject of %s for a heading', (html) => {
  expect(listBodyTexts(`<p>${html}</p>`)).toHaveLength(1);
});

test('speaks the numbers of an ordered list', () => {
  expect(listBodyTexts('<ol start="4"><li>Cast off. Wave.</li><li>Steer.</li></ol>')).toEqual([
    '4. Cast off.',
    'Wave.',
    '5. Steer.',
  ]);
});

test.each(['Step 1: Cast off.', 'First, cast off.'])(
  'does not number the item %j again',
  (text) => {
    expect(listBodyTexts(`<ol><li>${text}</li></ol>`)).toEqual([text]);
  },
);

test.each(['1998: A year of fog.', 'Pier 11: It is shut.'])('numbers the item %j', (text) => {
  expect(listBodyTexts(`<ol><li>${text}</li></ol>`)).toEqual([`1. ${text}`]);
});

test('gives a nested item the number of its parent too', () => {
  expect(listBodyTexts('<ol start="2"><li>Steer.<ol><li>Look.</li></ol></li></ol>')).toEqual([
    '2. Steer.',
    '2.1. Look.',
  ]);
});

test.each(['<h2>Fares</h2>', '<p><b>Fares</b></p>', '<hr><p>Fares</p>'])(
  'pauses longest before %s',
  (html) => {
    const { utterances } = narrateHtml(`<p>It sailed. It docked.</p>${html}<p>They rose.</p>`);

    expect(utterances.slice(1).map(({ pause }) => pause)).toEqual([
      'sentence',
      'section',
      'paragraph',
      'paragraph',
    ]);
  },
);

test.each(['</p><p>', '<br>'])('pauses longest before a plain heading between %j', (separator) => {
  const html = `<p>${[PROSE, 'A second boat', OTHER_PROSE].join(separator)}</p>`;

  expect(listBodyPauses(html)).toEqual(['section', 'paragraph']);
});

test.each(['<p>It costs $5 at the pier</p>', '<p><b>Time: two weeks</b></p>'])(
  'does not start a section at its predecessor’s last line %s',
  (line) => {
    const html = `<p>${PROSE}</p>${line}<h2>The Puffin</h2><p>${OTHER_PROSE}</p>`;

    expect(listBodyPauses(html)).toEqual(['paragraph', 'section', 'paragraph']);
  },
);

test('takes no plain line for a heading in a story that marks its headings', () => {
  const html = `<h2>Boats</h2><p>${PROSE}</p><p>A second boat</p><p>${OTHER_PROSE}</p>`;

  expect(listBodyPauses(html)).not.toContain('section');
});

test('does not start another section at a subheading that follows a heading', () => {
  const html = `<p>${PROSE}</p><h2>Boats</h2><h3>The Puffin</h3><p>${OTHER_PROSE}</p>`;

  expect(listBodyPauses(html)).toEqual(['section', 'paragraph', 'paragraph']);
});
