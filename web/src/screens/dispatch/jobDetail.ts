import type { JobDetail, PmJob, ServiceCall } from '../../../../src/api/schema';

export function getJobRecord(detail: JobDetail): ServiceCall | PmJob {
  return detail.call ?? detail.pmJob!;
}
