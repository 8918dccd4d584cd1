import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { NUMBER } from './grammar';
import { isScore } from './isScore';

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
  `(?<![\\w./:+#–-]|\\d,)([$£€]?)(${VALUE})(${SUFFIX})?( [-–] |[-–])(?=([$£€]?)(${VALUE})(?!\\d|[.,:–-]\\d|-[A-Z]{2}))`,
  'g',
);

const YEAR_PATTERN = /^(?:1\d|20)\d\d$/;
/** A range follows the plural of these words. */
const LABEL_PATTERN =
  /\b(?:act|alert|article|bill|boeing|case|code|figure|flight|form|law|model|no\.|order|ordinance|resolution|route|rule|section|table) \(?$/i;
const AIRLINER_PATTERN = /^7\d7-\d00$/;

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
  const { groups, after } = match;
  const [currency, low = '', suffix = '', dash = '', highCurrency, high = ''] = groups;
  if (currency && highCurrency) return true;
  if (dash.length > 1 && isSeparator(match)) return false;
  if (isShortYearRange(low, high)) return Number(high) > Number(low) % 100;
  // "500k-1M" and "300-200 BC" ascend although their numbers do not.
  if (!(parseValue(low) < parseValue(high))) {
    return /^(?:[kK][\d.]+M|\d+ B\.?C)/.test(suffix + after);
  }
  // A capital letter is no unit in "Flight 6E-21".
  return Boolean(currency || suffix.replace(/^[A-Z]$/, '')) || !isIdentifier(low, high, match);
}

function isIdentifier(low: string, high: string, { before, after }: RuleMatch): boolean {
  const pair = `${low}-${high}`;
  const isPhoneNumber = /^\d{3}-\d{4}$/.test(pair) && !/[05]0$/.test(high);
  const isPostalCode = /^\d{5}$/.test(low) || /^0\d/.test(low) || /\d{3}\)? $/.test(before);
  // "Order 2-3 dishes" counts something.
  const isLabelled = LABEL_PATTERN.test(before) && !/^[\d.,]+(?:%| [a-z]{3,}s\b)/.test(after);
  return isPhoneNumber || isPostalCode || isLabelled || AIRLINER_PATTERN.test(pair);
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
    if (/\d to $/.test(match.before) || /^[\d.,]+ to \d/.test(match.after)) {
      return low.includes('.') ? `between ${currency}${low}${suffix} and ` : null;
    }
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
        // Two shares of a vote.
        [/(?<=\d%)[-–](?=[\d.]{1,5}%)/g, language === 'en' ? ' to ' : '$&'],
      ],
    },
  ];
}
