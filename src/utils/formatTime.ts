import { minutesInDay, minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatDays } from '../domain/numbers';

type DateValue = string | number | Date;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 1: 'Tomorrow' };

/** Takes an ISO date or instant, and returns text such as `Mar 3, 2027`. */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'PP');
}

export function formatTimeOfDay(instant: DateValue): string {
  return format(instant, 'h:mm a');
}

export function formatDateTime(instant: DateValue): string {
  return format(instant, 'MMM d, h:mm a');
}

/** Returns the time of day for an instant on the current day, and otherwise the day. */
export function formatDayOrTime(instant: DateValue, currentTime: number): string {
  const dayOffset = differenceInCalendarDays(instant, currentTime);
  if (dayOffset === 0) {
    return formatTimeOfDay(instant);
  }
  return RELATIVE_DAY_NAMES[dayOffset] ?? format(instant, 'MMM d');
}

/** Returns text such as `6 min`, `3 h` or `2 days`. */
export function formatAge(instant: DateValue, currentTime: number): string {
  const minutes = Math.max(0, differenceInMinutes(currentTime, instant));
  if (minutes < minutesInHour) {
    return `${minutes} min`;
  }
  return minutes < minutesInDay
    ? `${Math.floor(minutes / minutesInHour)} h`
    : formatDays(Math.floor(minutes / minutesInDay));
}

/** Returns text such as `0:42:18`. The hours do not wrap at 24. */
export function formatElapsedTime(startAt: DateValue, currentTime: number): string {
  const totalSeconds = Math.max(0, differenceInSeconds(currentTime, startAt));
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}
