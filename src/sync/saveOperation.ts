import { v4 as generateUuid } from 'uuid';
import type { OperationContent } from '../domain/applyOperation';
import { listItems } from '../domain/records';
import { operationsQueued } from '../redux/actions';
import { draftChanged } from '../redux/drafts/slice';
import { selectRunningTimer } from '../redux/records/jobSelectors';
import type { RootState } from '../redux/rootReducer';
import { createOperation, createStopTimer, type OperationInput } from './createOperation';
import type { UserSession } from './session';

/** Resolves once the operation is in storage. After a rejection it is neither shown nor sent. */
export function saveOperation(session: UserSession, content: OperationContent): Promise<void> {
  return queueOperations(session, state => {
    // The server would stop the timer itself, but only stopTimer preserves the duration under clock skew.
    const timer = selectRunningTimer(state);
    const endsWork = content.op === 'holdCall' || content.op === 'completePmJob';
    return endsWork && timer?.job.id === content.payload.jobId
      ? [createStopTimer(timer), content]
      : [content];
  });
}

/** Stops the user's timer on any other job first. */
export function startTimer(session: UserSession, jobId: string): Promise<void> {
  return queueOperations(session, state => {
    const timer = selectRunningTimer(state);
    if (timer?.job.id === jobId) {
      return [];
    }
    return [
      ...(timer ? [createStopTimer(timer)] : []),
      { op: 'startTimer', payload: { jobId, laborEntryId: generateUuid() } },
    ];
  });
}

/** `endAt` defaults to the current time. */
export function stopTimer(session: UserSession, endAt?: string): Promise<void> {
  return queueOperations(session, state => {
    const timer = selectRunningTimer(state);
    return timer ? [createStopTimer(timer, endAt)] : [];
  });
}

/** Replaces the draft of a call's findings or a checklist item's note. */
export function changeDraft(
  session: UserSession,
  recordId: string,
  content: OperationContent<'saveFindings' | 'answerChecklistItem'>,
): void {
  session.store.dispatch(draftChanged({ recordId, operation: createOperation(session, content) }));
}

export function queueDrafts(session: UserSession): Promise<void> {
  return queueOperations(session, () => []);
}

/** After a failed write the text remains a draft, and the user's next save reports the failure. */
export function queueDraftsInBackground(session: UserSession): void {
  if (listItems(session.store.getState().drafts.operations).length > 0) {
    queueDrafts(session).catch(() => {});
  }
}

/** Queues every draft ahead of the new operations, which preserves the order of the user's actions. */
async function queueOperations(
  session: UserSession,
  listContents: (state: RootState) => OperationInput[],
): Promise<void> {
  await session.store.commitAction(state =>
    operationsQueued([
      ...listItems(state.drafts.operations),
      ...listContents(state).map(content => createOperation(session, content)),
    ]),
  );
  session.requestSync();
}
