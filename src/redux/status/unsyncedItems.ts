import { createSelector } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../api/schema';
import { describeOperation, type OperationDescription } from '../../domain/describeOperation';
import { getErrorCodeMessage } from '../../domain/errorMessages';
import { formatJobTitle } from '../../domain/jobs';
import { listReferencedIds } from '../../domain/operationIds';
import type { Records } from '../../domain/records';
import { selectOutboxEntries, selectSendableOperations } from '../outbox/selectors';
import { selectUnsentUploads } from '../photos/selectors';
import { selectView } from '../records/view';

/** An unsent operation or photo, in the user's words. */
export interface UnsyncedItem extends OperationDescription {
  id: string;
  /** Names the job and the machine. */
  reference: string;
  savedAt: string;
  /** A held item waits for a failed one. */
  state: 'pending' | 'held' | 'failed';
  errorMessage: string | null;
}

export const selectUnsyncedItems = createSelector(
  [selectOutboxEntries, selectSendableOperations, selectUnsentUploads, selectView],
  (entries, sendableOperations, uploads, records): UnsyncedItem[] => {
    const sendableIds = new Set(sendableOperations.map(operation => operation.id));
    return [
      ...entries.map(({ operation, lastError }) => ({
        id: operation.id,
        ...describeOperation(operation),
        reference: formatReference(records, listReferencedIds(operation)),
        savedAt: operation.performedAt,
        ...describeState(lastError, !sendableIds.has(operation.id)),
      })),
      ...uploads.map(upload => ({
        id: upload.id,
        title: upload.isDamage ? 'Damage photo added' : 'Photo added',
        detail: '',
        reference: formatReference(records, [upload.jobId]),
        savedAt: upload.takenAt,
        ...describeState(upload.lastError, false),
      })),
    ];
  },
);

function formatReference({ jobs, schedules, machines }: Records, recordIds: string[]): string {
  const job = recordIds.map(id => jobs[id]).find(Boolean);
  const machine = recordIds
    .map(id => machines[(jobs[id] ?? schedules[id])?.machineId ?? id])
    .find(Boolean);
  return [job && formatJobTitle(job), machine?.unitNumber].filter(Boolean).join(' · ');
}

function describeState(
  lastError: ErrorCode | null,
  isHeld: boolean,
): Pick<UnsyncedItem, 'state' | 'errorMessage'> {
  return lastError
    ? { state: 'failed', errorMessage: getErrorCodeMessage(lastError) }
    : { state: isHeld ? 'held' : 'pending', errorMessage: null };
}
