import type { CatalogPart, PartUnit } from '../../../api/schema';

export interface PartValues {
  name: string;
  partNumber: string;
  quantity: string;
  unit: PartUnit;
  isFluid: boolean;
  /** Null for a part entered as free text. */
  catalogPartId: string | null;
}

export const EMPTY_PART_VALUES: PartValues = {
  name: '',
  partNumber: '',
  quantity: '1',
  unit: 'ea',
  isFluid: false,
  catalogPartId: null,
};

export function getCatalogPartValues({
  id,
  name,
  partNumber,
  unit,
  isFluid,
}: CatalogPart): Partial<PartValues> {
  return { catalogPartId: id, name, partNumber, unit, isFluid };
}
