import { useSchedules, useTemplates } from '../../hooks';
import type { Option } from '../ui';

/** Returns a machine's schedules, each labelled with its template's name. */
export function useScheduleOptions(machineId: string): Option<string>[] {
  const schedules = useSchedules(machineId);
  return useTemplates().flatMap(template =>
    schedules
      .filter(schedule => schedule.templateId === template.id)
      .map(schedule => ({ value: schedule.id, label: template.name })),
  );
}
