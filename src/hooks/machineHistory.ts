import { useCallback, useEffect, useState } from 'react';
import type { MeterReading } from '../api/schema';
import type { Job } from '../domain/jobs';
import { selectMachineJobs, selectMachineReadings } from '../redux/history/selectors';
import type { HistoryKind } from '../redux/history/slice';
import { loadHistoryPage } from '../sync/machineHistory';
import { watchState } from '../sync/watchState';
import { useAppSelector, useSession } from './context';
import { useRequest } from './useRequest';

export interface Paging {
  hasMore: boolean;
  isLoading: boolean;
  /** The last request's failure, or null. The cached items remain. */
  error: unknown;
  loadNextPage(): void;
  reloadPages(): void;
}

export function useMachineHistory(machineId: string): Paging & { jobs: Job[] } {
  const paging = usePaging('jobs', machineId);
  return { ...paging, jobs: useAppSelector(state => selectMachineJobs(state, machineId)) };
}

export function useMachineReadings(machineId: string): Paging & { readings: MeterReading[] } {
  const { store } = useSession();
  const paging = usePaging('readings', machineId);
  // Sync carries only the latest readings, and omits voided ones.
  useEffect(
    () =>
      watchState(store, state => [state.records.machines[machineId]?.version], paging.reloadPages),
    [store, machineId, paging.reloadPages],
  );
  return { ...paging, readings: useAppSelector(state => selectMachineReadings(state, machineId)) };
}

function usePaging(kind: HistoryKind, machineId: string): Paging {
  const session = useSession();
  const nextCursor = useAppSelector(state => state.history[kind][machineId]?.nextCursor ?? null);
  // Each new object causes a request, even with the same cursor.
  const [page, setPage] = useState({ machineId, cursor: null as string | null });
  const { isLoading, error } = useRequest(
    useCallback(() => {
      const cursor = page.machineId === machineId ? page.cursor : null;
      return loadHistoryPage(session, kind, machineId, cursor);
    }, [session, kind, machineId, page]),
  );

  return {
    hasMore: nextCursor !== null,
    isLoading,
    error,
    loadNextPage: () => {
      if (nextCursor !== null && !isLoading) {
        setPage({ machineId, cursor: nextCursor });
      }
    },
    reloadPages: useCallback(() => setPage({ machineId, cursor: null }), [machineId]),
  };
}
