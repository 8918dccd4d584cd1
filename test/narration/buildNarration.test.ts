import { listBodyTexts, listUtteranceTexts } from './narrationFixture';

test.each([
  ['equals the body', 'Fog today', 'Fog today.'],
  [
    'is the truncated body',
    'The first ferry of the day left…',
    'The first ferry of the day left late.',
  ],
])('does not announce a title that %s', (_name, title, body) => {
  expect(listUtteranceTexts(`<p>${body}</p>`, { title })).toEqual(['Harbor Post.', body]);
});

test('reads a body that is the title without its punctuation once, as the title', () => {
  const title = 'Fares frozen - Coast News';

  expect(listUtteranceTexts('<p>Fares frozen Coast News</p>', { title })).toEqual([
    'Harbor Post.',
    title,
  ]);
});

test('announces a title that only starts a much longer sentence', () => {
  const html = '<p>The night ferry to Port Ellen has new cabins, a larger bar and lower fares.</p>';

  expect(listUtteranceTexts(html, { title: 'The Night Ferry to Port Ellen' })[0]).toBe(
    'Harbor Post. The Night Ferry to Port Ellen',
  );
});

test('omits a first sentence that only restates the title', () => {
  const html = '<p>The night ferry has been cancelled. Fog is to blame.</p>';

  expect(listUtteranceTexts(html, { title: 'Night ferry cancelled' })).toEqual([
    'Harbor Post. Night ferry cancelled',
    'Fog is to blame.',
  ]);
});

test('keeps a first sentence that answers the title', () => {
  const html = '<p>The night ferry is cancelled. Fog is to blame.</p>';

  expect(listBodyTexts(html, { title: 'Is the night ferry cancelled?' })).toHaveLength(2);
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

test('keeps a first sentence that the title only reports', () => {
  const texts = listBodyTexts('<p>Fog sinks small boats. So we were told.</p>', {
    title: 'The myth that fog sinks small boats',
  });

  expect(texts[0]).toBe('Fog sinks small boats.');
});
