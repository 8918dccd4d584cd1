import { parseBlocks } from '../../src/articles/parseBlocks';
import { buildNarration } from '../../src/narration/buildNarration';

function listUtteranceTexts(title: string, html: string) {
  const blocks = parseBlocks(html, 'https://harbor.test/');
  const metadata = { title, sourceName: 'Harbor Post', translatedLanguage: null };
  const { utterances } = buildNarration({ ...metadata, blocks, isExcerpt: false }, 'en');
  return utterances.map(({ text }) => text);
}

function listBodyTexts(html: string) {
  return listUtteranceTexts('Ferry', html).slice(1);
}

test.each([
  ['equals the body', 'Fog today', 'Fog today.'],
  [
    'is the truncated body',
    'The first ferry of the day left…',
    'The first ferry of the day left late.',
  ],
  ['differs only in punctuation', 'Fares frozen - Coast News', 'Fares frozen Coast News'],
])('does not announce a title that %s', (_name, title, body) => {
  expect(listUtteranceTexts(title, `<p>${body}</p>`)).toEqual(['Harbor Post.', body]);
});

test('announces a short title that is also the first word of the body', () => {
  expect(listUtteranceTexts('Fog', '<p>Fog closed the port.</p>')[0]).toBe('Harbor Post. Fog');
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
  expect(listBodyTexts(`<p>It sailed.</p>${html}`)).toEqual(['It sailed.']);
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
