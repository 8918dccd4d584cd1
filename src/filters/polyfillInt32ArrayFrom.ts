/**
 * Hermes's `Int32Array.from` returns an empty array for a `Set`, from which re2js builds its DFA's
 * character classes: https://github.com/facebook/hermes/issues/1881
 */
export function polyfillInt32ArrayFrom(): void {
  if (Int32Array.from(new Set([0])).length === 1) return;
  const createFromArray = Int32Array.from;
  Int32Array.from = (source: Iterable<unknown> | ArrayLike<unknown>, ...mapArguments: unknown[]) =>
    Reflect.apply(createFromArray, Int32Array, [Array.from(source), ...mapArguments]);
}
