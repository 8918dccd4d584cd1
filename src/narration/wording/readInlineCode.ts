import { translatePhrase } from '../phrases/buildPhrase';
import { isSpeakable } from './cleanSpokenText';
import { CODE_PUNCTUATION_NAMES, getSymbolName, SUBSTITUTE_WORDS } from './vocabulary/signWords';

/** A listener cannot follow code with more symbols. */
const MAX_SYMBOL_COUNT = 5;
/** The limit for a command of more than `MAX_WORD_COUNT` spoken words. */
const MAX_COMMAND_SYMBOL_COUNT = 2;
const MAX_WORD_COUNT = 10;

const SYMBOL_PATTERN = /[-=]>|[!<>]=|&&|[!-/:-@[-`{-~]/g;
/** A voice reads these correctly, or the rules for prose shorten them. */
const PROSE_PATTERN = /^(?:https?:\/\/\S+|[\w.-]+@[\w.-]+|\$?[\d.,]+%?)$/;
/** A hyphen or an apostrophe inside a word, or the point of a number. */
const WORD_JOINER_PATTERN = /^(?:\w[-']\w|\d\.\d)$/;
/** Punctuation, between its two neighbors, that is an operator: "!done", "a ? b : c", "80:8080". */
const OPERATOR_PATTERN = /^(?:[ (]!\w|[ ?][?:][ ?]|\d:\d)$/;

/** Returns `code` as a programmer would say it. Returns it unchanged in a language without words. */
export function readInlineCode(code: string, language: string): string {
  const substitute = translatePhrase(SUBSTITUTE_WORDS.code, language);
  const hasWords = isSpeakable(code);
  if (!substitute || (hasWords && PROSE_PATTERN.test(code))) return code;

  // The brackets of a tag, a placeholder or a type parameter are not comparisons.
  const text = hasWords
    ? code
        .replace(/<\/?(?=[A-Za-z'&])(?<!\b[a-z]<)|(?<=[\w"'\]>])\/?>(?!=)| \/>/g, ' ')
        .replace(/={2,3}/g, '=')
    : code;
  let symbolCount = 0;
  const spokenText = text.replace(SYMBOL_PATTERN, (symbol, offset: number) => {
    const context = ` ${text}`.slice(offset, offset + 3);
    if (WORD_JOINER_PATTERN.test(context)) return symbol;
    const isSilent =
      hasWords && symbol in CODE_PUNCTUATION_NAMES && !OPERATOR_PATTERN.test(context);
    const name = isSilent ? null : getSymbolName(symbol.replace('=>', '->'), language);
    if (name) symbolCount += 1;
    return name ? ` ${name} ` : symbol.replace(/[^,]/, '') + ' ';
  });
  const words = spokenText.trim().split(/ +/);
  const maxSymbolCount =
    words.length > MAX_WORD_COUNT ? MAX_COMMAND_SYMBOL_COUNT : MAX_SYMBOL_COUNT;
  return symbolCount > maxSymbolCount ? substitute : words.join(' ');
}
