import { compileCondition } from '../../src/filters/compileCondition';
import { validateCondition } from '../../src/filters/validateCondition';

test.each([
  ['contains', 'FERRY', 'Ferry fares frozen', true],
  ['contains', 'cafe', 'A repair café', true],
  ['contains', ' ferry  fares ', 'Ferry\u00a0fares', true],
  ['contains', "editor's pick", 'Editor’s pick', true],
  ['contains', 'c++', 'Why C++ endures', true],
  ['contains', '.*', 'Ferry fares frozen', false],
  ['contains', '新闻', '今日新闻摘要', true],
  ['notContains', 'ferry', 'Ferry fares frozen', false],
  ['notContains', 'ferry', 'Night trains return', true],
  ['regex', '^(live|video):', 'LIVE: the vote', true],
  ['regex', '^(live|video):', 'How we live: a survey', false],
  ['regex', '\\bad\\b', 'The road ahead', false],
  ['regex', 'новост[иь]', 'НОВОСТИ дня', true],
] as const)('%s %j on the title %j is %s', (op, value, title, expected) => {
  expect(compileCondition({ field: 'title', op, value })(title)).toBe(expected);
});

test.each([
  ['fish & chips', true],
  ['sponsored', false],
])('tests the visible text of content for %j', (value, expected) => {
  const isMatch = compileCondition({ field: 'content', op: 'contains', value });

  expect(isMatch('<p class="sponsored">Fish &amp; <em>chips</em></p>')).toBe(expected);
});

test.each([
  ['title', 'contains', true],
  ['title', 'regex', true],
  ['author', 'contains', false],
] as const)('a word of the translated title matches %s %s: %s', (field, op, expected) => {
  expect(compileCondition({ field, op, value: 'Fähre' })('Ferry', 'Fähre')).toBe(expected);
});

test('treats a missing author as empty text', () => {
  expect(compileCondition({ field: 'author', op: 'notContains', value: 'Ada' })(null)).toBe(true);
});

test('finishes a pattern that needs exponential time with backtracking', () => {
  const isMatch = compileCondition({ field: 'title', op: 'regex', value: '^(a+)+$' });

  expect(isMatch(`${'a'.repeat(5000)}!`)).toBe(false);
});

test.each([
  ['only spaces', '  ', 'Enter the text to look for.'],
  ['201 characters', 'a'.repeat(201), 'Use at most 200 characters.'],
  ['an unclosed group', '(live', 'Not a valid pattern: missing closing )'],
  ['a lookahead', 'a(?!b)', 'Lookahead, lookbehind and backreferences are not supported.'],
  ['a lookbehind', '(?<=a)b', 'Lookahead, lookbehind and backreferences are not supported.'],
  ['a backreference', '(a)\\1', 'Lookahead, lookbehind and backreferences are not supported.'],
  ['a large repeat count', '.{900}', 'This pattern is too complex. Use smaller repeat counts.'],
])('rejects a pattern with %s', (_description, value, expectedMessage) => {
  expect(validateCondition({ field: 'title', op: 'regex', value })).toBe(expectedMessage);
});
