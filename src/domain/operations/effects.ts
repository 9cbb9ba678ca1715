import type { OperationName, OperationPayload } from '../../api/outbox';
import type { PmJob, ServiceCall, User } from '../../api/schema';
import type { Job } from '../jobs';
import type { Records } from '../records';

export type Actor = Pick<User, 'id' | 'companyId'>;

/** The records that an operation creates or replaces. */
export type RecordChanges = Partial<Records>;

export interface OperationContext {
  records: Records;
  actor: Actor;
  performedAt: string;
}

/**
 * Each effect predicts the server's result. It is idempotent, because the records can already
 * include an operation whose response was lost, and it changes nothing when its record is absent.
 */
export type Effects = {
  [Name in OperationName]?: (
    payload: OperationPayload<Name>,
    context: OperationContext,
  ) => RecordChanges;
};

export function updateJob(
  records: Records,
  jobId: string,
  update: (job: Job) => Job,
): RecordChanges {
  const job = records.jobs[jobId];
  return job ? { jobs: { [jobId]: update(job) } } : {};
}

export function updateCall(
  records: Records,
  jobId: string,
  update: (call: ServiceCall) => Job,
): RecordChanges {
  return updateJob(records, jobId, job => (job.type === 'call' ? update(job) : job));
}

export function updatePmJob(
  records: Records,
  jobId: string,
  update: (pmJob: PmJob) => Job,
): RecordChanges {
  return updateJob(records, jobId, job => (job.type === 'pm' ? update(job) : job));
}

/** Copies the fields of `patch` that are not undefined. */
export function applyPatch<Item extends object>(item: Item, patch: Partial<Item>): Item {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...item, ...Object.fromEntries(definedEntries) };
}
