import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { PhoneOperationName } from '../domain/applyOperation';
import type { Notice } from '../domain/notices';
import { noticeDismissed } from '../redux/notices/slice';
import {
  listUnsentItems,
  selectSyncMarker,
  selectSyncStatus,
  type SyncMarker,
  type SyncStatus,
} from '../redux/status/selectors';
import { selectUnsyncedItems, type UnsyncedItem } from '../redux/status/unsyncedItems';
import { discardItem, retryItem } from '../sync/failedWork';
import { useAppSelector, useSession } from './context';

interface UnsyncedWork {
  items: UnsyncedItem[];
  retryItem(id: string): Promise<void>;
  /** Only a failed item can be discarded. */
  discardItem(id: string): Promise<void>;
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus, shallowEqual);
}

/** Returns the state of a record's unsent changes, or with `op` only of those operations. */
export function useSyncMarker(recordId: string, op?: PhoneOperationName): SyncMarker | null {
  return useAppSelector(state => selectSyncMarker(state, recordId, op));
}

/** Counts a job's unsent operations and photos. */
export function useUnsyncedCount(jobId: string): number {
  return useAppSelector(state => listUnsentItems(state, jobId).length);
}

export function useRefresh(): { isRefreshing: boolean; refreshRecords(): Promise<void> } {
  const { requestSync } = useSession();
  const [isRefreshing, setRefreshing] = useState(false);
  const refreshRecords = useCallback(async () => {
    setRefreshing(true);
    await requestSync();
    setRefreshing(false);
  }, [requestSync]);
  return { isRefreshing, refreshRecords };
}

export function useUnsyncedWork(): UnsyncedWork {
  const session = useSession();
  return {
    items: useAppSelector(selectUnsyncedItems),
    retryItem: id => retryItem(session, id),
    discardItem: id => discardItem(session, id),
  };
}

export function useNotices(): { notices: Notice[]; dismissNotice(id: string): void } {
  const { store } = useSession();
  const dismissNotice = useCallback(
    (id: string) => {
      store.dispatch(noticeDismissed(id));
    },
    [store],
  );
  return { notices: useAppSelector(state => state.notices.items), dismissNotice };
}
