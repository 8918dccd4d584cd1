/** Spaces, punctuation, symbols and emoji. An interpreter takes several times as long for `\P{L}`. */
export const SYMBOL_CLASS =
  '[\\s!-/:-@[-`{-¿\\u2000-\\u2bff\\u3000-\\u303f\\ud800-\\udfff\\ufe0f\\uff01-\\uff0f\\uff1a-\\uff1f]';

const SYMBOLS_PATTERN = new RegExp(`${SYMBOL_CLASS}+`, 'g');

/** Reduces `text` to its letters and digits in lower case, so that two renderings of it are equal. */
export function buildComparisonKey(text: string): string {
  return text.toLowerCase().replace(SYMBOLS_PATTERN, '');
}
