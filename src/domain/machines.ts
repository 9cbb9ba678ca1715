import type { Machine } from '../api/schema';
import { normalizeText } from './textSearch';

const CUSTOMER_UNIT_PATTERN = /^C-(\d{4,9})$/i;

export function isUnitNumberTaken(
  machines: Machine[],
  unitNumber: string,
  editedMachineId?: string,
): boolean {
  const key = normalizeText(unitNumber);
  return machines.some(
    machine => machine.id !== editedMachineId && normalizeText(machine.unitNumber) === key,
  );
}

export function suggestCustomerUnitNumber(machines: Pick<Machine, 'unitNumber'>[]): string {
  const highestNumber = machines.reduce(
    (highest, { unitNumber }) =>
      Math.max(highest, Number(CUSTOMER_UNIT_PATTERN.exec(unitNumber)?.[1] ?? 0)),
    0,
  );
  return `C-${String(highestNumber + 1).padStart(4, '0')}`;
}

export function formatMakeModel(machine: Pick<Machine, 'year' | 'make' | 'model'>): string {
  return [machine.year, machine.make, machine.model].filter(Boolean).join(' ');
}
