import type { RuleMatch } from '../applyRules';
import { FUNCTION_WORDS } from '../vocabulary/functionWords';

/** A number with its decimal and thousands separators, as the source of a pattern. */
export const NUMBER = '\\d{1,12}(?:[.,]\\d{1,12}){0,4}';
/** Asserts that a number is not part of a word, a longer number or an identifier such as "F-16". */
export const NUMBER_START = '\\b(?=\\d)(?<![\\d#][.,]|[A-Z]-|#)';

/** `\b` takes an accented letter for the end of a word. */
export const WORD_END = '(?![\\wÀ-ž])';

/** A determiner and up to three more words, as the first group and the second. */
const DETERMINER_PATTERN =
  /\b(an?|another|each|its|his|my|no|our|the|their|this|your)((?: (?!(?:an?|the) )[a-z-]+){0,3}) $/i;
/** After these, a quantity stands alone: "a further 5 million dollars". */
const QUANTIFIER_PATTERN =
  /^ (?:additional|combined|cool|estimated|extra|final|first|full|further|good|last|mere|next|other|remaining|reported|staggering|whopping)$/;
/** The first half of a range or of a dimension, as in "a 4 by 8 ft bed". */
const LEADING_QUANTITY_PATTERN = /\d[\d.,]{0,12}(?: ?[a-z.]{1,12})? (?:by|to|–) $/;
/** The second half of a dimension, or the same quantity in another unit: "a 10 km (6-mile) walk". */
const TRAILING_QUANTITY_PATTERN = /^ \([$£€]?\d[^()]*\)|^ by [\d.]+ ?[a-z]{1,4}\b\.?/;

/** Matches a number, as the first group, and the pattern whose source is `suffix`. */
export function buildNumberPattern(suffix: string): RegExp {
  return new RegExp(`${NUMBER_START}(${NUMBER})${suffix}`, 'g');
}

export function precedesNoun({ after }: RuleMatch): boolean {
  const word = /^ ["“]?([a-z\d]+)/.exec(
    after.replace(TRAILING_QUANTITY_PATTERN, '').toLowerCase(),
  )?.[1];
  return word !== undefined && !FUNCTION_WORDS.has(word) && !word.endsWith('ly');
}

/** Whether an English quantity takes the singular because it describes the noun after it. */
export function isAttributive(match: RuleMatch): boolean {
  const before = match.before.replace(LEADING_QUANTITY_PATTERN, '');
  const [, determiner, modifiers = ''] = DETERMINER_PATTERN.exec(before) ?? [];
  if (!determiner || !precedesNoun(match) || QUANTIFIER_PATTERN.test(modifiers)) return false;
  if (modifiers.split(' ').some((word) => FUNCTION_WORDS.has(word) || /[^su]s$/.test(word))) {
    return false;
  }
  // "The $5m raised", "the road ran 5 km uphill" and "a bag weighing 5 kg" have verbs.
  if (/^the$/i.test(determiner)) {
    return !/ .* /.test(modifiers) && !/^ \w+(?:ed|ing)\b/.test(match.after);
  }
  return !/\w(?<!ly) [a-z]+(?:ed|ing)$/.test(modifiers);
}

/** Returns the full stop that an abbreviation shares with the end of its sentence, if it does. */
export function getFinalStop({ text, after }: RuleMatch): string {
  return text.endsWith('.') && /^["”’“»)\]]*$/.test(after) ? '.' : '';
}

/** `forms` is a noun as "meter(s)", or as "foot|feet" if its plural is not a suffix. */
export function inflectNoun(forms: string, isSingular: boolean): string {
  const [singular = '', plural = singular] = forms.split('|');
  return isSingular ? singular.replace(/\(\w+\)/g, '') : plural.replace(/[()]/g, '');
}
