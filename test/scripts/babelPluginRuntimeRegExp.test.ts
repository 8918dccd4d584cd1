import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import createRuntimeRegExpPlugin from '../../scripts/babelPluginRuntimeRegExp';

function compileSource(source: string) {
  return transformSync(source, { configFile: false, plugins: [createRuntimeRegExpPlugin] }).code;
}

test('compiles a literal with a Unicode property to a `RegExp` call with the same value', () => {
  const literal = String.raw`/\p{L}+\/"é"\\\d/giu`;

  const code = compileSource(literal);

  expect(code.includes('new RegExp(')).toBe(true);
  expect(String(runInNewContext(code))).toBe(literal);
});

test('compiles a literal in a function once', () => {
  const getPattern = runInNewContext(compileSource('() => /\\p{L}/u'));

  expect(getPattern()).toBe(getPattern());
});

test.each([
  ['has no Unicode property', '/[a-z]/u'],
  ['is in a function and has a `lastIndex`', '(text) => /\\p{L}/gu.test(text)'],
])('keeps a literal that %s', (_description, source) => {
  expect(compileSource(source).includes('RegExp')).toBe(false);
});
