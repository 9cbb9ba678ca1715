import { useEffect } from 'react';
import type { ServiceCall } from '../api/schema';
import type { Job } from '../domain/jobs';
import {
  selectClosedJobs,
  selectDamageInbox,
  selectJob,
  selectMyWork,
  selectOpenJobs,
  type OpenJobs,
} from '../redux/records/jobSelectors';
import { jobScreenClosed, jobScreenOpened } from '../redux/status/slice';
import { queueDraftsInBackground } from '../sync/saveOperation';
import { useAppSelector, useSession } from './context';
import { useCompanyDate } from './time';

export function useMyWork(): OpenJobs {
  const companyDate = useCompanyDate();
  return useAppSelector(state => selectMyWork(state, companyDate));
}

export function useOpenJobs(): OpenJobs {
  const companyDate = useCompanyDate();
  return useAppSelector(state => selectOpenJobs(state, companyDate));
}

export function useClosedJobs(): Job[] {
  return useAppSelector(selectClosedJobs);
}

export function useDamageInbox(): ServiceCall[] {
  return useAppSelector(selectDamageInbox);
}

export function useJob(jobId: string): Job | undefined {
  return useAppSelector(state => selectJob(state, jobId));
}

/** Keeps the job stored while the caller is mounted. `isRemoved` means that it has left the user's scope. */
export function useJobDetail(jobId: string): { job: Job | undefined; isRemoved: boolean } {
  const session = useSession();
  useEffect(() => {
    session.store.dispatch(jobScreenOpened(jobId));
    return () => {
      // A native text input that unmounts while it has the focus reports no blur.
      queueDraftsInBackground(session);
      session.store.dispatch(jobScreenClosed(jobId));
    };
  }, [session, jobId]);

  const job = useJob(jobId);
  const isRemoved = useAppSelector(state => state.records.removedJobIds.includes(jobId));
  return { job, isRemoved };
}
