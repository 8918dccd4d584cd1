import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** How each month's name starts in English, Dutch, French, German, Italian, Portuguese and Spanish. */
// prettier-ignore
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/, /^f[eé]/, /^(m[aä]r|maa|mr)/, /^a[bpv]r/, /^(ma[giy]|mei)/, /^(jun|juin|giu)/,
  /^(jul|juil|lug)/, /^(aug|ago|ao)/, /^se[pt]/, /^o[cktu]t/, /^nov/, /^d[eéi][cz]/,
];

// prettier-ignore
const ZONE_OFFSETS = new Map(Object.entries({
  EST: '-05', EDT: '-04', CST: '-06', CDT: '-05', MST: '-07', MDT: '-06', PST: '-08', PDT: '-07',
  BST: '+01', CET: '+01', CEST: '+02', EET: '+02', EEST: '+03', MSK: '+03', IST: '+0530',
  JST: '+09', KST: '+09', AEST: '+10', AEDT: '+11', NZST: '+12', NZDT: '+13',
}));

const DAY_PATTERNS = [
  /(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)/,
  /\b(?<day>\d\d?)[\s.-]+(?<month>[a-zà-ü]{3,})[\s.,-]+(?<year>\d{4}|\d\d)\b/i,
  /\b(?<month>[a-z]{3,})\.?\s+(?<day>\d\d?)(?:st|nd|rd|th)?,?\s+(?<year>\d{4})/i,
];
const TIME_PATTERN = /(\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*(?:([ap])m\b)?(.*)/i;
const MAX_DATE_LENGTH = 100;

/**
 * Reads RFC 822 and ISO 8601 dates and their common misspellings, several of which Hermes's
 * `Date.parse` rejects or misreads. A time with no known zone is UTC.
 */
export function parseFeedDate(text: string | undefined): Date | null {
  if (!text || text.length > MAX_DATE_LENGTH) return null;
  const isoDay = readIsoDay(text);
  if (!isoDay) return null;
  const date = parseISO(`${isoDay}T${readIsoTime(text)}`);
  return isValid(date) ? date : null;
}

function readIsoDay(text: string): string | null {
  for (const pattern of DAY_PATTERNS) {
    const { year, month, day } = pattern.exec(text)?.groups ?? {};
    if (year && month && day) {
      const monthNumber = Number(month) || findMonthNumber(month.toLowerCase());
      const fullYear = year.padStart(4, Number(year) < 70 ? '20' : '19');
      return `${fullYear}-${padNumber(monthNumber)}-${padNumber(day)}`;
    }
  }
  return null;
}

function findMonthNumber(name: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

function readIsoTime(text: string): string {
  const [, hour = '0', minute = '00', second = '00', meridiem, zone = ''] =
    TIME_PATTERN.exec(text) ?? [];
  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hour) % 12) + meridiemOffset : hour;
  return `${padNumber(hourOfDay)}:${minute}:${second}${readIsoOffset(zone)}`;
}

function readIsoOffset(zone: string): string {
  const [, sign, hours, minutes = '00'] = /([+-])(\d\d?):?(\d\d)?\b/.exec(zone) ?? [];
  if (sign && hours) return `${sign}${padNumber(hours)}${minutes}`;
  return ZONE_OFFSETS.get(zone.trim().toUpperCase()) ?? 'Z';
}

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}
