import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import createPackedTablePlugin from '../../scripts/babelPluginPackedTable';

const LONG_KEY = 'a'.repeat(500_000);

function compileExpression(source: string) {
  const options = { configFile: false, compact: true, plugins: [createPackedTablePlugin] };
  return transformSync(`(${source})`, options).code;
}

test('compiles a long table to a call with the same value', () => {
  const table = { [LONG_KEY]: { 0: 0, 59: 255 }, 'é"': { 0: 127 }, empty: {} };

  const code = compileExpression(JSON.stringify(table));

  expect(code.includes('unpackTable')).toBe(true);
  expect(runInNewContext(code)).toEqual(table);
});

test('compiles a long table inside another literal', () => {
  const value = { name: 'small', parent: null, table: { [LONG_KEY]: { 7: 180 } } };

  const code = compileExpression(JSON.stringify(value));

  expect(code.includes('unpackTable')).toBe(true);
  expect(runInNewContext(code)).toEqual(value);
});

test.each([
  ['is short', '{ key: { 7: 180 } }'],
  ['is not constant', `{ ${LONG_KEY}: { 7: getScore() } }`],
  ['has a value above 255', `{ ${LONG_KEY}: { 7: 256 } }`],
  ['has a fractional value', `{ ${LONG_KEY}: { 7: 1.5 } }`],
  ['has a column that is not a number', `{ ${LONG_KEY}: { en: 180 } }`],
  ['has the separator in a key', `{ '${LONG_KEY}\\x7f': { 7: 180 } }`],
])('keeps a literal that %s', (_description, source) => {
  expect(compileExpression(source).includes('unpackTable')).toBe(false);
});
