import type { RuleMatch, RuleSet } from '../applyRules';
import { getFinalStop, WORD_END } from './grammar';

// prettier-ignore
const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October',
  'November', 'December',
];
const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const TIME_ZONE_NAMES = ['Central', 'Eastern', 'Mountain', 'Pacific'];

const SHORT_MONTH = 'Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec';
const SHORT_DAY = 'Mon|Tues?|Wed|Thu(?:rs?)?|Fri|Sat|Sun';
const MONTH = MONTH_NAMES.join('|');

/** "Jan. 4", "Jan 2024" or "4 Jan". Without a number or a full stop, "Jan" is a name. */
const SHORT_MONTH_PATTERN = new RegExp(
  `\\b(${SHORT_MONTH})(?:\\.?(?= ['’]?\\d)|\\.(?= [a-z]|,)|${WORD_END}(?<=\\b\\d\\d?(?:st|nd|rd|th)? \\w+)(?! [A-Z][a-z]))`,
  'g',
);
/** The day of "Sat., January 4". After a word, "Sun" is a newspaper. */
const SHORT_DAY_PATTERN = new RegExp(
  `\\b(${SHORT_DAY})\\.?(?=,? (?:(?:${MONTH}) \\d\\d?\\b|\\d\\d? (?:${MONTH})))(?<![A-Za-z] Sun)`,
  'g',
);
/** What may be a range of days or months: "Mon-Fri", "October 30 – November". */
const NAME_RANGE_PATTERN =
  /\b([A-Z][a-z]{2,8})(?:\.|( \d{1,4}))? ?[-–] ?([A-Z][a-z]{2,8})(?![\wÀ-ž])(?:\.(?= [a-z\d]))?/g;

function findName(names: string[], prefix = ''): string | undefined {
  return names.find((name) => name.startsWith(prefix));
}

function readNameRange({ groups: [first, number, last] }: RuleMatch): string | null {
  const names = [MONTH_NAMES, DAY_NAMES].find(
    (list) => findName(list, first) && findName(list, last),
  );
  return names ? `${findName(names, first)}${number} to ${findName(names, last)}` : null;
}

function formatDate(year = '', month = '', day = ''): string | null {
  const monthName = MONTH_NAMES[Number(month) - 1];
  return monthName && Number(day) <= 31 ? `${monthName} ${Number(day)}, ${year}` : null;
}

/** "3/4/2025" is in March or in April, so only a number above 12 shows which part is the day. */
function readNumericDate({ groups: [first, second, year] }: RuleMatch): string | null {
  if (Number(second) > 12) return formatDate(year, first, second);
  return Number(first) > 12 ? formatDate(year, second, first) : null;
}

/** Writes out English dates. */
export const DATE_RULES: RuleSet[] = [
  {
    trigger: / [CEMP][SD]?T\b/,
    rules: [
      // "1p ET/10a PT".
      [/\b(\d\d?(?::\d\d)?)([ap])(?= [CEMP][SD]?T\b)/g, '$1 $2.m.'],
      [/(?<= [CEMP][SD]?T) ?\/ ?(?=\d)/g, ', '],
      [
        // "9 a.m. ET". "CST" is also China's time.
        /(?<=\d ?(?:[ap]\.?m\.?|[AP]\.?M\.?)) ([EMP]|C(?!ST))[SD]?T\b/g,
        ({ groups: [letter] }) => ` ${findName(TIME_ZONE_NAMES, letter)} Time`,
      ],
    ],
  },
  {
    trigger: new RegExp(`\\b(?:${SHORT_MONTH}|${SHORT_DAY})`),
    rules: [
      [
        SHORT_MONTH_PATTERN,
        (match) => findName(MONTH_NAMES, match.groups[0]) + getFinalStop(match),
      ],
      [SHORT_DAY_PATTERN, ({ groups: [prefix] }) => findName(DAY_NAMES, prefix) ?? null],
      [NAME_RANGE_PATTERN, readNameRange],
    ],
  },
  {
    trigger: /\d[-/]\d\d?[-/]\d/,
    rules: [
      [
        /\b(?<![/.-])((?:19|20)\d\d)[-/](\d\d)[-/](\d\d)\b(?![/-]|\.\d)/g,
        ({ groups }) => formatDate(...groups),
      ],
      [/\b(?<!\/)(\d\d?)\/(\d\d?)\/((?:19|20)\d\d)\b(?!\/)/g, readNumericDate],
    ],
  },
];
