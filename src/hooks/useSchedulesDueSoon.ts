import { useMemo } from 'react';
import type { PmSchedule } from '../api/schema';
import { listSchedulesDueSoon } from '../domain/schedules';
import { useOpenJobs } from './jobs';
import { useMachinesById, useSchedules } from './records';
import { useCompanyDate } from './time';

export function useSchedulesDueSoon(): PmSchedule[] {
  const schedules = useSchedules();
  const machines = useMachinesById();
  const { pmJobs } = useOpenJobs();
  const companyDate = useCompanyDate();
  return useMemo(
    () => listSchedulesDueSoon(schedules, machines, pmJobs, companyDate),
    [schedules, machines, pmJobs, companyDate],
  );
}
