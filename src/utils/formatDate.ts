import { format, parseISO } from 'date-fns';

/** Takes an ISO date or instant, and returns text such as `Mar 3, 2027`. */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'PP');
}
