import type { PmJob } from '../../api/schema';
import { formatFailedItems } from '../../domain/checklists';
import type { CallRoutes } from '../calls/routes';

/** The server adds the failed items' notes and photos to the call. */
export function getFollowUpCallParams(job: PmJob): CallRoutes['NewCall'] {
  return {
    machineId: job.machineId,
    sourcePmJobId: job.id,
    complaint: `Failed during ${job.name}: ${formatFailedItems(job)}`,
  };
}
