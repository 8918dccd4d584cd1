import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { sumBy } from 'es-toolkit/math';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** "1 story", "1,200 stories". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function formatArticleCount(count: number): string {
  return formatCount(count, 'story', 'stories');
}

/** "4 min", "1 h 5 min". Any shorter duration is "1 min". */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Sums `durations`, in seconds, of which null is unknown: "58 min", "over 40 min" or null. */
export function formatTotalDuration(durations: (number | null)[]): string | null {
  const totalSec = sumBy(durations, (duration) => duration ?? 0);
  if (totalSec === 0) return null;
  return durations.includes(null) ? `over ${formatDuration(totalSec)}` : formatDuration(totalSec);
}

/** "Today", "Yesterday", "2 January", "19 December 2025". */
export function formatDay(date: Date): string {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return format(date, isThisYear(date) ? 'd MMMM' : 'd MMMM yyyy');
}

/** Selects the format of `formatTime`, for the whole app. */
export function setClockFormat({ uses24HourClock }: { uses24HourClock: boolean }): void {
  setDefaultOptions({ locale: uses24HourClock ? enGB : enUS });
}

/** "19:05" or "7:05 PM". */
export function formatTime(date: Date): string {
  return format(date, 'p');
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  // Today could lack that time, because of daylight saving time.
  return formatTime(new Date(2001, 0, 1, 0, minuteOfDay));
}

/** "just now", "12m ago", "3h ago", "2d ago"; the day itself after a week. */
export function formatAge(date: Date, now = new Date()): string {
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) return 'just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes}m ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)}h ago`;
  if (minutes < 7 * MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_DAY)}d ago`;
  return formatDay(date);
}

/** Joins the non-empty parts of a metadata line with a middle dot. */
export function joinMetadata(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
