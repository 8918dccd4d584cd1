import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import createJsonParsePlugin from '../../scripts/babelPluginJsonParse';

const LONG_TEXT = 'a'.repeat(500_000);

function compileExpression(source: string) {
  const options = { configFile: false, compact: true, plugins: [createJsonParsePlugin] };
  return transformSync(`(${source})`, options).code;
}

test('compiles a long literal to a `JSON.parse` call with the same value', () => {
  const code = compileExpression(`{ text: '${LONG_TEXT}', 'é"': { 7: [1.5, null] } }`);

  expect(code.startsWith('JSON.parse(')).toBe(true);
  expect(runInNewContext(code)).toEqual({ text: LONG_TEXT, 'é"': { 7: [1.5, null] } });
});

test.each([
  ['is short', "{ text: 'a' }"],
  ['is not constant', `{ text: '${LONG_TEXT}', count: getCount() }`],
  ['JSON cannot represent', `{ text: '${LONG_TEXT}', limit: Infinity }`],
])('keeps a literal that %s', (_description, source) => {
  expect(compileExpression(source).includes('JSON.parse')).toBe(false);
});
