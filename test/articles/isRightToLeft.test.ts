import { isRightToLeft } from '../../src/articles/isRightToLeft';

test.each([
  ['Arabic', 'غادرت العبارة في موعدها.', true],
  ['Hebrew that starts with a Latin name', 'Earshot קורא את החדשות בקול', true],
  ['English that starts with a Hebrew word', 'שלום is how the captain greets us', false],
  ['a number', '1,190', false],
])('finds the direction of %s', (_condition, text, expectedResult) => {
  expect(isRightToLeft(text)).toBe(expectedResult);
});
