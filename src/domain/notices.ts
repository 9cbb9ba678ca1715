import type { Changes, JobType } from '../api/schema';
import type { PhoneOperation } from './applyOperation';
import { formatJobTitle } from './jobs';
import { getSubjectId } from './operationIds';
import { hasItem } from './records';

/** Tells the user how the server answered one of their operations. */
export interface Notice {
  /** A job has at most one notice of each kind. */
  id: string;
  kind: 'conflict' | 'callNumbered';
  jobId: string;
  jobType: JobType;
  title: string;
  body: string;
}

export function createNotice(
  operation: PhoneOperation,
  changes: Changes,
  isConflict: boolean,
): Notice | null {
  const job = [...changes.calls, ...changes.pmJobs].find(
    ({ id }) => id === getSubjectId(operation),
  );
  if (!job) {
    return null;
  }
  const target = { jobId: job.id, jobType: job.type };

  if (operation.op === 'createCall') {
    const isAssigneeDropped = Boolean(operation.payload.assigneeId) && job.assigneeId === null;
    return {
      ...target,
      id: `callNumbered:${job.id}`,
      kind: 'callNumbered',
      title: `${formatJobTitle(job)} created${isAssigneeDropped ? ' without a technician' : ''}`,
      body: operation.payload.customerName,
    };
  }

  // A checklist answer becomes a note without a 409.
  if (isConflict || hasItem(job.notes, operation.id)) {
    const hasConflictNote = job.notes.some(note => note.kind === 'conflict');
    const noteSentence = hasConflictNote ? ' What you wrote is kept as a note.' : '';
    return {
      ...target,
      id: `conflict:${job.id}`,
      kind: 'conflict',
      title: 'Changed by office',
      body: `${formatJobTitle(job)} changed before your update arrived.${noteSentence}`,
    };
  }
  return null;
}
