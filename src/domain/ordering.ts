import type { JobStatus, Machine, PmJob, Priority, ServiceCall } from '../api/schema';
import { estimateDaysUntilDue } from './schedules';

type SortableCall = Pick<ServiceCall, 'status' | 'priority' | 'dueAt' | 'createdAt'>;

const STATUS_RANKS: Record<JobStatus, number> = {
  new: 0,
  in_progress: 1,
  assigned: 2,
  due: 2,
  on_hold: 3,
  completed: 4,
  cancelled: 5,
};
const PRIORITY_RANKS: Record<Priority, number> = { urgent: 0, normal: 1, low: 2 };

/** Orders by status, priority and due time. Calls without a due time come last, oldest first. */
export function compareCalls(first: SortableCall, second: SortableCall): number {
  return (
    STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
    PRIORITY_RANKS[first.priority] - PRIORITY_RANKS[second.priority] ||
    getDueTime(first) - getDueTime(second) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Puts jobs in progress first, then the most overdue. */
export function sortPmJobs(
  pmJobs: PmJob[],
  machines: Record<string, Machine | undefined>,
  companyDate: string,
): PmJob[] {
  return sortByKey(pmJobs, job =>
    estimateDaysUntilDue(
      { nextDueHours: job.dueHours, nextDueDate: job.dueDate },
      machines[job.machineId],
      companyDate,
    ),
  ).sort((first, second) => STATUS_RANKS[first.status] - STATUS_RANKS[second.status]);
}

/** Ignores case and compares digit runs by value, so `U-9` precedes `U-10`. */
export function sortByText<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  // Intl.Collator makes a native call for each comparison on Hermes.
  return sortByKey(items, item =>
    getText(item)
      .toLowerCase()
      .replace(/\d+/g, digits => digits.padStart(12, '0')),
  );
}

export function sortNewestFirst<Item>(items: Item[], getInstant: (item: Item) => string): Item[] {
  return sortByKey(items, item => -Date.parse(getInstant(item)));
}

export function sortByKey<Item>(items: Item[], getKey: (item: Item) => string | number): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}

function getDueTime(call: SortableCall): number {
  return call.dueAt ? Date.parse(call.dueAt) : Number.MAX_SAFE_INTEGER;
}
