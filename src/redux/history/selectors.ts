import { createSelector } from '@reduxjs/toolkit';
import { sortNewestFirst } from '../../domain/ordering';
import { hasItem } from '../../domain/records';
import { selectOperations } from '../outbox/selectors';
import { selectListedJobs } from '../records/jobSelectors';
import { selectView } from '../records/view';
import type { RootState } from '../rootReducer';

/** Selects a machine's synced and fetched jobs, newest first. */
export const selectMachineJobs = createSelector(
  [
    selectListedJobs,
    (state: RootState, machineId: string) => state.history.jobs[machineId]?.items,
    (_: RootState, machineId: string) => machineId,
  ],
  (listedJobs, fetchedJobs, machineId) => {
    const syncedJobs = listedJobs.filter(job => job.machineId === machineId);
    return sortNewestFirst(mergeItems(syncedJobs, fetchedJobs), job => job.createdAt);
  },
);

/** Selects a machine's synced and fetched readings, newest first, including voided ones. */
export const selectMachineReadings = createSelector(
  [
    (state: RootState, machineId: string) => selectView(state).machines[machineId]?.latestReadings,
    (state: RootState, machineId: string) => state.history.readings[machineId]?.items,
    selectOperations,
  ],
  (syncedReadings, fetchedReadings, operations) => {
    const voidedIds = operations.flatMap(({ op, payload }) =>
      op === 'voidReading' ? payload.readingId : [],
    );
    const readings = mergeItems(syncedReadings, fetchedReadings).map(reading =>
      voidedIds.includes(reading.id) ? { ...reading, isVoided: true } : reading,
    );
    return sortNewestFirst(readings, reading => reading.takenAt);
  },
);

function mergeItems<Item extends { id: string }>(
  syncedItems: Item[] = [],
  fetchedItems: Item[] = [],
): Item[] {
  return [...syncedItems, ...fetchedItems.filter(({ id }) => !hasItem(syncedItems, id))];
}
