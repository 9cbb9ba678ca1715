import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { LaborEntry, User } from '../api/schema';
import { isDispatcher } from './roles';

const MAX_ENTRY_HOURS = 24;
const FUTURE_TOLERANCE_MS = 15 * millisecondsInMinute;

/** A running entry is stopped, not corrected. */
export function canCorrectLaborEntry(entry: LaborEntry, user: User): boolean {
  return entry.endAt !== null && (isDispatcher(user) || entry.userId === user.id);
}

/** Returns the reason that the server would reject the range at `currentTime`, or undefined. */
export function getLaborRangeError(
  startAt: Date,
  endAt: Date,
  currentTime: number,
): string | undefined {
  const durationMs = endAt.getTime() - startAt.getTime();
  if (durationMs <= 0) {
    return 'The end must be after the start.';
  }
  if (durationMs > MAX_ENTRY_HOURS * millisecondsInHour) {
    return `One entry can cover at most ${MAX_ENTRY_HOURS} hours.`;
  }
  if (endAt.getTime() > currentTime + FUTURE_TOLERANCE_MS) {
    return 'The end can’t be in the future.';
  }
  return undefined;
}
