import { v4 as createUuid } from 'uuid';
import type { OperationContent, PhoneOperation } from '../domain/applyOperation';
import type { RunningTimer } from '../domain/labor';
import { getSubjectId } from '../domain/operationIds';
import { listRecordEntries } from '../redux/outbox/selectors';
import type { RootState } from '../redux/rootReducer';
import { getServerInstant, type SessionContext } from './session';

export function createOperation(
  context: SessionContext,
  content: OperationContent,
): PhoneOperation {
  const state = context.store.getState();
  return {
    ...content,
    id: createUuid(),
    deviceId: state.device.deviceId,
    baseVersion: getBaseVersion(state, content),
    performedAt: getServerInstant(context),
  };
}

export function createStopTimer({ job, entry }: RunningTimer): OperationContent {
  return {
    op: 'stopTimer',
    payload: { jobId: job.id, laborEntryId: entry.id, startAt: entry.startAt },
  };
}

/** Returns the version of the job that the user was looking at. */
function getBaseVersion(state: RootState, content: OperationContent): number {
  const jobId = getSubjectId(content);
  const storedVersion = state.records.jobs[jobId]?.version ?? 0;
  if (content.op !== 'saveFindings' && content.op !== 'completeCall') {
    return storedVersion;
  }
  // Unsent findings hide any newer ones from the server, which must not be overwritten unseen.
  const unsentFindings =
    listRecordEntries(state, jobId, 'saveFindings').at(0)?.operation ??
    state.drafts.operations[jobId];
  return unsentFindings?.baseVersion ?? storedVersion;
}
