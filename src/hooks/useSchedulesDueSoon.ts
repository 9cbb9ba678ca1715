import { useMemo } from 'react';
import type { PmSchedule } from '../api/schema';
import { listSchedulesDueSoon } from '../domain/schedules';
import { selectView } from '../redux/records/view';
import { useAppSelector } from './context';
import { useOpenJobs } from './jobs';
import { useSchedules } from './records';
import { useCompanyDate } from './time';

export function useSchedulesDueSoon(): PmSchedule[] {
  const schedules = useSchedules();
  const machines = useAppSelector(state => selectView(state).machines);
  const { pmJobs } = useOpenJobs();
  const companyDate = useCompanyDate();
  return useMemo(
    () => listSchedulesDueSoon(schedules, machines, pmJobs, companyDate),
    [schedules, machines, pmJobs, companyDate],
  );
}
