import { getApiError } from '../api/errors';
import { reachabilityChanged } from '../redux/status/slice';
import { prefetchHistory } from './machineHistory';
import { pruneCache } from './pruneCache';
import { pullChanges } from './pullChanges';
import { pushOperations, selectNextBatch } from './pushOperations';
import { createRetryLoop } from './retryLoop';
import type { SessionContext } from './session';
import { uploadPhotos } from './uploadPhotos';

/**
 * Returns the session's `requestSync`. One loop pushes and pulls, so those requests never overlap.
 * Photos and history have their own loops and do not delay it.
 */
export function createSyncLoop(context: SessionContext): () => Promise<void> {
  const { store, signal } = context;
  const requestRecordSync = createRetryLoop(syncRecords, signal);
  const requestUploads = createRetryLoop(() => uploadPhotos(context, requestRecordSync), signal);
  const requestPrefetch = createRetryLoop(() => prefetchHistory(context), signal);

  async function syncRecords(): Promise<void> {
    try {
      await pushOperations(context, requestUploads);
    } catch (error) {
      // The server can fail on one operation and still have new work for the user.
      if (getApiError(error)) {
        await refreshCache();
      } else {
        store.dispatch(reachabilityChanged(false));
      }
      throw error;
    }
    await refreshCache();
    // A pull can queue a stopTimer.
    if (selectNextBatch(store.getState()).length > 0) {
      requestRecordSync();
    }
  }

  async function refreshCache(): Promise<void> {
    try {
      await pullChanges(context);
    } catch (error) {
      store.dispatch(reachabilityChanged(false));
      throw error;
    }
    store.dispatch(reachabilityChanged(true));
    pruneCache(context);
    requestPrefetch();
  }

  return () => {
    requestUploads();
    return requestRecordSync();
  };
}
