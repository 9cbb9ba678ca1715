import { millisecondsInHour } from 'date-fns/constants';
import type { MeterReading } from '../api/schema';
import { formatHours } from './numbers';

// A meter read to the whole hour can advance by one hour in an instant.
const ROUNDING_TOLERANCE_HOURS = 1;

/** Returns the warning that the user must confirm before `hours` is saved at `time`, or null. */
export function getMeterWarning(
  hours: number,
  latestReading: Pick<MeterReading, 'hours' | 'takenAt'> | null | undefined,
  time: number,
): string | null {
  if (!latestReading) {
    return null;
  }
  const addedHours = hours - latestReading.hours;
  if (addedHours < 0) {
    return `Lower than last reading ${formatHours(latestReading.hours)}`;
  }
  const elapsedHours = Math.max(0, time - Date.parse(latestReading.takenAt)) / millisecondsInHour;
  if (addedHours > elapsedHours + ROUNDING_TOLERANCE_HOURS) {
    return `Adds ${formatHours(addedHours)} to last reading ${formatHours(latestReading.hours)}. The machine can’t have run that long since then.`;
  }
  return null;
}
