import { decodeHTMLStrict } from 'entities';
import { translatePhrase } from '../phrases/buildPhrase';
import { applyRules, type Rule, type RuleMatch } from './applyRules';
import { isSpeakable } from './cleanSpokenText';
import {
  CODE_OPERATOR_NAMES,
  CODE_PUNCTUATION_NAMES,
  getSymbolName,
  SUBSTITUTE_WORDS,
} from './vocabulary/signWords';

/** A listener cannot follow code with more named symbols. */
const MAX_SYMBOL_COUNT = 4;
/** The limit for a command of more than `MAX_WORD_COUNT` spoken words. */
const MAX_COMMAND_SYMBOL_COUNT = 2;
const MAX_WORD_COUNT = 10;
/** A path or a qualified name with more of one separator is read as its words alone. */
const MAX_SEPARATOR_COUNT = 2;

const SYMBOL_PATTERN = /[-=]>|[!<>]=|&&|\|\||[!-/:-@[-`{-~]/g;
/** A voice reads these correctly, or the rules for prose shorten them. */
const PROSE_PATTERN =
  /^(?:(?:https?:\/\/|www\.)\S+|[\w.-]+@[\w.-]+|\$?[\d.,]+%?|[A-Z][a-z]+(?: [A-Za-z\d-]+){4,})$/;
/** A hyphen or an apostrophe inside a word, or the point of a number. */
const WORD_JOINER_PATTERN = /^(?:\w[-']\w|\d\.\d)$/;
/** A symbol, between its two neighbors, that is an operator: "!done", "a - b", "f(-1)". */
const OPERATOR_PATTERN = /^(?:[ (]![\w(]| - |[ (=]-\d)$/;
/** Punctuation, between its two neighbors, that has a meaning: "a ? b : c", "80:8080", "int?", `":"`. */
const MEANINGFUL_PUNCTUATION_PATTERN = /^(?:[ ?][?:][ ?]|\d:\d|\w\?|"[^"]"|'[^']')$/;

function removeRepeatedSeparator({ text, input }: RuleMatch): string | null {
  const isName = !input.trim().includes(' ');
  return isName && input.split(text).length - 1 > MAX_SEPARATOR_COUNT ? ' ' : null;
}

/** Removes what programmers leave out when they read code aloud. */
// prettier-ignore
const SILENT_SYMBOL_RULES: Rule[] = [
  // The brackets of a tag, a placeholder or a type parameter are not comparisons.
  [/<\/?(?=[A-Za-z'&…])(?<!\b[a-z]<)(.*[^-= ]) ?>(?!=)/g, ({ groups: [content = ''] }) => ` ${content.replace(/<\/?|(?<![-=])>|\/$/g, ' ')} `],
  // An ellipsis, the ends of a path, and the dot of a method.
  [/\.{3}|(?<![^ ])[~.]\/(?=\.?\w)|(?<=\w)\/$|^\.(?=\w+\()/g, ' '],
  [/[./\\](?<!^\/|\d\.(?=\d))/g, removeRepeatedSeparator],
  [/\b__([a-z]\w*?)__\b/g, 'dunder $1'],
  [/!==/g, '!='],
];

/** Returns the name of the `symbol` at `offset` of `code`, or null if it only structures words. */
function findSymbolName(
  symbol: string,
  { code, offset, language }: { code: string; offset: number; language: string },
): string | null {
  const context = ` ${code}`.slice(offset, offset + 3);
  const operatorNames = CODE_OPERATOR_NAMES[symbol];
  if (operatorNames && (symbol.length > 1 || OPERATOR_PATTERN.test(context))) {
    return translatePhrase(operatorNames, language);
  }
  const isUnpairedQuote = symbol === "'" && code.indexOf("'") === code.lastIndexOf("'");
  const isNamed =
    !(symbol in CODE_PUNCTUATION_NAMES) ||
    isUnpairedQuote ||
    MEANINGFUL_PUNCTUATION_PATTERN.test(context);
  return isNamed ? getSymbolName(symbol, language) : null;
}

/** Returns null if `source`, which has words, is too long to follow. */
function readExpression(source: string, language: string): string | null {
  const code = applyRules(source, SILENT_SYMBOL_RULES);
  let symbolCount = 0;
  const spokenText = code.replace(SYMBOL_PATTERN, (symbol, offset: number) => {
    if (WORD_JOINER_PATTERN.test(` ${code}`.slice(offset, offset + 3))) return symbol;
    const name = findSymbolName(symbol, { code, offset, language });
    if (name) symbolCount += 1;
    return name ? ` ${name} ` : `${symbol.replace(/[^,]/, '')} `;
  });
  const words = spokenText.trim().split(/ +/);
  const maxSymbolCount =
    words.length > MAX_WORD_COUNT ? MAX_COMMAND_SYMBOL_COUNT : MAX_SYMBOL_COUNT;
  return symbolCount > maxSymbolCount ? null : words.join(' ').replaceAll(' ,', ',');
}

/** Code without words is there for its symbols, so each is named. Returns null for too many. */
function spellSymbols(code: string, language: string): string | null {
  const symbols = code.replace(/^[("](.+)[)"]$/, '$1').match(/[-=]>|\S/gu) ?? [];
  if (symbols.length > MAX_SYMBOL_COUNT) return null;
  return symbols.map((symbol) => getSymbolName(symbol, language) ?? symbol).join(' ');
}

/** Returns `source` as a programmer would say it. Returns it unchanged in a language without words. */
export function readInlineCode(source: string, language: string): string {
  const substitute = translatePhrase(SUBSTITUTE_WORDS.code, language);
  if (!substitute || (isSpeakable(source) && PROSE_PATTERN.test(source))) return source;
  // An entity by itself is what the text is about. Inside other code, it was escaped twice.
  const code = /^&#?\w+;$/.test(source) ? source : decodeHTMLStrict(source);
  const words = isSpeakable(code) ? readExpression(code, language) : spellSymbols(code, language);
  return words ?? substitute;
}
