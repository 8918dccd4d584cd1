import type { Settings } from '../stores/settingsStore';
import { formatMinuteOfDay } from '../utils/formatting';

type QuietHours = Pick<Settings, 'quietHoursEnabled' | 'quietStartMinute' | 'quietEndMinute'>;

/** In local time. The start is inclusive and the end exclusive; the range may cross midnight. */
export function isWithinQuietHours(date: Date, quietHours: QuietHours): boolean {
  const { quietHoursEnabled, quietStartMinute, quietEndMinute } = quietHours;
  if (!quietHoursEnabled) return false;
  const minuteOfDay = date.getHours() * 60 + date.getMinutes();
  const isAfterStart = minuteOfDay >= quietStartMinute;
  const isBeforeEnd = minuteOfDay < quietEndMinute;
  const crossesMidnight = quietStartMinute > quietEndMinute;
  return crossesMidnight ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
}

/** "22:00 to 07:00", or "Off". */
export function describeQuietHours(quietHours: QuietHours): string {
  const { quietHoursEnabled, quietStartMinute, quietEndMinute } = quietHours;
  if (!quietHoursEnabled || quietStartMinute === quietEndMinute) return 'Off';
  return `${formatMinuteOfDay(quietStartMinute)} to ${formatMinuteOfDay(quietEndMinute)}`;
}
