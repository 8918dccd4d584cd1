import { listBodyTexts, narrateHtml } from '../narrationFixture';

test.each([
  ['SELECT *', 'SELECT star'],
  ['--dry-run', 'dash dash dry-run'],
  ['~/.ferry_log', 'dot ferry log'],
  ['/etc/ferry', 'slash etc slash ferry'],
  ['/etc/ferry/routes/night.conf', 'slash etc ferry routes night dot conf'],
  ['harbor.ferry.routes.Night', 'harbor ferry routes Night'],
  ['.moor()', 'moor'],
  ['__sail__', 'dunder sail'],
  ['late || full', 'late or full'],
  ['Port?', 'Port question mark'],
  ["&amp;'a", 'ampersand apostrophe a'],
  ['&amp;amp;port', 'ampersand port'],
  ['port + ":"', 'port plus colon'],
  ['(--)', 'dash dash'],
  ['Map&lt;Port, List&lt;Pier&gt;&gt;', 'Map Port, List Pier'],
  ['moor(<i>n</i>)', 'moor n'],
  ['ferry.sail()', 'ferry dot sail'],
  ['Vec&lt;Port&gt;', 'Vec Port'],
  ['a != b', 'a is not b'],
  ['a == b', 'a equals equals b'],
  ['a = -1', 'a equals minus 1'],
  ['?', 'question mark'],
  ['sail!', 'sail'],
  ['s/^a.*$/b\\1/g', '(a piece of code)'],
])('reads the inline code %j as %j', (code, expectedWords) => {
  expect(listBodyTexts(`<p>Type <code>${code}</code> Monday.</p>`)).toEqual([
    `Type ${expectedWords} Monday.`,
  ]);
});

test.each([
  ['Call os.Create first.', 'Call os.Create first.'],
  ['Call ferry.Sail() first.', 'Call ferry.Sail first.'],
])('ends no sentence inside the unformatted code of %j', (text, expectedText) => {
  expect(listBodyTexts(`<p>${text}</p>`)).toEqual([expectedText]);
});

test('separates the parts of inline code whose emphasis changes', () => {
  expect(listBodyTexts('<p>Open <code><em>port</em>.sql</code> first.</p>')).toEqual([
    'Open port dot sql first.',
  ]);
});

test('ends a sentence at a full stop that closes inline code', () => {
  expect(listBodyTexts('<p>Type <code>sail.</code> It starts.</p>')).toEqual([
    'Type sail.',
    'It starts.',
  ]);
});

test.each([
  '<p>It sank<sup>1,2</sup> at dawn.</p>',
  '<p>It sank<a href="/n">3</a> at dawn.</p>',
  '<p>It sank <a href="/n">(4)</a> at dawn.</p>',
])('omits the footnote mark in %s', (html) => {
  expect(listBodyTexts(html)).toEqual(['It sank at dawn.']);
});

test('does not pause at a line break after an opening preposition', () => {
  expect(listBodyTexts('<p>At<br>Port Ellen, it rained.</p>')).toEqual([
    'At Port Ellen, it rained.',
  ]);
});

test('separates a symbol in inline code from the words around it', () => {
  expect(listBodyTexts('<p>Open <i>port</i><code>/</code><i>pier</i> first.</p>')).toEqual([
    'Open port slash pier first.',
  ]);
});

test('keeps the exponent of a sum', () => {
  expect(listBodyTexts('<p>It is (a+b)<sup>2</sup> wide.</p>')).toEqual([
    'It is (a plus b) squared wide.',
  ]);
});

test.each([
  ['2<sup>n</sup>', '2 to the power of n'],
  ['2<sup>k+1</sup>', '2 to the power of k plus 1'],
  ['2<sup><i>L</i></sup>', '2 to the power of L'],
  ['k<sup><i>m</i>-1</sup>', 'k to the power of m minus 1'],
  ['10<sup>-9</sup>', '10 to the power of minus 9'],
])('reads the exponent in %s', (html, expected) => {
  expect(listBodyTexts(`<p>It is ${html} at most.</p>`)).toEqual([`It is ${expected} at most.`]);
});

test('does not join a lowered number to the number before it', () => {
  expect(listBodyTexts('<p>It is 101<sub>2</sub> here.</p>')).toEqual(['It is 101 2 here.']);
});

test('does not take a raised numerator for a footnote mark', () => {
  expect(listBodyTexts('<p>Add <sup>1</sup>/<sub>2</sub> cup of rum.</p>')).toEqual([
    'Add half a cup of rum.',
  ]);
});

test('adds no space between inline code and the full stop after it', () => {
  expect(listBodyTexts('<p>(It calls <code>moor</code>.)</p>')).toEqual(['(It calls moor.)']);
});

test('pauses between the items of a list in lower case', () => {
  const { utterances } = narrateHtml('<ul><li>a long rope</li><li>two short oars</li></ul>');

  expect(utterances[1]).toMatchObject({ text: 'a long rope', pause: 'paragraph' });
});

test('does not pause after a name in bold', () => {
  expect(listBodyTexts('<p><b>Coastline</b> Captain Ames retired.</p>')).toEqual([
    'Coastline Captain Ames retired.',
  ]);
});

test('does not pause where the emphasis of a bold sentence changes', () => {
  expect(listBodyTexts('<p><b>This is <i>The Night Ferry</i>.</b></p>')).toEqual([
    'This is The Night Ferry.',
  ]);
});

test('names the questions and answers of an interview', () => {
  expect(listBodyTexts('<p>Q. Is it late?</p><p>A: It always is.</p>')).toEqual([
    'Question: Is it late?',
    'Answer: It always is.',
  ]);
});

test('does not take an option for an answer', () => {
  expect(listBodyTexts('<p>A: Take the ferry.</p>')).toEqual(['A: Take the ferry.']);
});

test.each([
  ['AYR, 24 SET (ANSA) - ', 'Ayr.'],
  ['Ayr - ', 'Ayr.'],
  ['Ayr / Troon – ', 'Ayr, Troon.'],
  ['Salem, MA – ', 'Salem, Massachusetts.'],
  ['SALEM, Mass., Jan. 5, 2026 /PRNewswire/ -- ', 'Salem, Massachusetts.'],
  ['SALEM--(BUSINESS WIRE)--', 'Salem.'],
  ['Port Ellen (CNN)', 'Port Ellen.'],
])('reads the dateline %j as %j', (dateline, expectedText) => {
  expect(listBodyTexts(`<p>${dateline}Fog closed the port.</p>`)).toEqual([
    expectedText,
    'Fog closed the port.',
  ]);
});
