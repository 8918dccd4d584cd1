import { convertHtmlToText } from '../../src/utils/convertHtmlToText';

test.each([
  ['separates blocks', '<h1>Ferry</h1><p>Fares<br>frozen</p>', 'Ferry Fares frozen'],
  ['keeps a word whole across inline tags', 'Un<EM>frozen</EM>.', 'Unfrozen.'],
  ['decodes entities once', 'Fish &amp; chips &lt;b&gt; &amp;lt;', 'Fish & chips <b> &lt;'],
  ['collapses whitespace', ' Fares\n\tare&nbsp;frozen ', 'Fares are frozen'],
  ['omits a script', 'Fares<script>if (a<b) write("<p>")</script>', 'Fares'],
  ['omits a style sheet', '<style media="all">p > b { color: red }</style>Fares', 'Fares'],
  ['omits a comment', 'Fares<!-- <p>draft</p> -->', 'Fares'],
  ['keeps a word whole across a comment', '£<!-- -->5', '£5'],
  ['reads past an abruptly closed comment', '<!-->Fares', 'Fares'],
  ['reads past a self-closed style sheet', '<svg><style type="text/css"/></svg>Fares', 'Fares'],
  ['reads past an end tag with an attribute', '<script>load()</script async>Fares', 'Fares'],
  ['omits a document type', '<!doctype html>Fares', 'Fares'],
  ['omits an attribute that contains >', `<img alt="a > b" title='c > d'>Fares`, 'Fares'],
  ['keeps a < that starts no tag', '1 < 2 and 3 <4', '1 < 2 and 3 <4'],
  ['omits an unterminated tag', 'Fares<a href="https://harbor', 'Fares'],
  ['reads past a self-closed frame', '<iframe src="/map"/><p>Fares</p>', 'Fares'],
])('%s', (_behavior, html, expected) => {
  expect(convertHtmlToText(html)).toBe(expected);
});
