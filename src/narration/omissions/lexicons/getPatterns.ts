import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { SYMBOL_CLASS } from '../../buildComparisonKey';
import { DUTCH } from './dutch';
import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { ITALIAN } from './italian';
import type { Lexicon } from './lexicon';
import { PORTUGUESE } from './portuguese';
import { SPANISH } from './spanish';

export type Patterns = Lexicon<RegExp>;

const LEXICONS: Record<string, Lexicon> = {
  de: GERMAN,
  es: SPANISH,
  fr: FRENCH,
  it: ITALIAN,
  nl: DUTCH,
  pt: PORTUGUESE,
};

/** `\b` takes an accented letter for punctuation. */
const LETTERS = 'a-zß-ÿ';
const WORD_START = `(?:^|[^${LETTERS}])(?! )`;
const LEADING_SYMBOLS_PATTERN = new RegExp(`^${SYMBOL_CLASS}+`);
const ANCHORED_KINDS: (keyof Lexicon)[] = ['continuations', 'dependents', 'biographies'];

const compileLexicon = memoize((lexicon: Lexicon): Patterns =>
  mapValues(lexicon, (phrases, kind) => {
    // The anchored phrases have a group of their own, so that they are not tried at each word.
    const phrasesByStart = groupBy(phrases, (phrase) =>
      ANCHORED_KINDS.includes(kind) || phrase.startsWith('^') ? '^' : WORD_START,
    );
    const groups = Object.entries(phrasesByStart).map(
      ([start, group]) => `${start}(?:${group.join('|')})`,
    );
    return new RegExp(`(?:${groups.join('|')})(?![${LETTERS}])`);
  }),
);

/** A language with no lexicon gets the English one, which the plug-ins of many sites speak. */
export function getPatterns(language: string): Patterns {
  return compileLexicon(LEXICONS[language] ?? ENGLISH);
}

/** Returns `text` in the form that `Patterns` match. */
export function normalizeText(text: string): string {
  return text.toLowerCase().replace(LEADING_SYMBOLS_PATTERN, '').replace(/’/g, "'");
}
