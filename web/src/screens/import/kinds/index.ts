import type { ImportKind } from '../../../../../src/api/schema';
import { CUSTOMER_KIND } from './customers';
import { MACHINE_KIND, READING_KIND } from './equipment';
import { PART_KIND } from './parts';
import type { KindDefinition } from './types';

export type { FieldType, ImportField, KindDefinition } from './types';

export const KINDS: Record<ImportKind, KindDefinition> = {
  machines: MACHINE_KIND,
  customers: CUSTOMER_KIND,
  readings: READING_KIND,
  parts: PART_KIND,
};
