import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from './i18n';

/** A date, or its ISO 8601 text. */
type DateInput = Date | string;

/** "3 Mar 2028" */
export function formatDate(date: DateInput): string {
  return format(date, 'd MMM yyyy');
}

/** "09:29" */
function formatTime(date: DateInput): string {
  return format(date, 'HH:mm');
}

/** "3 Mar 2028, 09:29" */
export function formatDateTime(date: DateInput): string {
  return `${formatDate(date)}, ${formatTime(date)}`;
}

/** "Today, 09:29", "Yesterday, 09:29" or "3 Mar 2028, 09:29" */
export function formatCalendarTime(date: DateInput, currentTime: Date): string {
  const dayCount = differenceInCalendarDays(currentTime, date);
  if (dayCount === 0) return i18n.t('dates.todayAt', { time: formatTime(date) });
  if (dayCount === 1) return i18n.t('dates.yesterdayAt', { time: formatTime(date) });
  return formatDateTime(date);
}

/** "Just now", "12 min ago", "2 h ago", "Yesterday", "5 Jan" or "3 Mar 2025" */
export function formatRelativeTime(date: DateInput, currentTime: Date): string {
  const minuteCount = differenceInMinutes(currentTime, date);
  const dayCount = differenceInCalendarDays(currentTime, date);
  // `currentTime` can be a minute old. A time further ahead comes from another device's clock.
  if (minuteCount < -1) return formatCalendarTime(date, currentTime);
  if (minuteCount < 1) return i18n.t('dates.justNow');
  if (minuteCount < 60) return i18n.t('dates.minutesAgo', { count: minuteCount });
  if (dayCount === 0) return i18n.t('dates.hoursAgo', { count: differenceInHours(currentTime, date) });
  if (dayCount === 1) return i18n.t('dates.yesterday');
  return isSameYear(currentTime, date) ? format(date, 'd MMM') : formatDate(date);
}
