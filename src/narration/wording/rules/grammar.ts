import type { RuleMatch } from '../applyRules';

/** A number with its decimal and thousands separators, as the source of a pattern. */
export const NUMBER = '\\d{1,12}(?:[.,]\\d{1,12}){0,4}';
/** Asserts that a number is not part of a word, a longer number or an identifier such as "F-16". */
export const NUMBER_START = '\\b(?=\\d)(?<![\\d#][.,]|[A-Z]-|#)';

/** `\b` takes an accented letter for the end of a word. */
export const WORD_END = '(?![\\wÀ-ž])';

/** These English words have a capital only at the start of a sentence. */
export const SENTENCE_OPENER_PATTERN =
  /^ ?(?:A|An|And|As|At|But|For|Her?|His|If|In|It|Many|Most|Once|Our|She|Some|That|The|There|These|They|This|Use|We|When|While|With|You|Your)[ ’']/;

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

/** The English words that are neither a noun that a quantity describes nor an adjective before it. */
const FUNCTION_WORDS = new Set(
  (
    'a about above abroad across after again against ago ahead all alone along already amid among an and ' +
    'apart apiece are around as at away back because been before behind below between beyond both but by ' +
    'came can compared could deep depending despite did does down due during each earlier east even every ' +
    'following for from had has have he heavier her here high higher his i if in including instead into is ' +
    'it its just larger last later left less lighter long longer lost lower made may might more most must near ' +
    'next north not now of off old on once onto or out outside over overall overnight paid past per plus ' +
    'said she shorter should since so south spent tall than that the then there they thick this though ' +
    'through throughout to today total toward towards under unless until up upfront upon using versus via ' +
    'was we went were west when where which while who wide will with within without worldwide worth would ' +
    'x yesterday yet you monday tuesday wednesday thursday friday saturday sunday'
  ).split(' '),
);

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
  // "The $5m raised" and "a firm earned $5m selling oars" have verbs, unlike "a $5m funding round".
  const canPrecedeVerb = /^the$/i.test(determiner) || /(?<!ly) [a-z-]+ed$/.test(modifiers);
  return !canPrecedeVerb || !/^ \w+(?:ed|ing)\b/.test(match.after);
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
