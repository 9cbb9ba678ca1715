import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Machine, PmSchedule } from '../api/schema';
import { formatDays, formatHours, roundDecimal } from './numbers';

const MAX_FORECAST_DAYS = 3660;

/** A negative remainder is overdue. A remainder is null when the schedule has no such interval. */
export interface NextDue {
  hoursRemaining: number | null;
  daysRemaining: number | null;
  isDue: boolean;
  /** The day on which the hours run out at the machine's recent usage, as yyyy-MM-dd. */
  forecastDate: string | null;
}

export function getNextDue(
  schedule: Pick<PmSchedule, 'nextDueHours' | 'nextDueDate'>,
  machine: Pick<Machine, 'lastMeterHours' | 'averageDailyHours'> | undefined,
  companyDate: string,
): NextDue {
  const meterHours = machine?.lastMeterHours ?? null;
  const hoursRemaining =
    schedule.nextDueHours === null || meterHours === null
      ? null
      : roundDecimal(schedule.nextDueHours - meterHours);
  const daysRemaining =
    schedule.nextDueDate === null
      ? null
      : differenceInCalendarDays(parseISO(schedule.nextDueDate), parseISO(companyDate));
  const isDue = (hoursRemaining ?? Infinity) <= 0 || (daysRemaining ?? Infinity) <= 0;
  const forecastDays =
    hoursRemaining !== null && machine?.averageDailyHours
      ? Math.ceil(hoursRemaining / machine.averageDailyHours)
      : Infinity;
  const hasForecast = !isDue && forecastDays <= MAX_FORECAST_DAYS;

  return {
    hoursRemaining,
    daysRemaining,
    isDue,
    forecastDate: hasForecast ? addCalendarDays(companyDate, forecastDays) : null,
  };
}

export function formatNextDue({ hoursRemaining, daysRemaining, isDue }: NextDue): string {
  if (hoursRemaining !== null && hoursRemaining < 0) {
    return `${formatHours(-hoursRemaining)} overdue`;
  }
  if (daysRemaining !== null && daysRemaining < 0) {
    return `${formatDays(-daysRemaining)} overdue`;
  }
  if (isDue) {
    return 'Due now';
  }
  const remainder = formatInterval(hoursRemaining, daysRemaining);
  return remainder ? `Due in ${remainder}` : 'Needs a meter reading';
}

/** Returns text such as `250 h or 90 days`. */
export function formatInterval(hours?: number | null, dayCount?: number | null): string {
  return [hours && formatHours(hours), dayCount && formatDays(dayCount)]
    .filter(Boolean)
    .join(' or ');
}

/** Takes an ISO date or instant, and returns a date as yyyy-MM-dd. */
export function addCalendarDays(isoDate: string, dayCount: number): string {
  return formatISO(addDays(parseISO(isoDate), dayCount), { representation: 'date' });
}
