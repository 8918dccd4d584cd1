import type { RuleMatch, RuleSet } from '../applyRules';
import { getFinalStop, WORD_END } from './grammar';

// prettier-ignore
const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October',
  'November', 'December',
];
const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const TIME_ZONE_NAMES: Record<string, string> = {
  C: 'Central',
  E: 'Eastern',
  M: 'Mountain',
  P: 'Pacific',
};

const SHORT_MONTH = 'Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec';
const SHORT_DAY = 'Mon|Tues?|Wed|Thu(?:rs?)?|Fri|Sat|Sun';
const MONTH = MONTH_NAMES.join('|');
const CALENDAR_NAME = `${MONTH}|${DAY_NAMES.join('|')}|${SHORT_MONTH}|${SHORT_DAY}`;

function expandName(prefix = ''): string {
  return [...MONTH_NAMES, ...DAY_NAMES].find((name) => name.startsWith(prefix)) ?? prefix;
}

function readName(match: RuleMatch): string {
  return expandName(match.groups[0]) + getFinalStop(match);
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

/** Without a year, only a preposition and a day above 12 tell "11/25" from a fraction. */
function readMonthAndDay({ groups }: RuleMatch): string | null {
  const [month = 0, day = 0] = groups.map(Number).sort((first, second) => first - second);
  const monthName = MONTH_NAMES[month - 1];
  return monthName && day > 12 && day <= 31 ? `${monthName} ${day}` : null;
}

/** Writes out English dates. Without a number beside it, "Jan" or "Sun" is a name. */
export const DATE_RULES: RuleSet[] = [
  {
    trigger: / [CEMP][SD]?T/,
    rules: [
      [/\b(\d\d?(?::\d\d)?)([ap])(?= [CEMP][SD]?T\b)/g, '$1 $2.m.'],
      [/(?<= [CEMP][SD]?T) ?\/ ?(?=\d)/g, ', '],
      [
        /(?<=\d ?(?:[ap]\.?m\.?|[AP]\.?M\.?)) ([EMP]|C(?!ST))[SD]?T\b/g,
        ({ groups: [letter = ''] }) => ` ${TIME_ZONE_NAMES[letter]} Time`,
      ],
    ],
  },
  {
    trigger: /\([bd]\.|[Ee]st\. /,
    rules: [
      [/\b([Ee])st\.(?= (?:1[6-9]|20)\d\d\b)/g, '$1stablished'],
      [/\b([Ee])st\.(?= [$£€\d])/g, '$1stimated'],
      [/\(([bd])\.(?= \d{4})/g, ({ groups: [letter] }) => (letter === 'b' ? '(born' : '(died')],
    ],
  },
  {
    trigger: new RegExp(`\\b(?:${SHORT_MONTH}|May|${SHORT_DAY})`),
    rules: [
      [
        new RegExp(
          `\\b(${CALENDAR_NAME})\\.? ?[-–] ?(${CALENDAR_NAME})${WORD_END}(?:\\.(?= [a-z\\d]))?`,
          'g',
        ),
        ({ groups: [first, last] }) => `${expandName(first)} to ${expandName(last)}`,
      ],
      [
        new RegExp(`\\b(?:${SHORT_DAY})(?:/(?:${SHORT_DAY}))+\\b`, 'g'),
        ({ text }) =>
          text
            .split('/')
            .map((name) => expandName(name))
            .join(', '),
      ],
      [new RegExp(`\\b(${SHORT_MONTH})(?:\\.?(?= ['’]?\\d)|\\.(?= [a-z]|,))`, 'g'), readName],
      [
        new RegExp(
          `\\b(${SHORT_MONTH})${WORD_END}(?<=\\b\\d\\d?(?:st|nd|rd|th)? \\w+)(?! [A-Z][a-z])`,
          'g',
        ),
        readName,
      ],
      [
        new RegExp(
          `\\b(${SHORT_DAY})\\.?(?=,? (?:(?:${MONTH}) \\d\\d?\\b|\\d\\d? (?:${MONTH})))(?<![A-Za-z] Sun)`,
          'g',
        ),
        readName,
      ],
      [new RegExp(`\\b((?:${MONTH}) \\d\\d?)—(?=\\d\\d?\\b(?! [a-z]{4}|%))`, 'g'), '$1–'],
      [new RegExp(`\\b((?:${MONTH}) \\d{1,4}) ?[-–] ?(?=${MONTH})`, 'g'), '$1 to '],
    ],
  },
  {
    trigger: /\d\/\d/,
    rules: [
      [
        /\b(?=\d)(?<=\b(?:[Oo]n|since|through|until|[Ee]nds|due|\w{3,6}day,?) )(?!24\/7)(\d\d?)\/(\d\d?)\b(?![/"”″-]| (?:inch|of|scale)| [a-z]+s\b)/g,
        readMonthAndDay,
      ],
    ],
  },
  {
    trigger: /\d[-/.]\d\d?[-/.]\d/,
    rules: [
      [
        /\b(?<![/.-]|ersion )((?:19|20)\d\d)[-/.](\d\d)[-/.](\d\d)\b(?![/-]|\.\d)/g,
        ({ groups }) => formatDate(...groups),
      ],
      [/\b(?<!\/)(\d\d?)\/(\d\d?)\/((?:19|20)\d\d)\b(?!\/)/g, readNumericDate],
    ],
  },
];
