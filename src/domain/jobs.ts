import { millisecondsInDay } from 'date-fns/constants';
import type { LaborEntry, PmJob, ServiceCall, User } from '../api/schema';
import { isDispatcher } from './roles';

export type Job = ServiceCall | PmJob;
export type CompletionError = 'findings_required' | 'timer_running';

export const DAMAGE_NOTE_MIN_LENGTH = 5;
/** The number of a call that has not reached the server. */
export const PENDING_CALL_NUMBER = 0;

const TECHNICIAN_CLOSED_JOB_DAYS = 30;
const DISPATCHER_CLOSED_JOB_DAYS = 7;

export function isJobOpen(job: Pick<Job, 'status'>): boolean {
  return job.status !== 'completed' && job.status !== 'cancelled';
}

/** A call without an assignee can be worked by its creator. */
export function canWorkOnJob(job: Job, user: User): boolean {
  const workerId = job.assigneeId ?? (job.type === 'call' ? job.createdBy : null);
  return isJobOpen(job) && (isDispatcher(user) || workerId === user.id);
}

export function hasUnreviewedDamage(job: Job): job is ServiceCall {
  return job.type === 'call' && job.damageFlag && !job.damageReviewed;
}

/** Reports whether `GET /sync` would send the job to `user` at `time`. */
export function isJobInScope(job: Job, user: User, time: number): boolean {
  const closedDays = job.closedAt ? (time - Date.parse(job.closedAt)) / millisecondsInDay : 0;
  return isDispatcher(user)
    ? closedDays < DISPATCHER_CLOSED_JOB_DAYS || hasUnreviewedDamage(job)
    : closedDays < TECHNICIAN_CLOSED_JOB_DAYS && job.assigneeId === user.id;
}

export function getCompletionError(
  findings: string,
  laborEntries: LaborEntry[],
): CompletionError | null {
  if (findings.trim() === '') {
    return 'findings_required';
  }
  return laborEntries.some(entry => entry.endAt === null) ? 'timer_running' : null;
}

export function formatJobReference(job: Job): string {
  if (job.type === 'pm') {
    return job.name;
  }
  return job.number === PENDING_CALL_NUMBER ? 'Number pending' : `Call ${job.number}`;
}

/** Names a job at the start of a sentence. */
export function formatJobTitle(job: Job): string {
  return job.type === 'call' && job.number === PENDING_CALL_NUMBER
    ? `Call for ${job.customerName}`
    : formatJobReference(job);
}
