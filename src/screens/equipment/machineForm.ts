import type { CreateMachinePayload, Customer, Machine } from '../../api/schema';
import { parseDecimal } from '../../domain/numbers';

type MachineDetails = Omit<CreateMachinePayload, 'id'>;

export interface MachineValues {
  unitNumber: string;
  description: string;
  make: string;
  model: string;
  year: string;
  serial: string;
  ownerName: string;
  /** Null for a machine that belongs to the shop. */
  ownerCustomerId: string | null;
}

export const EMPTY_MACHINE_VALUES: MachineValues = {
  unitNumber: '',
  description: '',
  make: '',
  model: '',
  year: '',
  serial: '',
  ownerName: '',
  ownerCustomerId: null,
};

export function getMachineValues(machine: Machine, owner: Customer | undefined): MachineValues {
  const { unitNumber, description, make, model, year, serial, ownerCustomerId } = machine;
  return {
    unitNumber,
    description,
    make,
    model,
    year: String(year ?? ''),
    serial,
    ownerName: owner?.name ?? '',
    ownerCustomerId,
  };
}

export function getMachineDetails(values: MachineValues): MachineDetails {
  return {
    unitNumber: values.unitNumber.trim(),
    description: values.description.trim(),
    make: values.make.trim(),
    model: values.model.trim(),
    year: parseDecimal(values.year),
    serial: values.serial.trim(),
    ownerCustomerId: values.ownerCustomerId,
  };
}
