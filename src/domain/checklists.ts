import type { ChecklistResult, PmJob } from '../api/schema';

export function listFailedItems(pmJob: PmJob): ChecklistResult[] {
  return pmJob.checklist.filter(item => item.result === 'fail');
}

export function countUnansweredItems(pmJob: PmJob): number {
  return pmJob.checklist.filter(item => item.result === null).length;
}

/** A job started on this phone has no checklist until the server has answered. */
export function isChecklistComplete(pmJob: PmJob): boolean {
  return pmJob.checklist.length > 0 && countUnansweredItems(pmJob) === 0;
}

export function needsFollowUpCall(pmJob: PmJob): boolean {
  return pmJob.followUpCallIds.length === 0 && listFailedItems(pmJob).length > 0;
}

export function formatFailedItems(pmJob: PmJob): string {
  return listFailedItems(pmJob)
    .map(item => item.text)
    .join('; ');
}
