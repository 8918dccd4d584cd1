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

/** After these, and perhaps an adjective, a quantity describes a noun: "a 5 million dollar grant". */
const DETERMINER_PATTERN =
  /\b(?:an?(?: (?!additional|combined|estimated|extra|further|mere|reported|whopping)[a-z]+)?|(?:its|his|their|my|your|our|this|each)(?: new)?) $/i;
/** The same quantity in another unit, as in "a 10 km (6-mile) walk". */
const CONVERSION_PATTERN = /^ \([$£€]?\d[^()]*\)/;

/** What can follow a quantity in English without being a noun that it describes. */
const NO_NOUN_PATTERN = new RegExp(
  '^(?! ["“]?[a-z\\d])|^ (?:a|above|across|after|ago|ahead|along|an|and|apart|are|around|as|at|' +
    'away|back|because|before|behind|below|between|but|by|can|deep|down|during|each|east|every|' +
    'for|from|has|have|heavier|high|higher|if|in|into|is|larger|last|later|left|less|lighter|long|' +
    'longer|lower|more|north|of|off|old|on|or|out|outside|over|per|shorter|since|so|south|tall|' +
    'than|that|the|thick|this|through|to|total|under|until|up|using|versus|was|west|when|which|' +
    'while|wide|will|with|without|worth|would|x|came|could|following|had|including|went|were|' +
    '[a-z]+ly)\\b',
  'i',
);

/** Matches a number, as the first group, and the pattern whose source is `suffix`. */
export function buildNumberPattern(suffix: string): RegExp {
  return new RegExp(`${NUMBER_START}(${NUMBER})${suffix}`, 'g');
}

export function precedesNoun({ after }: RuleMatch): boolean {
  return !NO_NOUN_PATTERN.test(after.replace(CONVERSION_PATTERN, ''));
}

/** Whether an English quantity takes the singular because it describes the noun after it. */
export function isAttributive(match: RuleMatch): boolean {
  return DETERMINER_PATTERN.test(match.before) && precedesNoun(match);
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
