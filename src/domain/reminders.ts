import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Notification } from '../api/schema';
import { formatJobTitle, type Job } from './jobs';
import { LONG_TIMER_HOURS, type RunningTimer } from './labor';

const REMINDER_DELAY_MS = 2 * millisecondsInHour;
const PLANNED_DAY_COUNT = 3;

/** Its id equals that of the server's notification for the same event. */
export interface PlannedNotification {
  notification: Omit<Notification, 'kind' | 'createdAt'>;
  /** Server time in Unix milliseconds. */
  dueTime: number;
}

/** Returns the notifications that are due after `time`, earliest first. */
export function planNotifications(
  assignedJobs: Job[],
  runningTimer: RunningTimer | null,
  time: number,
): PlannedNotification[] {
  return assignedJobs
    .flatMap(job => planReminders(job, time))
    .concat(runningTimer ? planLongTimerNotice(runningTimer) : [])
    .filter(({ dueTime }) => dueTime > time)
    .sort((first, second) => first.dueTime - second.dueTime);
}

function planReminders(job: Job, time: number): PlannedNotification[] {
  const { assignedAt } = job;
  if (job.type !== 'call' || job.status !== 'assigned' || assignedAt === null) {
    return [];
  }
  const firstDueTime = Date.parse(assignedAt) + REMINDER_DELAY_MS;
  const nextDayIndex = Math.max(0, Math.ceil((time - firstDueTime) / millisecondsInDay));
  return Array.from({ length: PLANNED_DAY_COUNT }, (_, offset) => ({
    notification: {
      id: `reminder:${job.id}:${getUnixTime(assignedAt)}:${nextDayIndex + offset}`,
      jobId: job.id,
      jobType: job.type,
      title: `${formatJobTitle(job)} has not been started`,
      body: `${job.customerName}: ${job.complaint}`,
    },
    dueTime: firstDueTime + (nextDayIndex + offset) * millisecondsInDay,
  }));
}

function planLongTimerNotice({ job, entry }: RunningTimer): PlannedNotification {
  return {
    notification: {
      id: `long_timer:${entry.id}`,
      jobId: job.id,
      jobType: job.type,
      title: `${formatJobTitle(job)} still has your timer running`,
      body: `It has run for ${LONG_TIMER_HOURS} hours. Stop it if you have finished.`,
    },
    dueTime: Date.parse(entry.startAt) + LONG_TIMER_HOURS * millisecondsInHour,
  };
}
