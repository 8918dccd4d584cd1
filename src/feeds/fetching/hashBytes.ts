const BYTES_PER_WORD = 4;
const MULTIPLIER = 0x5bd1e995;

/**
 * A non-cryptographic hash that detects a changed download. It reads a word at a time because
 * Hermes interprets the loop, which runs over every feed on every refresh.
 */
export function hashBytes(bytes: Uint8Array): string {
  const words = new Int32Array(Math.ceil(bytes.length / BYTES_PER_WORD));
  new Uint8Array(words.buffer).set(bytes);
  // In an interpreter, these two property lookups would take half of the loop's time.
  const { imul } = Math;
  const wordCount = words.length;
  let hash = 0;
  for (let index = 0; index < wordCount; index += 1) {
    const product = imul(hash ^ (words[index] ?? 0), MULTIPLIER);
    hash = product ^ (product >>> 15);
  }
  return `${bytes.length}:${hash}`;
}
