import {
  endOfMonth,
  formatISO,
  parseISO,
  startOfMonth,
  startOfYear,
  subDays,
  subMonths,
} from 'date-fns';

/** Both dates are inclusive, as yyyy-MM-dd in the company's time zone. */
export interface DateRange {
  from: string;
  to: string;
}

export const RANGE_PRESET_LABELS = {
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',
  last90Days: 'Last 90 days',
  last12Months: 'Last 12 months',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
};

export type RangePreset = keyof typeof RANGE_PRESET_LABELS;

export function getPresetRange(preset: RangePreset, companyDate: string): DateRange {
  const today = parseISO(companyDate);
  switch (preset) {
    case 'last7Days':
      return createDateRange(subDays(today, 6), today);
    case 'last30Days':
      return createDateRange(subDays(today, 29), today);
    case 'last90Days':
      return createDateRange(subDays(today, 89), today);
    case 'last12Months':
      return createDateRange(startOfMonth(subMonths(today, 11)), today);
    case 'thisMonth':
      return createDateRange(startOfMonth(today), today);
    case 'lastMonth':
      return createDateRange(startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1)));
    case 'thisYear':
      return createDateRange(startOfYear(today), today);
  }
}

export function createDateRange(from: Date, to: Date): DateRange {
  return {
    from: formatISO(from, { representation: 'date' }),
    to: formatISO(to, { representation: 'date' }),
  };
}
