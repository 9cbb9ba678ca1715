import { v5 as deriveUuid } from 'uuid';
import type { SaveTemplatePayload } from '../../../../src/api/schema';
import type { ImportRow } from './parsing/rows';

const SCHEDULE_KEYS = ['lastDoneHours', 'lastDoneAt', 'intervalHours', 'intervalDays'];

const STARTER_CHECKLIST = [
  'Engine oil and filter',
  'Air and fuel filters',
  'Coolant and hydraulic fluid levels',
  'Hoses, belts and leaks',
  'Grease points',
  'Tires or tracks',
  'Lights, alarms and safety devices',
];

export const STARTER_TEMPLATE_NAME = 'Routine service';

export interface ScheduleSettings {
  templateId: string | null;
  intervalHours: number | null;
  intervalDays: number | null;
}

/** Takes a row's values or a column mapping. */
export function hasScheduleFields(fields: Record<string, unknown>): boolean {
  return SCHEDULE_KEYS.some(key => fields[key] !== undefined);
}

/** Gives a schedule to a row that has a last PM or an interval. The row's own intervals win. */
export function addSchedule(
  row: ImportRow,
  { templateId, intervalHours, intervalDays }: ScheduleSettings,
): ImportRow {
  if (!templateId || !hasScheduleFields(row.values)) {
    return row;
  }
  const defaults = {
    templateId,
    intervalHours: intervalHours ?? undefined,
    intervalDays: intervalDays ?? undefined,
  };
  return { ...row, values: { ...defaults, ...row.values } };
}

/** The same `id` gives the same payload, so saving it can be retried. */
export function buildStarterTemplate(id: string): SaveTemplatePayload {
  return {
    id,
    name: STARTER_TEMPLATE_NAME,
    items: STARTER_CHECKLIST.map(text => ({ id: deriveUuid(text, id), text })),
  };
}
