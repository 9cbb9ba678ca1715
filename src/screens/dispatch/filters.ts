import type { JobStatus, Machine, ServiceCall } from '../../api/schema';
import { formatJobReference } from '../../domain/jobs';

/** A null filter matches every call. */
export interface CallFilters {
  searchText: string;
  technicianId: string | null;
  status: JobStatus | null;
}

export const NO_FILTERS: CallFilters = { searchText: '', technicianId: null, status: null };

export function filterCalls(
  calls: ServiceCall[],
  machinesById: Map<string, Machine>,
  { searchText, technicianId, status }: CallFilters,
): ServiceCall[] {
  const words = searchText.trim().toLowerCase().split(/\s+/);

  return calls.filter(call => {
    const machine = machinesById.get(call.machineId);
    const callText = [
      formatJobReference(call),
      call.customerName,
      machine?.unitNumber,
      machine?.description,
    ]
      .join(' ')
      .toLowerCase();
    return (
      (technicianId === null || call.assigneeId === technicianId) &&
      (status === null || call.status === status) &&
      words.every(word => callText.includes(word))
    );
  });
}
