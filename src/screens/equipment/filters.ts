import type { Machine, MachineStatus } from '../../api/schema';
import { searchMachines } from '../../domain/machineSearch';

export interface MachineFilters {
  searchText: string;
  status: MachineStatus | null;
  owner: 'shop' | 'customer' | null;
}

export const NO_MACHINE_FILTERS: MachineFilters = { searchText: '', status: null, owner: null };

/** Retired machines are listed only by a search or by their status. */
export function filterMachines(
  machines: Machine[],
  { searchText, status, owner }: MachineFilters,
): Machine[] {
  const isSearching = searchText.trim() !== '';
  return searchMachines(machines, searchText).filter(
    machine =>
      (status === null ? isSearching || machine.status !== 'retired' : machine.status === status) &&
      (owner === null || owner === (machine.ownerCustomerId === null ? 'shop' : 'customer')),
  );
}
