import type { MeterReading } from '../../api/schema';
import { isJobOpen } from '../jobs';
import { roundDecimal } from '../numbers';
import { sortNewestFirst } from '../ordering';
import {
  hasItem,
  indexById,
  listItems,
  removeItem,
  upsertItem,
  type Records,
  type StoredMachine,
} from '../records';
import {
  applyPatch,
  updateJob,
  type Effects,
  type OperationContext,
  type RecordChanges,
} from './effects';

type ReadingFields = Omit<MeterReading, 'takenAt' | 'byUserId' | 'isVoided'>;

export const equipmentEffects = {
  createMachine: (payload, { records, actor, performedAt }) => {
    const machine: StoredMachine = {
      ...payload,
      companyId: actor.companyId,
      year: payload.year ?? null,
      ownerCustomerId: payload.ownerCustomerId ?? null,
      status: 'in_service',
      lastMeterHours: null,
      latestReadings: [],
      averageDailyHours: null,
      createdAt: performedAt,
      version: 0,
    };
    return records.machines[machine.id] ? {} : { machines: indexById([machine]) };
  },

  updateMachine: ({ machineId, ...patch }, { records }) => {
    const machine = records.machines[machineId];
    return machine ? { machines: { [machineId]: applyPatch(machine, patch) } } : {};
  },

  recordReading: ({ sourceJobId = null, ...fields }, context) =>
    addReading({ ...fields, sourceJobId, replacedMeterHours: null }, context),

  voidReading: ({ readingId }, { records }) => {
    const machine = listItems(records.machines).find(({ latestReadings }) =>
      hasItem(latestReadings, readingId),
    );
    const job = listItems(records.jobs).find(candidate => hasItem(candidate.readings, readingId));
    return {
      ...(machine && setReadings(machine, removeItem(machine.latestReadings, readingId))),
      ...(job && { jobs: indexById([{ ...job, readings: removeItem(job.readings, readingId) }]) }),
    };
  },

  replaceMeter: ({ id, machineId, oldHours, newHours }, context) => {
    if (hasItem(context.records.machines[machineId]?.latestReadings ?? [], id)) {
      return {};
    }
    const fields = { id, machineId, hours: newHours, sourceJobId: null };
    return {
      ...addReading({ ...fields, replacedMeterHours: oldHours }, context),
      ...shiftDueHours(context.records, machineId, newHours - oldHours),
    };
  },
} satisfies Effects;

function addReading(
  fields: ReadingFields,
  { records, actor, performedAt }: OperationContext,
): RecordChanges {
  const reading = { ...fields, takenAt: performedAt, byUserId: actor.id, isVoided: false };
  const machine = records.machines[reading.machineId];
  return {
    ...(machine &&
      setReadings(machine, [reading, ...removeItem(machine.latestReadings, reading.id)])),
    ...(reading.sourceJobId !== null &&
      updateJob(records, reading.sourceJobId, job => ({
        ...job,
        readings: upsertItem(job.readings, reading),
      }))),
  };
}

function setReadings(machine: StoredMachine, readings: MeterReading[]): RecordChanges {
  const latestReadings = sortNewestFirst(readings, reading => reading.takenAt);
  const lastMeterHours = latestReadings.at(0)?.hours ?? null;
  return { machines: indexById([{ ...machine, latestReadings, lastMeterHours }]) };
}

/** Moves the due hours of the machine's schedules and open PM jobs, which preserves their remaining hours. */
function shiftDueHours(records: Records, machineId: string, offsetHours: number): RecordChanges {
  const shiftHours = (hours: number | null): number | null =>
    hours === null ? null : roundDecimal(hours + offsetHours);
  const schedules = listItems(records.schedules)
    .filter(schedule => schedule.machineId === machineId)
    .map(schedule => ({
      ...schedule,
      lastDoneHours: shiftHours(schedule.lastDoneHours),
      nextDueHours: shiftHours(schedule.nextDueHours),
    }));
  const pmJobs = listItems(records.jobs)
    .filter(job => job.type === 'pm')
    .filter(job => job.machineId === machineId && isJobOpen(job))
    .map(job => ({ ...job, dueHours: shiftHours(job.dueHours) }));
  return { schedules: indexById(schedules), jobs: indexById(pmJobs) };
}
