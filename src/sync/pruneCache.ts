import { isJobInScope } from '../domain/jobs';
import { listItems } from '../domain/records';
import { historyPruned, type HistoryKind } from '../redux/history/slice';
import { selectRunningTimer } from '../redux/records/jobSelectors';
import { selectCurrentUser } from '../redux/records/selectors';
import { jobsPruned } from '../redux/records/slice';
import type { RootState } from '../redux/rootReducer';
import { listUnsentItems } from '../redux/status/selectors';
import { HISTORY_KINDS, listOwnOpenJobs } from './machineHistory';
import { getServerTime, type SessionContext } from './session';

/** Excludes the machines in the user's own work, whose history is always kept. */
const MAX_CACHED_HISTORY_COUNT = 30;

export function pruneCache(context: SessionContext): void {
  const { store } = context;
  const jobIds = listExpiredJobIds(store.getState(), getServerTime(context));
  if (jobIds.length > 0) {
    store.dispatch(jobsPruned(jobIds));
  }
  for (const kind of HISTORY_KINDS) {
    store.dispatch(
      historyPruned({ kind, machineIds: listEvictedMachineIds(store.getState(), kind) }),
    );
  }
}

function listExpiredJobIds(state: RootState, time: number): string[] {
  const user = selectCurrentUser(state);
  const removedIds = new Set(state.records.removedJobIds);
  return listItems(state.records.jobs)
    .filter(job => removedIds.has(job.id) || !isJobInScope(job, user, time))
    .map(job => job.id)
    .filter(jobId => !isJobInUse(state, jobId));
}

function isJobInUse(state: RootState, jobId: string): boolean {
  return (
    listUnsentItems(state, jobId).length > 0 ||
    selectRunningTimer(state)?.job.id === jobId ||
    state.status.displayedJobIds.includes(jobId) ||
    state.notices.items.some(notice => notice.jobId === jobId)
  );
}

function listEvictedMachineIds(state: RootState, kind: HistoryKind): string[] {
  const ownMachineIds = new Set(listOwnOpenJobs(state).map(job => job.machineId));
  const getFetchTime = (id: string): number => state.history[kind][id]?.fetchedAt ?? 0;
  return Object.keys(state.history[kind])
    .filter(machineId => !ownMachineIds.has(machineId))
    .sort((first, second) => getFetchTime(second) - getFetchTime(first))
    .slice(MAX_CACHED_HISTORY_COUNT);
}
