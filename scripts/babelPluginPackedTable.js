const { isDeepStrictEqual } = require('node:util');

/** Only a table of data, such as the language detector's n-grams, is this long. */
const MIN_SOURCE_LENGTH = 500_000;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
/** The ASCII control character that JSON does not escape. */
const SEPARATOR = '\x7f';

/** Hermes stores a string in one byte per character only if all of its characters are ASCII. */
function stringifyAsAscii(value) {
  return JSON.stringify(value).replace(
    NON_ASCII_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Each cell is one code unit: `column + 1` in the high byte, so that it is never `SEPARATOR`. */
function packRow(row) {
  return Object.entries(row ?? {})
    .map(([column, value]) => String.fromCharCode(((Number(column) + 1) << 8) | value))
    .join('');
}

function packTable(table) {
  const rows = Object.values(table).map(packRow);
  const distinctRows = [...new Set(rows)];
  const indicesByRow = new Map(distinctRows.map((row, index) => [row, index]));
  return {
    keysJson: stringifyAsAscii(Object.keys(table).join(SEPARATOR)),
    packedRows: distinctRows.join(SEPARATOR),
    rowIndices: rows.map((row) => String.fromCharCode(indicesByRow.get(row))).join(''),
    separator: SEPARATOR,
  };
}

/** Its source is copied into the bundle, so it must not refer to this module's other names. */
function unpackTable({ keysJson, packedRows, rowIndices, separator }) {
  const rows = packedRows.split(separator).map((cells) => {
    const row = {};
    for (let cellIndex = 0; cellIndex < cells.length; cellIndex += 1) {
      const cell = cells.charCodeAt(cellIndex);
      row[(cell >> 8) - 1] = cell & 0xff;
    }
    return row;
  });
  const keys = JSON.parse(keysJson).split(separator);
  const table = {};
  keys.forEach((key, keyIndex) => {
    table[key] = rows[rowIndices.charCodeAt(keyIndex)];
  });
  return table;
}

/**
 * A Babel plugin that compiles a very long, constant table of bytes, `{ key: { 7: 180 }, … }`, to
 * strings and a call that rebuilds it: Hermes emits instructions for every nested object of a
 * literal. Equal rows become one object, so the table must be read-only. A literal that the call
 * would not rebuild exactly is left as it is.
 */
module.exports = function createPackedTablePlugin({ template, types }) {
  return {
    visitor: {
      ObjectExpression(path) {
        const isLong = path.node.end - path.node.start >= MIN_SOURCE_LENGTH;
        if (!isLong) return;
        const { confident, value: table } = path.evaluate();
        if (!confident) return;
        const packedTable = packTable(table);
        if (!isDeepStrictEqual(unpackTable(packedTable), table)) return;
        const callee = template.expression.ast(unpackTable.toString());
        path.replaceWith(types.callExpression(callee, [types.valueToNode(packedTable)]));
      },
    },
  };
};
