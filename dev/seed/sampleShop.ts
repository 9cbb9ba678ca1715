import { setHours, startOfDay, subDays } from 'date-fns';
import type { CatalogPart, Customer, Machine } from '../../src/api/schema';
import type { ApiUser } from '../api/apiUser';
import type { SampleModel } from './sampleFleet';

export const HISTORY_DAYS = 180;

export interface SampleMachine extends Machine {
  sampleModel: SampleModel;
  currentHours: number;
}

export interface SampleShop {
  dispatcher: ApiUser;
  technicians: ApiUser[];
  customers: Customer[];
  catalog: CatalogPart[];
  machines: SampleMachine[];
}

export function getPastTime(daysAgo: number, hour = 8): Date {
  return setHours(startOfDay(subDays(new Date(), daysAgo)), hour);
}

export function getPastHours(machine: SampleMachine, daysAgo: number): number {
  return machine.currentHours - machine.sampleModel.dailyHours * daysAgo;
}

/** Indexes `items` cyclically, so that the sample shop is the same on every run. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}
