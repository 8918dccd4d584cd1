import { applyPronunciations } from '../../src/narration/wording/applyPronunciations';

test.each([
  ['replaces whole words only', { ayr: 'air' }, 'Ayr and Ayrshire.', 'air and Ayrshire.'],
  ['respects the capitals of an entry', { US: 'U S' }, 'The US told us.', 'The U S told us.'],
  ['prefers the longest entry', { Port: 'a', 'Port Ellen': 'b' }, 'Port Ellen.', 'b.'],
  ['does not replace a replacement', { a: 'b', b: 'c' }, 'a b', 'b c'],
  ['takes both sides as plain text', { 'C++ (.+)': '$& $1' }, 'In C++ (.+) too.', 'In $& $1 too.'],
  ['matches either apostrophe', { "O'Dea": 'oh day' }, 'Ask O’Dea.', 'Ask oh day.'],
  [
    'matches inside text without spaces',
    { 東京: 'とうきょう' },
    '今日の東京は',
    '今日のとうきょうは',
  ],
  ['matches an entry that was rewritten', { tide_table: 'tides' }, 'See tide table.', 'See tides.'],
  ['skips a phrase', { 'of course': '' }, 'It sank of course.', 'It sank.'],
  ['skips a whole sentence', { 'Thanks for reading': '' }, 'Thanks for reading!', ''],
])('%s', (_name, spokenByWritten, text, expectedText) => {
  const entries = Object.entries(spokenByWritten).map(([written, spoken]) => ({ written, spoken }));

  expect(applyPronunciations(text, entries, 'en')).toBe(expectedText);
});
