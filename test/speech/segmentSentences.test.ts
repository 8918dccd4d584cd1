import fc from 'fast-check';
import { segmentSentences } from '../../src/speech/segmentSentences';

function listSentences(text: string, language = 'en') {
  return segmentSentences(text, language).map((range) =>
    text.slice(range.startOffset, range.endOffset),
  );
}

test.each([
  ['en', ['Dr. Ames left the U.S. in May.', 'Did she return?', 'Yes!']],
  ['en', ['Fares rose 2.5 per cent.', '“It is too much.”', 'Nobody disagreed.']],
  ['de-DE', ['Sie kommt am 3. Oktober zurück.', 'Das freut uns.']],
  ['pl', ['Ceny wzrosły o 3 proc. w marcu.', 'To mniej niż rok temu.']],
  ['ja', ['電車が戻った。', '満席だった。']],
])('splits %s text into %j', (language, expectedSentences) => {
  expect(listSentences(expectedSentences.join(' '), language)).toEqual(expectedSentences);
});

test('keeps sentences whole in a paragraph of many windows', () => {
  const expectedSentences = Array.from(
    { length: 200 },
    (_, index) => `Dr. Ames saw ${index} ships.`,
  );

  expect(listSentences(expectedSentences.join(' '))).toEqual(expectedSentences);
});

test('splits unpunctuated text between words, at most 1,000 characters apart', () => {
  const sentences = listSentences('harbor '.repeat(500));

  expect(sentences.map((sentence) => sentence.length)).toEqual([993, 993, 993, 517]);
});

test('loses and repeats no text', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom('. ', '? ', '。', '\n\n', ' ', '"', '(', ')', '[1]', 'Dr.', 'The', '…'),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('a'.repeat(999), '😀'.repeat(600)),
  );
  const textArbitrary = fc
    .array(fragmentArbitrary, { size: 'medium' })
    .map((parts) => parts.join(''));
  const languageArbitrary = fc.constantFrom('en', 'de', 'ja', 'ar', 'el', 'hy', 'xx');

  fc.assert(
    fc.property(textArbitrary, languageArbitrary, (text, language) => {
      const joinedText = listSentences(text, language).join('');

      expect(joinedText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 20270108, numRuns: 200 },
  );
});
