import { countWords } from '../../src/utils/countWords';

test.each([0, 1, 31, 32, 33, 64, 1000])('counts %i words', (wordCount) => {
  expect(countWords(Array(wordCount).fill('ferry').join(' '))).toBe(wordCount);
});

test('counts no word in a run of whitespace', () => {
  expect(countWords(' \n ferry\u00a0\t'.repeat(40))).toBe(40);
});

test('counts two Han characters as one word', () => {
  expect(countWords('ferry 夜间渡轮')).toBe(3);
});
