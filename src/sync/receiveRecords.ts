import type { UnknownAction } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import { operationsQueued } from '../redux/actions';
import { selectJob, selectRunningTimer } from '../redux/records/jobSelectors';
import { createOperation, createStopTimer } from './createOperation';
import { getServerTime, type SessionContext } from './session';

/** A connected phone learns of any change within this time. */
const MAX_SYNC_DELAY_MS = 2 * millisecondsInMinute;

/**
 * Dispatches an action that carries server records. If the office stopped the user's timer while the
 * phone was out of reach, the user has worked until now, so a stopTimer gives the entry its true end.
 */
export function receiveRecords(context: SessionContext, action: UnknownAction): void {
  const { store } = context;
  const timer = selectRunningTimer(store.getState());
  store.dispatch(action);
  if (!timer) {
    return;
  }

  const job = selectJob(store.getState(), timer.job.id);
  const entry = job?.laborEntries.find(({ id }) => id === timer.entry.id);
  if (!entry?.endAt) {
    return;
  }
  const unrecordedMs = getServerTime(context) - Date.parse(entry.endAt);
  if (entry.minutes === 0 || unrecordedMs > MAX_SYNC_DELAY_MS) {
    store.dispatch(operationsQueued([createOperation(context, createStopTimer(timer))]));
  }
}
