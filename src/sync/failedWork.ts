import { operationDiscarded, operationRetried } from '../redux/outbox/slice';
import { uploadsRemoved, uploadStateChanged } from '../redux/photos/slice';
import { jobsPruned } from '../redux/records/slice';
import type { UserSession } from './session';

/** Sends a rejected operation or photo again. */
export async function retryItem({ store, requestSync }: UserSession, id: string): Promise<void> {
  await store.commitAction(state =>
    state.photos.uploads[id]?.lastError
      ? uploadStateChanged({ id, uploadState: 'pending' })
      : operationRetried(id),
  );
  requestSync();
}

/** Deletes a rejected operation or photo. The operations that were held behind it are then sent. */
export async function discardItem({ store, requestSync }: UserSession, id: string): Promise<void> {
  const entry = store.getState().outbox.entries[id];
  await store.commitAction(state =>
    state.photos.uploads[id]?.lastError ? uploadsRemoved([id]) : operationDiscarded(id),
  );
  // The timer of a job that a restored server lacks could otherwise never be stopped.
  if (entry?.operation.op === 'stopTimer' && entry.lastError === 'not_found') {
    store.dispatch(jobsPruned([entry.operation.payload.jobId]));
  }
  requestSync();
}
