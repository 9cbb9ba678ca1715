import type { JobSummary, JobType, ReviewKind } from '../../../../src/api/schema';

export const JOB_TYPE_LABELS: Record<JobType, string> = { call: 'Calls', pm: 'PM jobs' };

export const REVIEW_KIND_LABELS: Record<ReviewKind, string> = {
  conflict_note: 'Text kept as a note',
  late_labor: 'Late labor',
  late_part: 'Late part',
  late_photo: 'Late photo',
  late_damage: 'Late damage report',
  late_signature: 'Late sign-off',
  late_checklist: 'Late checklist entry',
  late_reading: 'Late meter reading',
  late_removal: 'Removed late',
  meter_unreadable: 'Meter unreadable',
  failed_item: 'Failed with no follow-up call',
};

export function formatJobTitle(job: JobSummary): string {
  return job.type === 'call' ? `Call ${job.number}` : job.title;
}
