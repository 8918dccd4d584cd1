import { listBodyTexts, listUtteranceTexts, narrateHtml } from './narrationFixture';

test.each([
  ['equals the body', 'Fog today', 'Fog today.'],
  [
    'is the truncated body',
    'The first ferry of the day left…',
    'The first ferry of the day left late.',
  ],
  ['differs only in punctuation', 'Fares frozen - Coast News', 'Fares frozen Coast News'],
])('does not announce a title that %s', (_name, title, body) => {
  expect(listUtteranceTexts(`<p>${body}</p>`, { title })).toEqual(['Harbor Post.', body]);
});

test('announces a short title that is also the first word of the body', () => {
  expect(listUtteranceTexts('<p>Fog closed the port.</p>', { title: 'Fog' })[0]).toBe(
    'Harbor Post. Fog',
  );
});

test.each([
  ['a table', '<table><tr><th>Port</th><th>Time</th></tr><tr><td>Ayr</td><td>9</td></tr></table>'],
  ['code', '<pre>print(1)</pre>'],
  ['a caption', '<figure><img src="/a.png"><figcaption>The pier.</figcaption></figure>'],
  ['related links', '<aside data-block="related"><ul><li><a href="/b">Other</a></li></ul></aside>'],
  ['a note', '<aside data-skip-tts><p>Sign up for our newsletter.</p></aside>'],
  ['a player', '<figure data-block="embed" data-url="/listen/7">Episode 7</figure>'],
  ['a row of symbols', '<p>* * *</p>'],
])('omits %s', (_name, html) => {
  expect(listBodyTexts(`<p>It sailed.</p>${html}`, { speaksCues: false })).toEqual(['It sailed.']);
});

test('ends a sentence at a line break', () => {
  expect(listBodyTexts('<p>Two eggs<br>some flour</p>')).toEqual(['Two eggs', 'some flour']);
});

test('omits a superscript footnote mark', () => {
  const html = '<p>It sailed.<sup>12</sup> It sank<sup><a href="/n">3</a></sup></p>';

  expect(listBodyTexts(html)).toEqual(['It sailed.', 'It sank']);
});

test('keeps a superscript that belongs to a word', () => {
  expect(listBodyTexts('<p>On the 4<sup>th</sup> day.</p>')).toEqual(['On the 4th day.']);
});

test('omits deleted text', () => {
  expect(listBodyTexts('<p>It takes <del>six</del> four hours.</p>')).toEqual([
    'It takes four hours.',
  ]);
});

test.each([
  ['The captain said that fog<br>would delay the crossing.'],
  ['The captain of the northern ferry spoke on Monday to the<br>Harbor Board about the fog.'],
])('continues a sentence over the line break in %j', (html) => {
  expect(listBodyTexts(`<p>${html}</p>`)).toEqual([html.replace('<br>', ' ')]);
});

test.each([
  ['verse', ['The tide comes in,', 'the tide goes out,', 'and still we wait.']],
  ['an address', ['Harbor Board', '12 Quay Street', 'Ayr']],
])('keeps the lines of %s', (_name, lines) => {
  expect(listBodyTexts(`<p>${lines.join('<br>')}</p>`)).toEqual(lines);
});

test.each([
  ['LONDON (AP) — ', ['London.']],
  ['ST. JOSEPH, Mich. (AP) — ', ['St. Joseph, Michigan.']],
  ['NEW YORK, Jan 5 (Reuters) - ', ['New York.']],
  ['Berlin (dpa) - ', ['Berlin.']],
  ['(Reuters) - ', []],
])('reads the dateline %j as %j', (dateline, expectedTexts) => {
  expect(listBodyTexts(`<p>${dateline}Fog closed the port.</p>`)).toEqual([
    ...expectedTexts,
    'Fog closed the port.',
  ]);
});

test('speaks the numbers of an ordered list', () => {
  expect(listBodyTexts('<ol start="4"><li>Cast off. Wave.</li><li>Steer.</li></ol>')).toEqual([
    '4. Cast off.',
    'Wave.',
    '5. Steer.',
  ]);
});

test('does not number an item that has its own number', () => {
  expect(listBodyTexts('<ol><li>Step 1: Cast off.</li></ol>')).toEqual(['Step 1: Cast off.']);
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
