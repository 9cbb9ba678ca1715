import { useCallback, useEffect, useState } from 'react';
import { watchState } from '../sync/watchState';
import { useSession } from './context';

interface RequestState<Result> {
  result: Result | null;
  isLoading: boolean;
  error: unknown;
  repeatRequest(): void;
}

interface Outcome<Result> {
  sendRequest: () => Promise<Result>;
  attempt: number;
  result: Result | null;
  error: unknown;
}

/** Calls `sendRequest` whenever its identity changes. A failed request is repeated after the next pull. */
export function useRequest<Result>(sendRequest: () => Promise<Result>): RequestState<Result> {
  const [attempt, setAttempt] = useState(0);
  const [lastOutcome, setLastOutcome] = useState<Outcome<Result> | null>(null);
  const repeatRequest = useCallback(() => setAttempt(count => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    sendRequest().then(
      result => isCurrent && setLastOutcome({ sendRequest, attempt, result, error: null }),
      error => isCurrent && setLastOutcome({ sendRequest, attempt, result: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [sendRequest, attempt]);

  const isSettled = lastOutcome?.sendRequest === sendRequest && lastOutcome.attempt === attempt;
  const { result, error } = isSettled ? lastOutcome : { result: null, error: null };
  useAfterPull(error ? repeatRequest : null);
  return { result, error, isLoading: !isSettled, repeatRequest };
}

function useAfterPull(listener: (() => void) | null): void {
  const { store } = useSession();
  useEffect(
    () => (listener ? watchState(store, state => [state.sync.lastPull], listener) : undefined),
    [store, listener],
  );
}
