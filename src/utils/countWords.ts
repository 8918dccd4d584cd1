/** Kana and Han characters, which are written without spaces between words. */
export const UNSPACED_CHARACTER_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]/g;

const UNSPACED_CHARACTERS_PER_WORD = 2;

export function countWords(text: string): number {
  const spacedText = text.replace(UNSPACED_CHARACTER_PATTERN, '');
  const unspacedCharacterCount = text.length - spacedText.length;
  const spacedWordCount = spacedText.match(/\S+/g)?.length ?? 0;
  return spacedWordCount + Math.ceil(unspacedCharacterCount / UNSPACED_CHARACTERS_PER_WORD);
}
