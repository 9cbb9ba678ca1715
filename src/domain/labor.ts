import { millisecondsInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { LaborEntry } from '../api/schema';
import type { Job } from './jobs';

/** A timer that has run this long was probably forgotten. */
export const LONG_TIMER_HOURS = 10;

export interface RunningTimer {
  job: Job;
  entry: LaborEntry;
}

export function getLaborMinutes(startAt: string, endAt: string): number {
  return Math.max(0, differenceInMinutes(endAt, startAt, { roundingMethod: 'ceil' }));
}

export function sumLaborMinutes(entries: LaborEntry[]): number {
  return entries.reduce((total, entry) => total + entry.minutes, 0);
}

export function findRunningTimer(jobs: Job[], userId: string): RunningTimer | null {
  for (const job of jobs) {
    const entry = job.laborEntries.find(labor => labor.endAt === null && labor.userId === userId);
    if (entry) {
      return { job, entry };
    }
  }
  return null;
}

export function isLongTimer({ entry }: RunningTimer, time: number): boolean {
  return time - Date.parse(entry.startAt) >= LONG_TIMER_HOURS * millisecondsInHour;
}
