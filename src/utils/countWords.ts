/** Kana and Han characters, which are written without spaces between words. */
export const UNSPACED_CHARACTER_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]/g;

const UNSPACED_CHARACTERS_PER_WORD = 2;

export function countWords(text: string): number {
  const spacedText = text.replace(UNSPACED_CHARACTER_PATTERN, '');
  const unspacedCharacterCount = text.length - spacedText.length;
  // Splitting at a string takes two thirds of the time of a regex match for each word.
  const spacedWordCount = spacedText
    .replace(/[^\S ]/g, ' ')
    .split(' ')
    .filter(Boolean).length;
  return spacedWordCount + Math.ceil(unspacedCharacterCount / UNSPACED_CHARACTERS_PER_WORD);
}
