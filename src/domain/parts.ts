import type { PartUnit } from '../api/schema';

export const PART_UNITS: PartUnit[] = ['ea', 'L', 'qt', 'gal', 'kg'];
