import type { JobStatus, Machine, ServiceCall } from '../../api/schema';
import { formatJobReference } from '../../domain/jobs';
import type { Collection } from '../../domain/records';
import { containsEveryWord, splitSearchWords } from '../../domain/textSearch';

/** A null filter matches every call. */
export interface CallFilters {
  searchText: string;
  technicianId: string | null;
  status: JobStatus | null;
}

export const NO_FILTERS: CallFilters = { searchText: '', technicianId: null, status: null };

export function filterCalls(
  calls: ServiceCall[],
  machinesById: Collection<Machine>,
  { searchText, technicianId, status }: CallFilters,
): ServiceCall[] {
  const words = splitSearchWords(searchText);

  return calls.filter(call => {
    const machine = machinesById[call.machineId];
    const callText = [
      formatJobReference(call),
      call.customerName,
      machine?.unitNumber,
      machine?.description,
    ].join(' ');
    return (
      (technicianId === null || call.assigneeId === technicianId) &&
      (status === null || call.status === status) &&
      containsEveryWord(callText, words)
    );
  });
}
