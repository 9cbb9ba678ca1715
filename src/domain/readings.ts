import type { MeterReading, User } from '../api/schema';
import type { Job } from './jobs';
import { sortNewestFirst } from './ordering';
import { isDispatcher } from './roles';

/** Returns the newest unvoided reading that was taken on the job. */
export function findJobReading(job: Job): MeterReading | undefined {
  return sortNewestFirst(job.readings, reading => reading.takenAt).find(
    reading => !reading.isVoided,
  );
}

export function canVoidReading(reading: MeterReading, user: User): boolean {
  return !reading.isVoided && (isDispatcher(user) || reading.byUserId === user.id);
}
