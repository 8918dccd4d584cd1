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

/** In English, two small numbers are a score or a team's record unless such words surround them. */
const RANGE_PREFIX_PATTERN =
  /(?:^|: |\b(?:about|aged?s?|approximately|around|between|chapters|days?|episodes|every|from|grades|levels|makes|pages|pp\.|range of|roughly|scale of|serves|sizes?|steps|typically|usually|weeks?|within|years?|January|February|March|April|May|June|July|August|[SOND][a-z]+ber) )$/i;
const MEASURED_NOUN_PATTERN =
  /^[\d.]+(?:[%+°"”″/]|[A-Za-z]|[ -](?:[A-Z]{1,2}\b|[A-Z][a-z]+s\b|Tb?sp|[GMk](?:Hz|Wh|bps)|(?!(?:after|against|and|as|at|away|before|but|by|decision|defeat|deficit|down|draw|for|from|heading|home|in|last|lead|loss|mark|on|over|overall|punch|record|road|ruling|run|score|season|series|since|start|team|this|to|today|tonight|victory|vote|when|win|with|yesterday)\b)[a-z%]))/;
/** From here on, a bare pair is more often an age group, unless a contest is near. */
const MIN_ADULT_AGE = 18;
const CONTEST_PATTERN =
  /\b(?:defeat|fell|finish|game|lead|los[st]|overall|record|season|trail|vot|went|w[io]n)|[A-Z][a-z]+s \(\d/;

function parseValue(text: string): number {
  const [numerator = '', denominator = '1'] = text.normalize('NFKC').split(/[/⁄]/);
  // Three digits after a separator are thousands, whichever separator the language uses.
  const digits = numerator.replace(/[.,](?=\d{3}\b)(?<!^0.)/g, '').replace(',', '.');
  return Number(digits) / Number(denominator);
}

function isShortYearRange(low: string, high: string): boolean {
  return /^(?:1\d|20)\d\d$/.test(low) && high.length === 2;
}

function isEnglishScore({ groups, before, after }: RuleMatch): boolean {
  const [currency, low = '', suffix, , , high = ''] = groups;
  if (currency || suffix || !/^(?:\d\d?|1[0-4]\d)-(?:\d\d?|1[0-4][1-9])$/.test(`${low}-${high}`))
    return false;
  if (RANGE_PREFIX_PATTERN.test(before) || MEASURED_NOUN_PATTERN.test(after)) return false;
  return Number(low) < MIN_ADULT_AGE || CONTEST_PATTERN.test(before + after);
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
  // "500k-1M" and "300-200 BC" ascend although their numbers do not.
  if (!(parseValue(low) < parseValue(high)))
    return /^(?:[kK][\d.]+M|\d+ B\.?C)/.test(suffix + after);
  if (currency || suffix) return true;
  const isPhoneNumber = /^\d{3}-\d{4}$/.test(`${low}-${high}`) && !/[05]0$/.test(high);
  const isPostalCode = /^\d{5}$/.test(low) || /^0\d/.test(low) || /\d{3}\)? $/.test(before);
  return !isPhoneNumber && !isPostalCode;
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
    if (!isRange(match) || (language === 'en' && isEnglishScore(match))) return null;
    const [currency = '', low = '', suffix = '', , highCurrency, high = ''] = match.groups;
    const century = isShortYearRange(low, high) ? low.slice(0, 2) : '';
    return joinRange(currency + low + suffix, match) + (highCurrency ? '' : currency) + century;
  }

  return [
    {
      trigger: /[-–—] ?(?:[$£€]?[\d¼½¾⅓⅔]|noon|midnight|[Pp]resent)/,
      rules: [
        [/\b(\d{4}) ?[-–] ?(?=[Pp]resent\b)/g, `$1 ${LINKING_WORDS.to[language]} `],
        [TIME_RANGE_PATTERN, (match) => joinRange(match.groups.join(''), match)],
        [RANGE_PATTERN, readRange],
      ],
    },
  ];
}
