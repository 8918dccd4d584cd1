import { translatePhrase } from '../phrases/buildPhrase';
import { isSpeakable } from './cleanSpokenText';
import {
  CODE_PUNCTUATION_NAMES,
  CODE_SYMBOL_NAMES,
  SUBSTITUTE_WORDS,
} from './vocabulary/signWords';

/** A listener cannot follow code with more symbols. */
const MAX_SYMBOL_COUNT = 5;

const SYMBOL_PATTERN = /[-=]>|[!<>]=|[!-/:-@[-`{-~]/g;
/** A voice reads these correctly, or the rules for prose shorten them. */
const PROSE_PATTERN = /^(?:https?:\/\/\S+|[\w.-]+@[\w.-]+|\$?[\d.,]+%?)$/;
/** A hyphen or an apostrophe inside a word, or the point of a number. */
const WORD_JOINER_PATTERN = /^(?:\w[-']\w|\d\.\d)$/;

/** Returns `code` as a programmer would say it. Returns it unchanged in a language without words. */
export function readInlineCode(code: string, language: string): string {
  const substitute = translatePhrase(SUBSTITUTE_WORDS.code, language);
  const hasWords = isSpeakable(code);
  if (!substitute || (hasWords && PROSE_PATTERN.test(code))) return code;

  const names = hasWords ? CODE_SYMBOL_NAMES : { ...CODE_SYMBOL_NAMES, ...CODE_PUNCTUATION_NAMES };
  // The brackets of a tag, a placeholder or a type parameter are not comparisons.
  const text = hasWords
    ? code.replace(/<\/?(?=[A-Za-z'&])|(?<=[\w"'\]>])\/?>(?!=)| \/>/g, ' ').replace(/={2,3}/g, '=')
    : code;
  let symbolCount = 0;
  const words = text.replace(SYMBOL_PATTERN, (symbol, offset: number) => {
    if (WORD_JOINER_PATTERN.test(text.slice(Math.max(0, offset - 1), offset + 2))) return symbol;
    const name = translatePhrase(names[symbol.replace('=>', '->')] ?? {}, language);
    if (name) symbolCount += 1;
    return name ? ` ${name} ` : symbol.replace(/[^,]/, '') + ' ';
  });
  return symbolCount > MAX_SYMBOL_COUNT ? substitute : words.replace(/ +/g, ' ').trim();
}
