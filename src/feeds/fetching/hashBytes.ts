const BYTES_PER_WORD = 4;
const MULTIPLIER = 0x5bd1e995;

/**
 * A non-cryptographic hash that detects a changed download. It reads a word at a time because
 * Hermes interprets the loop, which runs over every feed on every refresh.
 */
export function hashBytes(bytes: Uint8Array): string {
  const words = new Int32Array(Math.ceil(bytes.length / BYTES_PER_WORD));
  new Uint8Array(words.buffer).set(bytes);
  const hash = words.reduce((state, word) => {
    const product = Math.imul(state ^ word, MULTIPLIER);
    return product ^ (product >>> 15);
  }, 0);
  return `${bytes.length}:${hash}`;
}
