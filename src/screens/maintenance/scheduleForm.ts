import type { PmSchedule, UpdateSchedulePayload } from '../../api/schema';
import { parseDecimal } from '../../domain/numbers';
import { getChangedFields } from '../../utils/getChangedFields';

export interface ScheduleValues {
  templateId: string | null;
  intervalHours: string;
  intervalDays: string;
  assigneeId: string | null;
  lastDoneHours: string;
  lastDoneAt: string | null;
  includedScheduleIds: string[];
}

export function getScheduleValues(schedule: PmSchedule | undefined): ScheduleValues {
  const lastDoneHours = schedule?.lastDoneHours ?? null;
  return {
    templateId: schedule?.templateId ?? null,
    intervalHours: String(schedule?.intervalHours ?? ''),
    intervalDays: String(schedule?.intervalDays ?? ''),
    assigneeId: schedule?.assigneeId ?? null,
    // A meter replacement can leave a negative value, which the field would reject.
    lastDoneHours: lastDoneHours === null || lastDoneHours < 0 ? '' : String(lastDoneHours),
    lastDoneAt: schedule?.lastDoneAt ?? null,
    includedScheduleIds: schedule?.includedScheduleIds ?? [],
  };
}

/** Omits an unchanged baseline, so that an edit does not undo a service completed in the meantime. */
export function getScheduleSettings(
  values: ScheduleValues,
  initialValues: ScheduleValues,
): Omit<UpdateSchedulePayload, 'scheduleId'> {
  const { lastDoneHours = '', lastDoneAt } = getChangedFields(initialValues, values);
  return {
    templateId: values.templateId!,
    intervalHours: parseDecimal(values.intervalHours),
    intervalDays: parseDecimal(values.intervalDays),
    assigneeId: values.assigneeId,
    includedScheduleIds: values.includedScheduleIds,
    lastDoneHours: parseDecimal(lastDoneHours) ?? undefined,
    lastDoneAt: lastDoneAt ?? undefined,
  };
}
