import { millisecondsInDay } from 'date-fns/constants';
import type { Machine, PmJob, PmSchedule } from '../api/schema';
import { indexById, type Collection } from './records';

export const DUE_SOON_DAYS = 14;

// Converts hours to days for a machine whose usage is unknown.
const DEFAULT_DAILY_HOURS = 8;

/** Returns the schedule and every schedule that it includes, directly or indirectly. */
export function listCoveredSchedules(
  schedules: Collection<PmSchedule>,
  scheduleId: string,
): PmSchedule[] {
  const scheduleIds = new Set([scheduleId]);
  for (const id of scheduleIds) {
    schedules[id]?.includedScheduleIds.forEach(includedId => scheduleIds.add(includedId));
  }
  return [...scheduleIds].flatMap(id => schedules[id] ?? []);
}

/** Maps a schedule's id to its own open job, or else to that of a schedule which includes it. */
export function indexCoveringJobs(schedules: PmSchedule[], openJobs: PmJob[]): Collection<PmJob> {
  const schedulesById = indexById(schedules);
  return Object.fromEntries([
    ...openJobs.flatMap(job =>
      listCoveredSchedules(schedulesById, job.scheduleId).map(({ id }) => [id, job]),
    ),
    ...openJobs.map(job => [job.scheduleId, job]),
  ]);
}

/** Returns the days until the earlier threshold, which are negative when it has passed. */
export function estimateDaysUntilDue(
  { nextDueHours, nextDueDate }: Pick<PmSchedule, 'nextDueHours' | 'nextDueDate'>,
  machine: Machine | undefined,
  companyDate: string,
): number {
  const meterHours = machine?.lastMeterHours ?? null;
  const hoursRemaining =
    nextDueHours === null || meterHours === null ? Infinity : nextDueHours - meterHours;
  const daysRemaining =
    nextDueDate === null
      ? Infinity
      : (Date.parse(nextDueDate) - Date.parse(companyDate)) / millisecondsInDay;
  return Math.min(
    daysRemaining,
    hoursRemaining / (machine?.averageDailyHours || DEFAULT_DAILY_HOURS),
  );
}

/** Returns the schedules without an open job that are expected within `DUE_SOON_DAYS`, earliest first. */
export function listSchedulesDueSoon(
  schedules: PmSchedule[],
  machines: Collection<Machine>,
  openJobs: PmJob[],
  companyDate: string,
): PmSchedule[] {
  const coveringJobs = indexCoveringJobs(schedules, openJobs);
  return schedules
    .filter(({ id, machineId }) => !coveringJobs[id] && machines[machineId]?.status !== 'retired')
    .map(schedule => ({
      schedule,
      dayCount: estimateDaysUntilDue(schedule, machines[schedule.machineId], companyDate),
    }))
    .filter(({ dayCount }) => dayCount <= DUE_SOON_DAYS)
    .sort((first, second) => first.dayCount - second.dayCount)
    .map(({ schedule }) => schedule);
}
