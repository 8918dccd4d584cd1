import { uniq } from 'es-toolkit/array';

type Substitution = [typed: string, written: string];

/**
 * By alphabet, the letters that SQLite's tokenizer does not reduce to what users type for them.
 * Varying the query, instead of folding the index, keeps the author's text there for snippets.
 */
// prettier-ignore
const ALPHABETS: Substitution[][] = [
  [['l', 'ł']],
  [['o', 'ø'], ['oe', 'ø'], ['ae', 'æ'], ['d', 'ð'], ['th', 'þ']],
  [['ss', 'ß']],
  [['oe', 'œ']],
  [['d', 'đ'], ['dj', 'đ']],
  [['i', 'ı']],
  [['h', 'ħ']],
  [['е', 'ё']],
  [
    ['α', 'ά'], ['ε', 'έ'], ['η', 'ή'], ['ι', 'ί'], ['ο', 'ό'], ['υ', 'ύ'], ['ω', 'ώ'],
    ['ι', 'ϊ'], ['ι', 'ΐ'], ['υ', 'ϋ'], ['υ', 'ΰ'],
  ],
];
const MAX_SPELLINGS_PER_ALPHABET = 64;

/** Lists `term` and the other ways to write it: "lodz" is also "łodz", and "łodz" also "lodz". */
export function listSpellings(term: string): string[] {
  const typedTerm = ALPHABETS.flat().reduce(
    (text, [typed, written]) => text.replaceAll(written, typed),
    term.normalize('NFC').toLowerCase(),
  );
  const spellings = ALPHABETS.flatMap((alphabet) => applySubstitutions(typedTerm, alphabet));
  return uniq([term.toLowerCase(), ...spellings]);
}

/** Breadth first, so that the limit drops the spellings with the most substitutions. */
function applySubstitutions(term: string, substitutions: Substitution[]): string[] {
  const spellings = new Set([term]);
  // The iterator of a `Set` also visits the values that the loop adds.
  for (const spelling of spellings) {
    for (const [typed, written] of substitutions) {
      for (const { index } of spelling.matchAll(new RegExp(`(?=${typed})`, 'g'))) {
        if (spellings.size >= MAX_SPELLINGS_PER_ALPHABET) return [...spellings];
        spellings.add(spelling.slice(0, index) + written + spelling.slice(index + typed.length));
      }
    }
  }
  return [...spellings];
}
