import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { NUMBER } from './grammar';

const MERIDIEM = ' ?(?:[ap]\\.m\\.|[ap]m\\b|[AP]M\\b)';
const HOUR = '\\d\\d?(?:[:.]\\d\\d)?';
/** One of the two times has minutes or a meridiem, so the second may be the lower number. */
const TIME_RANGE_PATTERN = new RegExp(
  `\\b(${HOUR}${MERIDIEM}|\\d\\d?:\\d\\d|${HOUR}(?= ?[-–] ?${HOUR}${MERIDIEM})) ?[-–] ?(?=${HOUR}(?:\\b|[ap]m|[AP]M)|noon|midnight)`,
  'g',
);

const VALUE = `\\d\\/\\d|\\d?[¼½¾⅓⅔]|${NUMBER}`;
const SUFFIX = ' ?[%€]|°[CF]?|["”″]|st|nd|rd|th|[a-zA-Z]{1,2}';
/** The lookarounds exclude the parts of a date, a telephone number or a model's name. */
const RANGE_PATTERN = new RegExp(
  `(?<![\\w./:+#–-]|\\d,)([$£€]?)(${VALUE})(${SUFFIX})?( [-–] |[-–—])(?=([$£€]?)(${VALUE})(?!\\d|[.,:–-]\\d|-[A-Z]{2}))`,
  'g',
);

/** Near these words, or near a pair that descends, two small numbers are a score. */
const SCORE_PATTERN =
  /\b(?:beat(?:en|ing)?|defeat(?:ed)?|loss|lost|punch|record|scored?|trail(?:ed|ing)|victory|win|won)\b/i;
const PLURAL_NOUN_PATTERN = /^[\d.,]+(?:%| ?(?!as\b|is\b|was\b|his\b|this\b|loss\b)[a-z]+s\b)/;

function parseValue(text: string): number {
  const [numerator = '', denominator = '1'] = text.normalize('NFKC').split(/[/⁄]/);
  // Three digits after a separator are thousands, whichever separator the language uses.
  const digits = numerator.replace(/[.,](?=\d{3}\b)(?<!^0.)/g, '').replace(',', '.');
  return Number(digits) / Number(denominator);
}

function isShortYearRange(low: string, high: string): boolean {
  return /^(?:1\d|20)\d\d$/.test(low) && high.length === 2;
}

function isRange({ groups, before, after }: RuleMatch): boolean {
  const [currency, low = '', suffix = '', dash = '', highCurrency, high = ''] = groups;
  if (currency && highCurrency) return true;
  // In "from 1-2 to 3-4", a third "to" would hide which numbers belong together.
  if (/\d to $/.test(before) || /^[\d.,]+ to \d/.test(after)) return false;
  // "Step 1 – 20 minutes" is a label and its value.
  if (dash.length > 1 && (highCurrency || /(?:^|\p{Lu}\p{L}* )$/u.test(before))) {
    if (before !== '' || highCurrency || !/^[\d.,]+ ?[a-z%]/.test(after)) return false;
  }
  if (isShortYearRange(low, high)) return Number(high) > Number(low) % 100;
  if (!(parseValue(low) < parseValue(high))) return /^[kK]$/.test(suffix) && /^[\d.]+M/.test(after);
  if (currency || suffix) return true;
  const isPhoneNumber = /^\d{3}-\d{4}$/.test(`${low}-${high}`) && !/[05]0$/.test(high);
  const isPostalCode = /^\d{5}$/.test(low) || /^0\d/.test(low) || /\d{3}\)? $/.test(before);
  const isScore =
    high.length <= Math.min(3, low.length + 1) &&
    SCORE_PATTERN.test(`${before.slice(-30)} ${after.slice(0, 15)}`) &&
    !PLURAL_NOUN_PATTERN.test(after);
  return !isPhoneNumber && !isPostalCode && !isScore;
}

/** Writes out the dash of a range, which a voice names or skips. */
export function buildRangeRules(language: PhraseLanguage): RuleSet[] {
  const betweenPattern = new RegExp(`\\b${LINKING_WORDS.between[language]} $`, 'i');

  const andPattern = new RegExp(`^\\S+ ${LINKING_WORDS.and[language]} \\d`);

  function joinRange(start: string, { before, after }: RuleMatch): string {
    const lacksAnd = betweenPattern.test(before) && !andPattern.test(after);
    return `${start} ${LINKING_WORDS[lacksAnd ? 'and' : 'to'][language]} `;
  }

  /** The second number takes the currency or the century that it shares with the first. */
  function readRange(match: RuleMatch): string | null {
    if (!isRange(match)) return null;
    const [currency = '', low = '', suffix = '', , highCurrency, high = ''] = match.groups;
    const century = isShortYearRange(low, high) ? low.slice(0, 2) : '';
    return joinRange(currency + low + suffix, match) + (highCurrency ? '' : currency) + century;
  }

  return [
    {
      trigger: /[-–—] ?(?:[$£€]?[\d¼½¾⅓⅔]|noon|midnight)/,
      rules: [
        [TIME_RANGE_PATTERN, (match) => joinRange(match.groups.join(''), match)],
        [RANGE_PATTERN, readRange],
      ],
    },
  ];
}
