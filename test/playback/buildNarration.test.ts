import { parseBlocks } from '../../src/articles/parseBlocks';
import { buildNarration } from '../../src/playback/narration';

function listSpokenTexts(html: string) {
  const blocks = parseBlocks(html, 'https://harbor.test/');
  const metadata = { title: 'Ferry', sourceName: 'Harbor Post', translatedLanguage: null };
  const { utterances } = buildNarration({ ...metadata, blocks, isExcerpt: false }, 'en');
  return utterances.slice(1).map(({ text }) => text);
}

test.each([
  ['a table', '<table><tr><th>Port</th><th>Time</th></tr><tr><td>Ayr</td><td>9</td></tr></table>'],
  ['code', '<pre>print(1)</pre>'],
  ['a caption', '<figure><img src="/a.png"><figcaption>The pier.</figcaption></figure>'],
  ['related links', '<aside data-block="related"><ul><li><a href="/b">Other</a></li></ul></aside>'],
  ['a row of symbols', '<p>* * *</p>'],
])('omits %s', (_name, html) => {
  expect(listSpokenTexts(`<p>It sailed.</p>${html}`)).toEqual(['It sailed.']);
});

test('ends a sentence at a line break', () => {
  expect(listSpokenTexts('<p>Two eggs<br>some flour</p>')).toEqual(['Two eggs', 'some flour']);
});

test('omits a superscript footnote mark', () => {
  const html = '<p>It sailed.<sup>12</sup> It sank<sup><a href="/n">3</a></sup></p>';

  expect(listSpokenTexts(html)).toEqual(['It sailed.', 'It sank']);
});

test('keeps a superscript that belongs to a word', () => {
  expect(listSpokenTexts('<p>On the 4<sup>th</sup> day.</p>')).toEqual(['On the 4th day.']);
});
