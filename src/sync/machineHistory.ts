import { fetchHistoryPage, fetchReadingPage } from '../api/machineHistory';
import { isJobOpen, type Job } from '../domain/jobs';
import { listItems } from '../domain/records';
import { jobPageReceived, readingPageReceived, type HistoryKind } from '../redux/history/slice';
import type { RootState } from '../redux/rootReducer';
import { getServerTime, type SessionContext } from './session';

export const HISTORY_KINDS: HistoryKind[] = ['jobs', 'readings'];

/** Fetches and caches one page of a machine's jobs or readings. A null `cursor` is the first page. */
export async function loadHistoryPage(
  context: SessionContext,
  kind: HistoryKind,
  machineId: string,
  cursor: string | null,
): Promise<void> {
  const { client, store } = context;
  const fetchedAt = getServerTime(context);
  if (kind === 'jobs') {
    const { calls, pmJobs, nextCursor } = await fetchHistoryPage(client, machineId, cursor);
    const page = { items: [...calls, ...pmJobs], nextCursor, fetchedAt };
    store.dispatch(jobPageReceived({ machineId, cursor, page }));
  } else {
    const { readings, nextCursor } = await fetchReadingPage(client, machineId, cursor);
    const page = { items: readings, nextCursor, fetchedAt };
    store.dispatch(readingPageReceived({ machineId, cursor, page }));
  }
}

/** Caches the first pages of each machine in the user's work, once for each assignment. */
export async function prefetchHistory(context: SessionContext): Promise<void> {
  const { store } = context;
  for (const { machineId, assignedAt, createdAt } of listOwnOpenJobs(store.getState())) {
    for (const kind of HISTORY_KINDS) {
      const fetchedAt = store.getState().history[kind][machineId]?.fetchedAt ?? 0;
      if (fetchedAt < Date.parse(assignedAt ?? createdAt)) {
        await loadHistoryPage(context, kind, machineId, null);
      }
    }
  }
}

/** Reads the server's records, because an unsent job's machine may be unsent too. */
export function listOwnOpenJobs({ records, user }: RootState): Job[] {
  return listItems(records.jobs).filter(job => job.assigneeId === user.id && isJobOpen(job));
}
