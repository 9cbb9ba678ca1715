import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { OperationPayload } from '../api/outbox';
import type { OperationContent, PhoneOperationName } from '../domain/applyOperation';
import { getCompletionError, type CompletionError } from '../domain/jobs';
import type { RunningTimer } from '../domain/labor';
import { selectFindingsText } from '../redux/drafts/selectors';
import { selectJob, selectRunningTimer } from '../redux/records/jobSelectors';
import { saveOperation, startTimer, stopTimer } from '../sync/saveOperation';
import { useAppSelector, useSession } from './context';

type SaveOperation = <Name extends PhoneOperationName>(
  op: Name,
  payload: OperationPayload<Name>,
) => Promise<void>;

interface TimerActions {
  /** Stops the user's timer on any other job first. */
  startTimer(jobId: string): Promise<void>;
  /** `endAt` defaults to the current time. */
  stopTimer(endAt?: string): Promise<void>;
}

interface CallCompletion {
  getCompletionError(): CompletionError | null;
  completeCall(isBackInService?: boolean): Promise<void>;
}

/** The returned function resolves once the operation is in storage. */
export function useSaveOperation(): SaveOperation {
  const session = useSession();
  return useCallback(
    (op, payload) => saveOperation(session, { op, payload } as OperationContent),
    [session],
  );
}

export function useRunningTimer(): RunningTimer | null {
  return useAppSelector(selectRunningTimer, shallowEqual);
}

export function useTimerActions(): TimerActions {
  const session = useSession();
  return useMemo(
    () => ({
      startTimer: jobId => startTimer(session, jobId),
      stopTimer: endAt => stopTimer(session, endAt),
    }),
    [session],
  );
}

/** Both functions read the findings when they are called, so typing does not re-render the caller. */
export function useCallCompletion(jobId: string): CallCompletion {
  const session = useSession();
  const getFindings = (): string => selectFindingsText(session.store.getState(), jobId);
  return {
    getCompletionError: () =>
      getCompletionError(
        getFindings(),
        selectJob(session.store.getState(), jobId)?.laborEntries ?? [],
      ),
    completeCall: isBackInService =>
      saveOperation(session, {
        op: 'completeCall',
        payload: { jobId, findings: getFindings(), isBackInService },
      }),
  };
}
