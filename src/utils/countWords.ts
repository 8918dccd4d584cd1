/** Kana and Han characters, which are written without spaces between words. */
export const UNSPACED_CHARACTER_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]/g;

const UNSPACED_CHARACTERS_PER_WORD = 2;

/** Allocating a match takes longer than scanning a word, so most words are matched in groups. */
const WORDS_PER_GROUP = 32;
const WORD_GROUP_PATTERN = new RegExp(String.raw`(?:\S+\s+){${WORDS_PER_GROUP}}`, 'gy');

export function countWords(text: string): number {
  const spacedText = text.replace(UNSPACED_CHARACTER_PATTERN, '');
  const unspacedCharacterCount = text.length - spacedText.length;
  const unspacedWordCount = Math.ceil(unspacedCharacterCount / UNSPACED_CHARACTERS_PER_WORD);
  return countSpacedWords(spacedText) + unspacedWordCount;
}

function countSpacedWords(text: string): number {
  const trimmedText = text.trimStart();
  const groups = trimmedText.match(WORD_GROUP_PATTERN) ?? [];
  const remainingWords = trimmedText.slice(groups.join('').length).match(/\S+/g) ?? [];
  return groups.length * WORDS_PER_GROUP + remainingWords.length;
}
