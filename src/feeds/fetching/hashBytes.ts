const BYTES_PER_WORD = 4;
/** Its product with a word is exact, so it needs no `Math.imul`, which would double the time. */
const MULTIPLIER = 1_000_003;

/**
 * A non-cryptographic hash that detects a changed download. It reads a word at a time because
 * Hermes interprets the loop, which runs over every feed on every refresh.
 */
export function hashBytes(bytes: Uint8Array): string {
  const words = new Int32Array(Math.ceil(bytes.length / BYTES_PER_WORD));
  new Uint8Array(words.buffer).set(bytes);
  // An interpreter would repeat this lookup in each iteration.
  const wordCount = words.length;
  let hash = 0;
  for (let index = 0; index < wordCount; index += 1) {
    const product = ((hash ^ (words[index] ?? 0)) * MULTIPLIER) | 0;
    hash = product ^ (product >>> 15);
  }
  return `${bytes.length}:${hash}`;
}
