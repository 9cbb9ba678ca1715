import { v4 as generateUuid } from 'uuid';
import type { OperationContent, PhoneOperation } from '../domain/applyOperation';
import type { RunningTimer } from '../domain/labor';
import { getSubjectId } from '../domain/operationIds';
import { listItems } from '../domain/records';
import { selectOperations } from '../redux/outbox/selectors';
import type { RootState } from '../redux/rootReducer';
import { getServerInstant, type SessionContext } from './session';

/** `performedAt` defaults to the current time. */
export type OperationInput = OperationContent & { performedAt?: string };

export function createOperation(context: SessionContext, content: OperationInput): PhoneOperation {
  const state = context.store.getState();
  return {
    ...content,
    id: generateUuid(),
    deviceId: state.device.deviceId,
    baseVersion: getBaseVersion(state, getSubjectId(content)),
    performedAt: content.performedAt ?? getServerInstant(context),
  };
}

export function createStopTimer({ job, entry }: RunningTimer, endAt?: string): OperationInput {
  return {
    op: 'stopTimer',
    payload: { jobId: job.id, laborEntryId: entry.id, startAt: entry.startAt },
    performedAt: endAt,
  };
}

/**
 * Returns the version of the job that the user was looking at. Unsent work can hide a newer status or
 * text from the server, so work that follows it keeps its version and overwrites nothing unseen.
 */
function getBaseVersion(state: RootState, jobId: string): number {
  const unsentOperation = [...selectOperations(state), ...listItems(state.drafts.operations)].find(
    ({ payload }) => 'jobId' in payload && payload.jobId === jobId,
  );
  return unsentOperation?.baseVersion ?? state.records.jobs[jobId]?.version ?? 0;
}
