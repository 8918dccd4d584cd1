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

function getDayName(prefix: string): string {
  return DAY_NAMES.find((name) => name.startsWith(prefix)) ?? prefix;
}

function readMonth(match: RuleMatch): string {
  const [prefix = ''] = match.groups;
  return `${MONTH_NAMES.find((name) => name.startsWith(prefix))}${getFinalStop(match)}`;
}

/** Writes out German dates. */
export const GERMAN_DATE_RULES: RuleSet[] = [
  {
    trigger: /\b(?:Mo|Di|Mi|Do|Fr|Sa|So)\b/,
    rules: [
      [
        /\b(Mo|Di|Mi|Do|Fr|Sa)\.? ?[-–] ?(Di|Mi|Do|Fr|Sa|So)\b\.?(?=[:,]? (?:\d|von))/g,
        ({ groups }) => groups.map(getDayName).join(' bis '),
      ],
      // Opening hours: "Sa: 9 bis 14 Uhr".
      [/\b(?:Mo|Di|Mi|Do|Fr|Sa|So)(?=: \d)/g, ({ text }) => getDayName(text)],
      // "Sa., 22. Mai". Without the date, "So" is a word and "Fr. 20" an amount.
      [
        /\b(Mo|Di|Mi|Do|Fr|Sa|So)(?:\.|(?=,))(?=,? (?:de[mn] )?\d\d?\.(?: |\d\d?\.))/g,
        ({ groups }) => getDayName(groups.join('')),
      ],
    ],
  },
  {
    trigger: /\d[./]/,
    rules: [
      // "6.-7. März".
      [/\b(\d\d?\.) ?[-–] ?(?=\d\d?\.)/g, '$1 bis '],
      // "27. 2. 2015" and "31/08/2019" take the usual form.
      [/\b(?<![./])(\d\d?)(?:\. |\/)(0?\d|1[0-2])(?:\. |\/)(?=(?:19|20)\d\d\b)/g, '$1.$2.'],
      // "3.5." and "03.05.2024".
      [/\b(?<!\.)(\d\d?)\.(\d\d?)\.((?:19|20)?\d\d\b)?(?!\w|\.\d| Uhr)/g, readDate],
      [/(?<=\d\. )(Jan|Febr?|Apr|Aug|Sept?|Okt|Nov|Dez)\./g, readMonth],
      // The zero of "01. Mai".
      [/\b0(?=\d\. [JFMASOND][a-zä]{2})(?<![\d.,:]0)/g, ''],
    ],
  },
];
