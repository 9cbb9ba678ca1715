import { operationDiscarded, operationRetried } from '../redux/outbox/slice';
import { uploadsRemoved, uploadStateChanged } from '../redux/photos/slice';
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
  await store.commitAction(state =>
    state.photos.uploads[id]?.lastError ? uploadsRemoved([id]) : operationDiscarded(id),
  );
  requestSync();
}
