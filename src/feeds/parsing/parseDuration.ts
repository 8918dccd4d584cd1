import { sumBy } from 'es-toolkit/math';

const TIMESTAMP_PATTERN = /^\d+(?::\d+){0,2}(?:\.\d+)?/;
const AMOUNT_AND_UNIT_PATTERN = /(\d+(?:\.\d+)?)\s*([hms])/g;
const SECONDS_PER_UNIT: Record<string, number> = { h: 3600, m: 60, s: 1 };
const MAX_DURATION_LENGTH = 50;

/** Returns the seconds in "3725", "62:05", "1:02:05.500", "1 h 2 min" or "PT1H2M5S". */
export function parseDuration(text: string | undefined): number | null {
  if (!text || text.length > MAX_DURATION_LENGTH) return null;
  const duration = text.trim().toLowerCase();

  const amounts = [...duration.matchAll(AMOUNT_AND_UNIT_PATTERN)];
  if (amounts.length > 0 && !duration.includes(':')) {
    return sumBy(
      amounts,
      ([, amount, unit = 's']) => Number(amount) * (SECONDS_PER_UNIT[unit] ?? 1),
    );
  }

  const timestamp = TIMESTAMP_PATTERN.exec(duration)?.[0];
  return timestamp ? parseTimestamp(timestamp) : null;
}

/** Returns the seconds in "62:05", "1:02:05.500" or "1:02:05,500", and NaN for any other text. */
export function parseTimestamp(timestamp: string): number {
  return timestamp
    .replace(',', '.')
    .split(':')
    .reduce((total, field) => total * 60 + Number(field), 0);
}
