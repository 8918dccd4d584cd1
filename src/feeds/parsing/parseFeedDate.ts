import {
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';

/** How each month's name starts in English, Dutch, French, German, Italian, Portuguese and Spanish. */
// prettier-ignore
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/, /^f[eé]/, /^(m[aä]r|maa|mr)/, /^a[bpv]r/, /^(ma[giy]|mei)/, /^(jun|juin|giu)/,
  /^(jul|juil|lug)/, /^(aug|ago|ao)/, /^se[pt]/, /^o[cktu]t/, /^nov/, /^d[eéi][cz]/,
];

// prettier-ignore
const ZONE_OFFSET_HOURS = new Map(Object.entries({
  EST: -5, EDT: -4, CST: -6, CDT: -5, MST: -7, MDT: -6, PST: -8, PDT: -7,
  BST: 1, CET: 1, CEST: 2, EET: 2, EEST: 3, MSK: 3, IST: 5.5,
  JST: 9, KST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13,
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
  const dayStart = readDayStart(text);
  if (!dayStart) return null;
  const timeSec = readUtcTimeSec(text);
  return timeSec === null ? null : new Date(dayStart.getTime() + timeSec * millisecondsInSecond);
}

/** Returns midnight UTC, or null for a day that does not exist. */
function readDayStart(text: string): Date | null {
  for (const pattern of DAY_PATTERNS) {
    const { year, month, day } = pattern.exec(text)?.groups ?? {};
    if (year && month && day) {
      const monthIndex = (Number(month) || findMonthNumber(month.toLowerCase())) - 1;
      const fullYear = year.padStart(4, Number(year) < 70 ? '20' : '19');
      const date = new Date(0);
      date.setUTCFullYear(Number(fullYear), monthIndex, Number(day));
      return date.getUTCMonth() === monthIndex ? date : null;
    }
  }
  return null;
}

function findMonthNumber(name: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

/** Returns the seconds since midnight UTC, or null for a time that does not exist. */
function readUtcTimeSec(text: string): number | null {
  const [, hour = '0', minute = '0', second = '0', meridiem, zone = ''] =
    TIME_PATTERN.exec(text) ?? [];
  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hour) % 12) + meridiemOffset : Number(hour);
  const localTimeSec = convertToSeconds(hourOfDay, Number(minute)) + Number(second);
  const isValid = Number(minute) < 60 && Number(second) < 60 && localTimeSec <= secondsInDay;
  return isValid ? localTimeSec - readOffsetSec(zone) : null;
}

function readOffsetSec(zone: string): number {
  const [, sign, hours, minutes = '0'] = /([+-])(\d\d?):?(\d\d)?\b/.exec(zone) ?? [];
  if (!sign) return convertToSeconds(ZONE_OFFSET_HOURS.get(zone.trim().toUpperCase()) ?? 0, 0);
  return (sign === '-' ? -1 : 1) * convertToSeconds(Number(hours), Number(minutes));
}

function convertToSeconds(hours: number, minutes: number): number {
  return hours * secondsInHour + minutes * secondsInMinute;
}
