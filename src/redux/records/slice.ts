import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Changes, Company } from '../../api/schema';
import { sortNewestFirst } from '../../domain/ordering';
import {
  EMPTY_RECORDS,
  indexById,
  listItems,
  type Collection,
  type Records,
  type StoredMachine,
} from '../../domain/records';
import { operationsSettled, pageReceived, signedOut } from '../actions';

/** The records as the server last sent them. */
export interface RecordsState extends Records {
  company: Company | null;
  /** Stored jobs that have left the user's scope. */
  removedJobIds: string[];
}

const initialState: RecordsState = { ...EMPTY_RECORDS, company: null, removedJobIds: [] };

export const jobsPruned = createAction<string[]>('records/jobsPruned');

// This reducer avoids Immer, which would traverse and freeze tens of thousands of records.
export function recordsReducer(state = initialState, action: UnknownAction): RecordsState {
  if (pageReceived.match(action)) {
    const { page, isFirstPage } = action.payload;
    return mergeChanges(isFirstPage ? resetRecords(state) : state, page.changes);
  }
  if (operationsSettled.match(action)) {
    return action.payload.map(outcome => outcome.changes).reduce(mergeChanges, state);
  }
  if (jobsPruned.match(action)) {
    return deleteJobs(state, new Set(action.payload));
  }
  return signedOut.match(action) ? initialState : state;
}

/** Jobs are only marked as removed, because some have unsent work or an open screen. */
function resetRecords({ jobs }: RecordsState): RecordsState {
  return { ...initialState, jobs, removedJobIds: Object.keys(jobs) };
}

function mergeChanges(state: RecordsState, changes: Changes): RecordsState {
  const { company, ...lists } = changes;
  const newlyRemovedIds = changes.removedJobIds.filter(id => state.jobs[id]);
  const changedLists = Object.values({ ...lists, removedJobIds: newlyRemovedIds });
  if (!company && changedLists.every(list => list.length === 0)) {
    return state;
  }

  const jobs = indexById([...changes.calls, ...changes.pmJobs]);
  const removedJobIds = new Set([...state.removedJobIds, ...newlyRemovedIds]);
  return {
    company: company ?? state.company,
    users: mergeCollection(state.users, indexById(changes.users)),
    customers: mergeCollection(state.customers, indexById(changes.customers)),
    machines: mergeCollection(state.machines, indexMachines(changes)),
    schedules: mergeCollection(state.schedules, indexById(changes.schedules)),
    templates: mergeCollection(state.templates, indexById(changes.templates)),
    catalogParts: mergeCollection(state.catalogParts, indexById(changes.catalogParts)),
    jobs: mergeCollection(state.jobs, jobs),
    removedJobIds: [...removedJobIds].filter(id => !jobs[id]),
  };
}

function mergeCollection<Item>(
  stored: Collection<Item>,
  received: Collection<Item>,
): Collection<Item> {
  return Object.keys(received).length === 0 ? stored : { ...stored, ...received };
}

function indexMachines({ machines, readings }: Changes): Collection<StoredMachine> {
  const storedMachines = indexById<StoredMachine>(
    machines.map(machine => ({ ...machine, latestReadings: [] })),
  );
  for (const reading of sortNewestFirst(readings, ({ takenAt }) => takenAt)) {
    storedMachines[reading.machineId]?.latestReadings.push(reading);
  }
  return storedMachines;
}

function deleteJobs(state: RecordsState, jobIds: Set<string>): RecordsState {
  return {
    ...state,
    jobs: indexById(listItems(state.jobs).filter(job => !jobIds.has(job.id))),
    removedJobIds: state.removedJobIds.filter(id => !jobIds.has(id)),
  };
}
