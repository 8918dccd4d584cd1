import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { NUMBER } from './grammar';
import { isScore } from './isScore';

const MERIDIEM = ' ?(?:[ap]\\.m\\.|[ap]m\\b|[AP]M\\b)';
const HOUR = '\\d\\d?(?:[:.]\\d\\d)?';
/** "9am-5pm" or "10:00 – 17:00". Unlike in other ranges, the second number may be the lower one. */
const TIME_RANGE_PATTERN = new RegExp(
  `\\b(${HOUR}${MERIDIEM}|\\d\\d?:\\d\\d|${HOUR}(?= ?[-–] ?${HOUR}${MERIDIEM})) ?[-–] ?(?=\\d\\d?[:.]\\d\\d|${HOUR}(?:${MERIDIEM}| Uhr)|noon|midnight)`,
  'g',
);

const VALUE = `\\d\\/\\d|\\d?[¼½¾⅓⅔]|${NUMBER}`;
const SUFFIX = ' ?[%€]|°[CF]?|["”″]|st|nd|rd|th|[a-zA-Z]{1,2}';
/** The lookarounds exclude the parts of a date, a telephone number or a model's name. */
const RANGE_PATTERN = new RegExp(
  `(?<![\\w./:+#–-]|\\d,)([$£€]?)(${VALUE})(${SUFFIX})?( [-–] |[-–])(?=([$£€]?)(${VALUE})(?!\\d|[.,:–-]\\d|-[A-Z]{2}))`,
  'g',
);

const YEAR_PATTERN = /^(?:1\d|20)\d\d$/;
/** A range follows the plural of these words. */
const LABEL_PATTERN =
  /\b(?:act|alert|article|bill|boeing|case|code|figure|flight|form|law|model|no\.|order|ordinance|resolution|route|rule|section|table) \(?$/i;
/** An airliner, and the prefix of a toll-free number. */
const NAME_PATTERN = /^(?:7\d7-\d00|1-8(?:00|77|88))$/;

function parseValue(text: string): number {
  const [numerator = '', denominator = '1'] = text.normalize('NFKC').split(/[/⁄]/);
  // Three digits after a separator are thousands, whichever separator the language uses.
  const digits = numerator.replace(/[.,](?=\d{3}\b)(?<!^0.)/g, '').replace(',', '.');
  return Number(digits) / Number(denominator);
}

function isShortYearRange(low: string, high: string): boolean {
  return YEAR_PATTERN.test(low) && high.length === 2;
}

/** Whether a dash with spaces parts a label or a year from a number: "Day 1 – 20 miles". */
function isSeparator({ groups, before, after }: RuleMatch): boolean {
  const [, low = '', , , highCurrency, high = ''] = groups;
  if (highCurrency) return true;
  if (YEAR_PATTERN.test(low)) return !YEAR_PATTERN.test(high);
  return before === '' ? !/^[\d.,]+ ?[a-z%]/.test(after) : /[A-Z][A-Za-zà-ž]* $/.test(before);
}

function isRange(match: RuleMatch): boolean {
  const [currency, low = '', suffix = '', dash = '', highCurrency, high = ''] = match.groups;
  if (currency && highCurrency) return true;
  // "3e-5" has an exponent.
  if (suffix === 'e') return false;
  if (dash.length > 1 && isSeparator(match)) return false;
  if (isShortYearRange(low, high)) return Number(high) > Number(low) % 100;
  if (!(parseValue(low) < parseValue(high))) return false;
  // A capital letter is no unit in "Flight 6E-21".
  return Boolean(currency || suffix.replace(/^[A-Z]$/, '')) || !isIdentifier(low, high, match);
}

function isIdentifier(low: string, high: string, { before, after }: RuleMatch): boolean {
  const pair = `${low}-${high}`;
  const isPhoneNumber = /^\d{3}-\d{4}$/.test(pair) && !/[05]0$/.test(high);
  const isPostalCode = /^\d{5}$/.test(low) || /^0\d/.test(low) || /\d{3}\)? $/.test(before);
  // "Order 2-3 dishes" counts something.
  const isLabelled = LABEL_PATTERN.test(before) && !/^[\d.,]+(?:%| [a-z]{3,}s\b)/.test(after);
  return isPhoneNumber || isPostalCode || isLabelled || NAME_PATTERN.test(pair);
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
    const [currency = '', low = '', suffix = '', , highCurrency, high = ''] = match.groups;
    if (isScore(`${currency}${low}${suffix}-${high}`, match, language) || !isRange(match)) {
      return null;
    }
    // In "from 1-2 to 3-4", a third "to" would hide which numbers belong together.
    if (/\d to $/.test(match.before) || /^[\d.,]+ to \d/.test(match.after)) return null;
    const century = isShortYearRange(low, high) ? low.slice(0, 2) : '';
    return joinRange(currency + low + suffix, match) + (highCurrency ? '' : currency) + century;
  }

  return [
    {
      trigger: /[-–] ?(?:[$£€]?[\d¼½¾⅓⅔]|noon|midnight|[Pp]resent)/,
      rules: [
        [/\b(\d{4}) ?[-–] ?(?=[Pp]resent\b)/g, `$1 ${LINKING_WORDS.to[language]} `],
        [TIME_RANGE_PATTERN, (match) => joinRange(match.groups.join(''), match)],
        [RANGE_PATTERN, readRange],
      ],
    },
  ];
}
