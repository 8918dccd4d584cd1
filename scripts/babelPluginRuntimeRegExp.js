const UNICODE_PROPERTY_PATTERN = /\\p\{/i;

/**
 * A Babel plugin that turns a regular expression literal with a Unicode property into a `RegExp`
 * call. Hermes precompiles a literal, in which each `\p{L}` takes 5 kB of the bundle. A literal in a
 * function is kept, because the call would compile it on every run of that function.
 */
module.exports = function createRuntimeRegExpPlugin({ template, types }) {
  return {
    visitor: {
      RegExpLiteral(path) {
        const { pattern, flags } = path.node;
        if (!UNICODE_PROPERTY_PATTERN.test(pattern) || !path.scope.path.isProgram()) return;
        path.replaceWith(
          template.expression
            .ast`new RegExp(${types.stringLiteral(pattern)}, ${types.stringLiteral(flags)})`,
        );
      },
    },
  };
};
