import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';
import type { CompanySettings } from '../../../src/api/schema';
import { formatDecimal } from '../../../src/domain/numbers';

export const EMPTY_VALUE = '–';

// The locale is fixed so that a displayed number reads the same when it is typed into a form.
const LOCALE = 'en-US';

export interface Formatters {
  currencySymbol: string;
  formatMoney(cents: number): string;
  /** Takes an instant or a `yyyy-MM-dd` date. */
  formatDate(value: string): string;
  formatDateTime(instant: string): string;
  /** Formats an instant or a date with a date-fns pattern. */
  formatInTimeZone(value: string, pattern: string): string;
  /** Converts the company's wall-clock time, `yyyy-MM-ddTHH:mm` or a date, to an instant. */
  parseLocalTime(localTime: string): string;
}

/** Returns "1 machine" or "1,250 machines". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatDecimal(count)} ${count === 1 ? singular : plural}`;
}

export function createFormatters({
  currency,
  timeZone,
}: Pick<CompanySettings, 'currency' | 'timeZone'>): Formatters {
  const moneyFormat = new Intl.NumberFormat(LOCALE, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
  });
  const parseInTimeZone = (value: string): Date => parseISO(value, { in: tz(timeZone) });
  const formatInTimeZone = (value: string, pattern: string): string =>
    format(parseInTimeZone(value), pattern);

  return {
    currencySymbol: moneyFormat.formatToParts(0).find(part => part.type === 'currency')!.value,
    formatMoney: cents => moneyFormat.format(cents / 100),
    formatDate: value => formatInTimeZone(value, 'MMM d, yyyy'),
    formatDateTime: instant => formatInTimeZone(instant, 'MMM d, yyyy, h:mm a'),
    formatInTimeZone,
    parseLocalTime: localTime => new Date(parseInTimeZone(localTime)).toISOString(),
  };
}
