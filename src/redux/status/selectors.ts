import type { PhoneOperationName } from '../../domain/applyOperation';
import { listRecordEntries, selectOutboxEntries } from '../outbox/selectors';
import type { OutboxEntry } from '../outbox/slice';
import { selectUnsentUploads } from '../photos/selectors';
import type { PhotoUpload } from '../photos/slice';
import type { RootState } from '../rootReducer';

type Connectivity = 'online' | 'offline' | 'unreachable';
export type SyncMarker = 'pending' | 'failed';

export interface SyncStatus {
  connectivity: Connectivity;
  /** Counts operations and photos, including the failed ones. */
  unsyncedCount: number;
  failedCount: number;
  /** Null until the first pull has ended. */
  lastSyncAt: string | null;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const unsentItems = [...selectOutboxEntries(state), ...selectUnsentUploads(state)];
  return {
    connectivity: selectConnectivity(state),
    unsyncedCount: unsentItems.length,
    failedCount: unsentItems.filter(item => item.lastError).length,
    lastSyncAt: state.sync.lastPull?.serverTime ?? null,
  };
}

/** Selects the state of a record's unsent changes, or with `op` only of those operations. */
export function selectSyncMarker(
  state: RootState,
  recordId: string,
  op?: PhoneOperationName,
): SyncMarker | null {
  const unsentItems = op
    ? listRecordEntries(state, recordId, op)
    : listUnsentItems(state, recordId);
  if (unsentItems.length === 0) {
    return null;
  }
  return unsentItems.some(item => item.lastError) ? 'failed' : 'pending';
}

/** Returns a record's unsent operations and photos. */
export function listUnsentItems(state: RootState, recordId: string): (OutboxEntry | PhotoUpload)[] {
  const uploads = selectUnsentUploads(state).filter(({ jobId }) => jobId === recordId);
  return [...listRecordEntries(state, recordId), ...uploads];
}

function selectConnectivity({ status }: RootState): Connectivity {
  if (status.isServerReachable ?? status.isNetworkConnected) {
    return 'online';
  }
  return status.isNetworkConnected ? 'unreachable' : 'offline';
}
