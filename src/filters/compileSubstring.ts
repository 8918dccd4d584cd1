import { UNSPACED_CHARACTER_PATTERN } from '../utils/countWords';
import { normalizeForMatching } from '../utils/normalizeForMatching';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;

/** Publishers and phone keyboards each choose between straight and typographic quotation marks. */
function normalizeText(text: string): string {
  return normalizeForMatching(text)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ');
}

/** Whitespace at an end of `value` requires a word boundary there. */
export function parseSubstring(value: string): {
  substring: string;
  startsWord: boolean;
  endsWord: boolean;
} {
  return {
    substring: normalizeText(value),
    startsWord: /^\s/.test(value),
    endsWord: /\s$/.test(value),
  };
}

/** Chinese and Japanese have no spaces, so any of their characters may start a word. */
function continuesWord(character: string): boolean {
  return WORD_CHARACTER_PATTERN.test(character.replace(UNSPACED_CHARACTER_PATTERN, ''));
}

export function compileSubstring(value: string): (text: string) => boolean {
  const { substring, startsWord, endsWord } = parseSubstring(value);
  if (substring === '') return () => false;
  return (rawText) => {
    const text = normalizeText(rawText);
    let index = text.indexOf(substring);
    while (index >= 0) {
      const isStartValid = !startsWord || !continuesWord(text.charAt(index - 1));
      const isEndValid = !endsWord || !continuesWord(text.charAt(index + substring.length));
      if (isStartValid && isEndValid) return true;
      index = text.indexOf(substring, index + 1);
    }
    return false;
  };
}
