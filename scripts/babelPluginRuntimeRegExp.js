const UNICODE_PROPERTY_PATTERN = /\\p\{/i;
const STATEFUL_FLAG_PATTERN = /[gy]/;

/**
 * A Babel plugin that turns a regular expression literal with a Unicode property into a `RegExp`
 * call, which runs once. Hermes precompiles a literal, in which each `\p{L}` takes 5 kB of the bundle.
 */
module.exports = function createRuntimeRegExpPlugin({ template, types }) {
  return {
    visitor: {
      RegExpLiteral(path) {
        const { pattern, flags } = path.node;
        if (!UNICODE_PROPERTY_PATTERN.test(pattern)) return;
        // The runs of a function or a loop must not share a `lastIndex`.
        if (STATEFUL_FLAG_PATTERN.test(flags) && !path.scope.path.isProgram()) return;
        const variable = path.scope.getProgramParent().generateDeclaredUidIdentifier('pattern');
        const callArguments = [pattern, flags].map((text) => types.stringLiteral(text));
        path.replaceWith(template.expression.ast`${variable} ??= new RegExp(${callArguments})`);
      },
    },
  };
};
