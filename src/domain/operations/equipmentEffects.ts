import type { Machine, MeterReading } from '../../api/schema';
import { isJobOpen } from '../jobs';
import { roundDecimal } from '../numbers';
import { sortNewestFirst } from '../ordering';
import { hasItem, indexById, listItems, removeItem, upsertItem, type Records } from '../records';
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
    const machine: Machine = {
      ...payload,
      companyId: actor.companyId,
      year: payload.year ?? null,
      ownerCustomerId: payload.ownerCustomerId ?? null,
      status: 'in_service',
      lastMeterHours: null,
      averageDailyHours: null,
      createdAt: performedAt,
      version: 0,
    };
    return records.machines[machine.id]
      ? {}
      : { machines: indexById([machine]), readings: { [machine.id]: [] } };
  },

  updateMachine: ({ machineId, ...patch }, { records }) => {
    const machine = records.machines[machineId];
    return machine ? { machines: { [machineId]: applyPatch(machine, patch) } } : {};
  },

  recordReading: ({ sourceJobId = null, ...fields }, context) =>
    addReading({ ...fields, sourceJobId, replacedMeterHours: null }, context),

  voidReading: ({ readingId }, { records }) => {
    const readings = listItems(records.readings).find(latest => hasItem(latest, readingId));
    const job = listItems(records.jobs).find(candidate => hasItem(candidate.readings, readingId));
    return {
      ...(readings && setReadings(records, readings[0].machineId, removeItem(readings, readingId))),
      ...(job && { jobs: indexById([{ ...job, readings: removeItem(job.readings, readingId) }]) }),
    };
  },

  replaceMeter: ({ id, machineId, oldHours, newHours }, context) => {
    if (hasItem(context.records.readings[machineId] ?? [], id)) {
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
  const otherReadings = removeItem(records.readings[reading.machineId] ?? [], reading.id);
  const readings = sortNewestFirst([reading, ...otherReadings], ({ takenAt }) => takenAt);
  return {
    ...setReadings(records, reading.machineId, readings),
    ...(reading.sourceJobId !== null &&
      updateJob(records, reading.sourceJobId, job => ({
        ...job,
        readings: upsertItem(job.readings, reading),
      }))),
  };
}

function setReadings(records: Records, machineId: string, readings: MeterReading[]): RecordChanges {
  const machine = records.machines[machineId];
  if (!machine) {
    return {};
  }
  return {
    readings: { [machineId]: readings },
    machines: { [machineId]: { ...machine, lastMeterHours: readings.at(0)?.hours ?? null } },
  };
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
