const { isDeepStrictEqual } = require('node:util');

/** Only a table of data, such as the language detector's n-grams, is this long. */
const MIN_SOURCE_LENGTH = 500_000;
const NON_ASCII_PATTERN = /[^ -~]/g;

/** Hermes stores a string in one byte per character only if all of its characters are ASCII. */
function stringifyAsAscii(value) {
  return JSON.stringify(value).replace(
    NON_ASCII_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * A Babel plugin that compiles a very long, constant object literal to a `JSON.parse` call, whose
 * bytecode is smaller: Hermes emits instructions for every nested object of a literal.
 */
module.exports = function createJsonParsePlugin({ template, types }) {
  return {
    visitor: {
      ObjectExpression(path) {
        const isLong = path.node.end - path.node.start >= MIN_SOURCE_LENGTH;
        if (!isLong) return;
        const { confident, value } = path.evaluate();
        if (!confident) return;
        const json = stringifyAsAscii(value);
        if (!isDeepStrictEqual(JSON.parse(json), value)) return;
        path.replaceWith(template.expression.ast`JSON.parse(${types.stringLiteral(json)})`);
      },
    },
  };
};
