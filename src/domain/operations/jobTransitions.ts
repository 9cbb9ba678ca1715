import type { LaborEntry, PmJob, ServiceCall } from '../../api/schema';
import { isJobOpen, type Job } from '../jobs';
import { getLaborMinutes } from '../labor';
import type { OperationContext } from './effects';

type CommonJobFields = Omit<Pick<Job, keyof ServiceCall & keyof PmJob>, 'type' | 'status'>;

export function createJobFields(
  identity: Pick<Job, 'id' | 'machineId' | 'assigneeId'>,
  { actor, performedAt }: OperationContext,
): CommonJobFields {
  return {
    ...identity,
    companyId: actor.companyId,
    createdAt: performedAt,
    updatedAt: performedAt,
    assignedAt: identity.assigneeId ? performedAt : null,
    deliveredAt: null,
    startedAt: null,
    completedAt: null,
    closedAt: null,
    version: 0,
    cancelReason: '',
    laborEntries: [],
    parts: [],
    photos: [],
    notes: [],
    readings: [],
  };
}

/** Puts an open job in progress, and assigns an unassigned one to the actor. */
export function startJob(job: Job, { actor, performedAt }: OperationContext): Job {
  if (!isJobOpen(job)) {
    return job;
  }
  return {
    ...clearHoldReason(job),
    status: 'in_progress',
    startedAt: job.startedAt ?? performedAt,
    assigneeId: job.assigneeId ?? actor.id,
  };
}

export function closeJob(job: Job, status: 'completed' | 'cancelled', instant: string): Job {
  if (!isJobOpen(job)) {
    return job;
  }
  return {
    ...stopTimers(clearHoldReason(job), instant),
    status,
    closedAt: instant,
    completedAt: status === 'completed' ? instant : null,
  };
}

/** Stops the job's running timers, or only that of `userId`. */
export function stopTimers(job: Job, instant: string, userId?: string | null): Job {
  const laborEntries = job.laborEntries.map(entry =>
    entry.endAt === null && (userId === undefined || entry.userId === userId)
      ? closeLaborEntry(entry, instant)
      : entry,
  );
  return { ...job, laborEntries };
}

export function closeLaborEntry(
  entry: Omit<LaborEntry, 'endAt' | 'minutes'>,
  endAt: string,
): LaborEntry {
  return { ...entry, endAt, minutes: getLaborMinutes(entry.startAt, endAt) };
}

function clearHoldReason(job: Job): Job {
  return job.type === 'call' ? { ...job, holdReason: '' } : job;
}
