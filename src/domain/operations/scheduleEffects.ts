import type { PmSchedule, UpdateSchedulePayload } from '../../api/schema';
import { addCalendarDays } from '../nextDue';
import { roundDecimal } from '../numbers';
import { indexById } from '../records';
import type { Effects } from './effects';

type ScheduleSettings = Pick<
  PmSchedule,
  'templateId' | 'intervalHours' | 'intervalDays' | 'assigneeId' | 'includedScheduleIds'
>;

export const scheduleEffects = {
  saveTemplate: (payload, { records, actor }) => {
    const version = records.templates[payload.id]?.version ?? 0;
    const template = { ...payload, companyId: actor.companyId, isArchived: false, version };
    return { templates: indexById([template]) };
  },

  archiveTemplate: ({ templateId }, { records }) => {
    const template = records.templates[templateId];
    return template ? { templates: indexById([{ ...template, isArchived: true }]) } : {};
  },

  createSchedule: (payload, { records, performedAt }) => {
    const { id, machineId } = payload;
    const schedule = calculateDueValues({
      ...getSettings(payload),
      id,
      machineId,
      lastDoneAt: payload.lastDoneAt ?? performedAt,
      lastDoneHours: payload.lastDoneHours ?? records.machines[machineId]?.lastMeterHours ?? null,
      isArchived: false,
      version: 0,
    });
    return records.schedules[id] ? {} : { schedules: indexById([schedule]) };
  },

  updateSchedule: (payload, { records }) => {
    const schedule = records.schedules[payload.scheduleId];
    if (!schedule) {
      return {};
    }
    const updatedSchedule = calculateDueValues({
      ...schedule,
      ...getSettings(payload),
      lastDoneAt: payload.lastDoneAt ?? schedule.lastDoneAt,
      lastDoneHours: payload.lastDoneHours ?? schedule.lastDoneHours,
    });
    return { schedules: indexById([updatedSchedule]) };
  },

  archiveSchedule: ({ scheduleId }, { records }) => {
    const schedule = records.schedules[scheduleId];
    return schedule ? { schedules: indexById([{ ...schedule, isArchived: true }]) } : {};
  },
} satisfies Effects;

/** Uses the device's time zone until the server answers with the company's. */
export function calculateDueValues(
  schedule: Omit<PmSchedule, 'nextDueHours' | 'nextDueDate'>,
): PmSchedule {
  const { lastDoneHours, intervalHours, lastDoneAt, intervalDays } = schedule;
  return {
    ...schedule,
    nextDueHours:
      lastDoneHours !== null && intervalHours ? roundDecimal(lastDoneHours + intervalHours) : null,
    nextDueDate: lastDoneAt && intervalDays ? addCalendarDays(lastDoneAt, intervalDays) : null,
  };
}

function getSettings(payload: Omit<UpdateSchedulePayload, 'scheduleId'>): ScheduleSettings {
  return {
    templateId: payload.templateId,
    intervalHours: payload.intervalHours ?? null,
    intervalDays: payload.intervalDays ?? null,
    assigneeId: payload.assigneeId ?? null,
    includedScheduleIds: payload.includedScheduleIds ?? [],
  };
}
