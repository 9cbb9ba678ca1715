import type {
  CatalogPart,
  Customer,
  Machine,
  MeterReading,
  PmSchedule,
  PmTemplate,
  User,
} from '../api/schema';
import type { Collection } from '../domain/records';
import {
  selectCatalogParts,
  selectCustomers,
  selectMachines,
  selectSchedules,
  selectTechnicians,
  selectTemplates,
} from '../redux/records/selectors';
import { selectView } from '../redux/records/view';
import { useAppSelector } from './context';

export function useMachine(machineId: string): Machine | undefined {
  return useAppSelector(state => selectView(state).machines[machineId]);
}

export function useMachinesById(): Collection<Machine> {
  return useAppSelector(state => selectView(state).machines);
}

/** Returns every machine, including retired ones, by unit number. */
export function useMachines(): Machine[] {
  return useAppSelector(selectMachines);
}

export function useLatestReading(machineId: string): MeterReading | undefined {
  return useAppSelector(state => selectView(state).machines[machineId]?.latestReadings[0]);
}

export function useUser(userId: string | null): User | undefined {
  return useAppSelector(state => (userId ? state.records.users[userId] : undefined));
}

/** Returns the active technicians by name. */
export function useTechnicians(): User[] {
  return useAppSelector(selectTechnicians);
}

export function useCustomer(customerId: string | null): Customer | undefined {
  return useAppSelector(state => (customerId ? state.records.customers[customerId] : undefined));
}

export function useCustomers(): Customer[] {
  return useAppSelector(selectCustomers);
}

export function useCatalogParts(): CatalogPart[] {
  return useAppSelector(selectCatalogParts);
}

export function useTemplate(templateId: string): PmTemplate | undefined {
  return useAppSelector(state => selectView(state).templates[templateId]);
}

export function useTemplates(): PmTemplate[] {
  return useAppSelector(selectTemplates);
}

/** Returns the unarchived schedules of one machine, or of all. */
export function useSchedules(machineId?: string): PmSchedule[] {
  return useAppSelector(state => selectSchedules(state, machineId));
}
