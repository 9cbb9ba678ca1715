import { createSelector } from '@reduxjs/toolkit';
import type { Machine, PmJob, ServiceCall } from '../../api/schema';
import { hasUnreviewedDamage, isJobOpen, type Job } from '../../domain/jobs';
import { findRunningTimer } from '../../domain/labor';
import { compareCalls, sortNewestFirst, sortPmJobs } from '../../domain/ordering';
import { listItems, type Collection } from '../../domain/records';
import type { RootState } from '../rootReducer';
import { selectView } from './view';

export interface OpenJobs {
  calls: ServiceCall[];
  pmJobs: PmJob[];
}

const selectUserId = (state: RootState): string => state.user.id;
const selectMachinesById = (state: RootState): Collection<Machine> => selectView(state).machines;
const selectDateArgument = (_: RootState, companyDate: string): string => companyDate;

export function selectJob(state: RootState, jobId: string): Job | undefined {
  return selectView(state).jobs[jobId];
}

/** Includes the jobs that have left the user's scope. */
const selectStoredJobs = createSelector([(state: RootState) => selectView(state).jobs], jobs =>
  listItems(jobs),
);

export const selectListedJobs = createSelector(
  [selectStoredJobs, (state: RootState) => state.records.removedJobIds],
  (jobs, removedJobIds) => {
    const removedIds = new Set(removedJobIds);
    return jobs.filter(job => !removedIds.has(job.id));
  },
);

export const selectAssignedJobs = createSelector([selectListedJobs, selectUserId], (jobs, userId) =>
  jobs.filter(job => job.assigneeId === userId),
);

export const selectRunningTimer = createSelector(
  [selectStoredJobs, selectUserId],
  findRunningTimer,
);

export const selectMyWork = createSelector(
  [selectAssignedJobs, selectMachinesById, selectDateArgument],
  sortOpenJobs,
);

export const selectOpenJobs = createSelector(
  [selectListedJobs, selectMachinesById, selectDateArgument],
  sortOpenJobs,
);

export const selectClosedJobs = createSelector([selectListedJobs], jobs =>
  sortNewestFirst(
    jobs.filter(job => !isJobOpen(job)),
    job => job.closedAt ?? job.updatedAt,
  ),
);

export const selectDamageInbox = createSelector([selectListedJobs], jobs =>
  sortNewestFirst(jobs.filter(hasUnreviewedDamage), call => call.createdAt),
);

function sortOpenJobs(jobs: Job[], machines: Collection<Machine>, companyDate: string): OpenJobs {
  const openJobs = jobs.filter(isJobOpen);
  const pmJobs = openJobs.filter(job => job.type === 'pm');
  return {
    calls: openJobs.filter(job => job.type === 'call').sort(compareCalls),
    pmJobs: sortPmJobs(pmJobs, machines, companyDate),
  };
}
