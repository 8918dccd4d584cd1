import type { RuleMatch, RuleSet } from '../applyRules';
import { inflectNoun } from './grammar';

const NUMERATOR_NAMES = 'zero one two three four five six seven eight nine'.split(' ');
// prettier-ignore
const DENOMINATOR_NAMES: Record<string, string> = {
  2: 'half', 3: 'third(s)', 4: 'quarter(s)', 5: 'fifth(s)', 6: 'sixth(s)', 8: 'eighth(s)', 10: 'tenth(s)',
  16: 'sixteenth(s)',
};
// prettier-ignore
const IDIOMS: Record<string, string> = {
  '24/7': 'twenty-four seven', '24/7/365': 'twenty-four seven, all year', '9/11': 'nine-eleven',
  '50/50': 'fifty-fifty', '20/20': 'twenty-twenty', '80/20': 'eighty-twenty', '70/30': 'seventy-thirty',
  '60/40': 'sixty-forty',
};
const RATING_SCALES = ['5', '10', '100'];

const MEASURE =
  '(?:cup|teaspoon|tablespoon|pound|ounce|inch|mile|pint|quart|gallon|stick|acre|hour|liter)';
/** "1 1/2 cups" or "¾". The groups are the whole number, the fraction, a separator and the measure. */
const FRACTION_PATTERN = new RegExp(
  `(?<![\\w/.,])(?:(\\d{1,3})(?:[ -]| and |(?=[¼-¾⅓-⅞])))?(\\d\\/\\d\\d?|[¼-¾⅓-⅞])(?:th|rd)?s?(?![\\w/]|[.,]\\d)(?:([ -])(${MEASURE})(?:e?s)?\\b)?`,
  'gi',
);
/** After these, "3/4" is a date or a pair, as in "phase 2/3" and "for Playbox 4/5". */
const DATE_OR_NAME_PATTERN =
  /(?:\b(?:[Oo]n|since|through|until|[Ee]nds|due|[Pp]art|[Pp]hase|[Ss]tage|[Tt]ype)|[a-z] [A-Z][A-Za-z]+|day,?) $/;
/** A fraction with no measure is certain only at the start of an ingredient, or as an estimate. */
const QUANTIFIER_PATTERN = /^$|\b(?:about|add|almost|approximately|around|nearly|only|roughly) $/i;

function readFraction({ groups, before, after }: RuleMatch): string | null {
  const [whole, fraction = '', separator = '', measure = ''] = groups;
  const [numerator = '', denominator = ''] = fraction.normalize('NFKC').split(/[/⁄]/);
  const forms = DENOMINATOR_NAMES[denominator];
  if (!forms || Number(numerator) >= Number(denominator)) return null;
  const isQuantity =
    /^ (?:majority|of|the)\b/.test(after) ||
    (!RATING_SCALES.includes(denominator) && (whole !== '' || QUANTIFIER_PATTERN.test(before)));
  const isCertain = measure !== '' || fraction.length === 1;
  if (!isCertain && (!isQuantity || DATE_OR_NAME_PATTERN.test(before))) return null;

  const part = inflectNoun(forms, numerator === '1');
  const article = part === 'eighth' ? 'an' : 'a';
  const words = `${numerator === '1' ? article : NUMERATOR_NAMES[Number(numerator)]} ${part}`;
  const isAttributive = separator === '-' || /\b(?:an?|the) $/i.test(before);
  if (whole) {
    const unit =
      measure && inflectNoun(`${measure}(${/h$/.test(measure) ? 'es' : 's'})`, isAttributive);
    return `${whole} and ${words} ${unit}`.trim();
  }
  if (isAttributive) return `${words.replace(/^an? /, '')} ${measure}`.trim();
  if (!measure) return part === 'half' ? part : words;
  const measureArticle = /^(?:[aio]|hour)/i.test(measure) ? 'an' : 'a';
  return `${part === 'half' ? part : `${words} of`} ${measureArticle} ${measure}`;
}

function readRating({ groups: [score = '', scale], before }: RuleMatch): string | null {
  const isDateOrName = score.length === 1 && DATE_OR_NAME_PATTERN.test(before);
  return !isDateOrName && parseFloat(score) <= Number(scale) ? `${score} out of ${scale}` : null;
}

/** Writes out the English numbers that have a slash, which a voice names or takes for a date. */
export const FRACTION_RULES: RuleSet[] = [
  {
    trigger: /\d ?\/ ?\d|24[x×-]7|[¼-¾⅓-⅞]/,
    rules: [
      [/\b24(?:[x×]7\b|-7(?= (?:access|availab|care|monitor|service|support)))/g, '24/7'],
      [/\b(?<![/.])\d\d?\/\d\d?(?:\/365)?\b(?!\/)/g, ({ text }) => IDIOMS[text] ?? null],
      // Round shares are no date: "a 50/30/20 budget".
      [/\b(?<![/.])([2-8]0)\/(\d0)\/(\d0)\b(?!\/)/g, '$1-$2-$3'],
      // A blood pressure.
      [/\b(\d{2,3})\/(?=\d{2,3} millimeters? of mercury)/g, '$1 over '],
      [FRACTION_PATTERN, readFraction],
      [
        /\b(?<![/.])(\d{1,3}(?:\.\d\d?)?) ?\/ ?(5|100?)(?:\.0)?\b(?![.,/]\d| sec| shutter)/g,
        readRating,
      ],
    ],
  },
];
