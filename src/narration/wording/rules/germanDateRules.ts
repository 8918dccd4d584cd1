import type { RuleMatch, RuleSet } from '../applyRules';
import { getFinalStop } from './grammar';

// prettier-ignore
const MONTH_NAMES = [
  'Januar', 'Februar', 'März', 'April', 'Mai', 'Juni', 'Juli', 'August', 'September', 'Oktober',
  'November', 'Dezember',
];
const DAY_NAMES = ['Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag', 'Sonntag'];
/** "3.5." is also a version or a section at the end of a sentence. */
const DATE_PREFIX_PATTERN =
  /(?:\b(?:[Aa][bm]|bis|de[mn]|[Ss]eit|[Vv]om|zum|\w+tag,?|Mittwoch,?|Stand:?) |\()$/;

function readDate(match: RuleMatch): string | null {
  const [day = '', month = '', year = ''] = match.groups;
  const monthName = MONTH_NAMES[Number(month) - 1];
  const isCertain =
    year.length === 4 ||
    /^0\d\.\d\d|^\d\d\.0/.test(match.text) ||
    DATE_PREFIX_PATTERN.test(match.before) ||
    /^ (?:bis|um) \d/.test(match.after);
  const isSection = /(?:Abschnitt|Kapitel|Punkt|Version) \(?$/.test(match.before);
  if (!monthName || !isCertain || isSection || Number(day) > 31) return null;
  return `${Number(day)}. ${monthName}${year ? ` ${year}` : getFinalStop(match)}`;
}

function expandName(names: string[], match: RuleMatch): string {
  const [prefix = ''] = match.groups;
  return `${names.find((name) => name.startsWith(prefix))}${getFinalStop(match)}`;
}

/** Writes out German dates. */
// prettier-ignore
export const GERMAN_DATE_RULES: RuleSet[] = [
  {
    trigger: /\d/,
    rules: [
      [
        /\b(Mo|Di|Mi|Do|Fr|Sa)\.? ?[-–] ?(Di|Mi|Do|Fr|Sa|So)\b\.?(?=[:,]? (?:\d|von))/g,
        ({ groups }) => groups.map((prefix) => DAY_NAMES.find((name) => name.startsWith(prefix))).join(' bis '),
      ],
      [/\b(\d\d?\.) ?[-–] ?(?=\d\d?\.)/g, '$1 bis '],
      [/\b(?<![./])(\d\d?)(?:\. |\/)(0?\d|1[0-2])(?:\. |\/)(?=(?:19|20)\d\d\b)/g, '$1.$2.'],
      [/\b(?<!\.)(\d\d?)\.(\d\d?)\.((?:19|20)?\d\d\b)?(?!\w|\.\d| Uhr)/g, readDate],
      // Without a number beside it, "Jan" is a name.
      [/\b(Jan|Febr?|Apr|Aug|Sept?|Okt|Nov|Dez)\b(?:(?<=(?:\d\.|ab|bis|Ende|Anfang|Mitte|von) \w+)(?<!Jan)\.?|(?<=\d\. Jan)\.|\.?(?= \d{4}))/g, (match) => expandName(MONTH_NAMES, match)],
      // "So" is also a word, and "Fr. 20" an amount.
      [/\b(Mo|Di|Mi|Do|Fr|Sa|So)(?:\.,|\.?:|,(?= \d\d?\.)|(?<!Fr)\.|\.(?= \d\d?\. ))(?= (?:\d|und|bis|von|ab ))/g, (match) => `${expandName(DAY_NAMES, match)}${match.text.replace(/^\w+\.?/, '')}`],
      [/\b0(?=\d\. [JFMASOND][a-zä]{2})(?<![\d.,:]0)/g, ''],
    ],
  },
];
