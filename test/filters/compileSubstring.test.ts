import { compileSubstring } from '../../src/filters/compileSubstring';

test.each([
  ['ad', 'Road closed', true],
  [' ad ', 'Road closed', false],
  [' ad ', 'Ad: a new sofa', true],
  [' ad ', 'The road in the ad', true],
  [' ad', 'Advice for cyclists', true],
  ['ad ', 'Advice for cyclists', false],
  [' мир ', 'Владимир', false],
  ['新闻 ', '今日新闻摘要', true],
])('finding %j in %j is %s', (value, text, expected) => {
  expect(compileSubstring(value)(text)).toBe(expected);
});
