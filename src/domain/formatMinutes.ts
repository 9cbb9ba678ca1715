import { minutesInHour } from 'date-fns/constants';

/** Returns text such as `45 min`, `2 h` or `1 h 5 min`. */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
