import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import type { ReportPeriod } from '../../../../src/api/schema';

const MAX_DAYS_IN_MONTH = 31;

const dayFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });

/** The first and last periods can be cut short, so the longest decides how all are labelled. */
export function createPeriodFormatter(periods: ReportPeriod[]): (period: ReportPeriod) => string {
  const dayCount = Math.max(...periods.map(countDays));
  if (dayCount <= daysInWeek) {
    return period =>
      dayFormat
        .formatRange(parseISO(period.fromDate), parseISO(period.toDate))
        .replace(/, \d{4}/g, '');
  }
  return period =>
    format(parseISO(period.fromDate), dayCount <= MAX_DAYS_IN_MONTH ? 'MMM yyyy' : 'yyyy');
}

function countDays({ fromDate, toDate }: ReportPeriod): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate)) + 1;
}
