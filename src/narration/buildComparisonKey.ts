/** Reduces `text` to its letters and digits in lower case, so that two renderings of it are equal. */
export function buildComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');
}
