import { convertToSuperscript } from '../../src/articles/convertToSuperscript';

test('converts an exponent', () => {
  expect(convertToSuperscript('n−1')).toBe('ⁿ⁻¹');
});

test('leaves text with a character that has no superscript form', () => {
  expect(convertToSuperscript('[1]')).toBe('[1]');
});
