import { useMachines, useSchedules } from '../../hooks';

/** Returns a function that counts the unretired machines which are scheduled for a template. */
export function useTemplateUsage(): (templateId: string) => number {
  const schedules = useSchedules();
  const retiredIds = new Set(
    useMachines()
      .filter(({ status }) => status === 'retired')
      .map(({ id }) => id),
  );
  return templateId =>
    schedules.filter(
      schedule => schedule.templateId === templateId && !retiredIds.has(schedule.machineId),
    ).length;
}
