import type {
  CatalogPart,
  Customer,
  Machine,
  MeterReading,
  PmSchedule,
  PmTemplate,
  User,
} from '../api/schema';
import type { Job } from './jobs';

export type Collection<Item> = Record<string, Item | undefined>;

export interface StoredMachine extends Machine {
  /** Unvoided, and newest first. */
  latestReadings: MeterReading[];
}

/** The synced collections, each keyed by record id. */
export interface Records {
  users: Collection<User>;
  customers: Collection<Customer>;
  machines: Collection<StoredMachine>;
  schedules: Collection<PmSchedule>;
  templates: Collection<PmTemplate>;
  catalogParts: Collection<CatalogPart>;
  jobs: Collection<Job>;
}

export const EMPTY_RECORDS: Records = {
  users: {},
  customers: {},
  machines: {},
  schedules: {},
  templates: {},
  catalogParts: {},
  jobs: {},
};

export function listItems<Item>(collection: Collection<Item>): Item[] {
  // `undefined` is in the type only for lookups of absent keys.
  return Object.values(collection) as Item[];
}

export function indexById<Item extends { id: string }>(items: Item[]): Collection<Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

/** Replaces the item that has the same id, or else appends `newItem`. */
export function upsertItem<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return hasItem(items, newItem.id)
    ? items.map(item => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}

export function removeItem<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}

export function hasItem(items: { id: string }[], id: string): boolean {
  return items.some(item => item.id === id);
}
