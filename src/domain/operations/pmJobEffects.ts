import type { ChecklistResult, PmJob } from '../../api/schema';
import { isJobOpen, type Job } from '../jobs';
import { hasItem, indexById } from '../records';
import { listCoveredSchedules } from '../schedules';
import { updatePmJob, type Effects, type OperationContext } from './effects';
import { closeJob, createJobFields, startJob } from './jobTransitions';
import { returnMachineToService } from './machineStatus';
import { calculateDueValues } from './scheduleEffects';

export const pmJobEffects = {
  startService: ({ id, scheduleId }, context) => {
    const { schedules, templates, jobs } = context.records;
    const schedule = schedules[scheduleId];
    if (!schedule || jobs[id]) {
      return {};
    }
    const { machineId, assigneeId } = schedule;
    const pmJob: PmJob = {
      ...createJobFields({ id, machineId, assigneeId }, context),
      type: 'pm',
      status: 'due',
      name: templates[schedule.templateId]?.name ?? '',
      scheduleId,
      dueReason: 'manual',
      dueHours: schedule.nextDueHours,
      dueDate: schedule.nextDueDate,
      isMeterUnreadable: false,
      followUpCallIds: [],
      // The server generates the item ids, so the checklist arrives with its response.
      checklist: [],
    };
    return { jobs: indexById([pmJob]) };
  },

  answerChecklistItem: ({ jobId, itemId, result, note }, context) =>
    updatePmJob(context.records, jobId, pmJob => {
      const checklist = pmJob.checklist.map(item =>
        item.id === itemId ? { ...item, result, note, answeredBy: context.actor.id } : item,
      );
      return setChecklist(pmJob, checklist, context);
    }),

  addChecklistItem: ({ id, jobId, text }, context) =>
    updatePmJob(context.records, jobId, pmJob => {
      const item: ChecklistResult = {
        id,
        pmJobId: jobId,
        text,
        adHoc: true,
        result: null,
        note: '',
        answeredBy: null,
      };
      return hasItem(pmJob.checklist, id)
        ? pmJob
        : setChecklist(pmJob, [...pmJob.checklist, item], context);
    }),

  completePmJob: ({ jobId, isMeterUnreadable = false }, { records, performedAt }) => {
    const pmJob = records.jobs[jobId];
    if (pmJob?.type !== 'pm' || !isJobOpen(pmJob)) {
      return {};
    }
    const lastDoneHours = records.machines[pmJob.machineId]?.lastMeterHours ?? null;
    const schedules = listCoveredSchedules(records.schedules, pmJob.scheduleId).map(schedule =>
      calculateDueValues({ ...schedule, lastDoneAt: performedAt, lastDoneHours }),
    );
    return {
      ...returnMachineToService(records, jobId),
      jobs: indexById([closeJob({ ...pmJob, isMeterUnreadable }, 'completed', performedAt)]),
      schedules: indexById(schedules),
    };
  },
} satisfies Effects;

/** A change by the office does not start a technician's job. */
function setChecklist(pmJob: PmJob, checklist: ChecklistResult[], context: OperationContext): Job {
  const isOwnJob = pmJob.assigneeId === null || pmJob.assigneeId === context.actor.id;
  return isOwnJob ? startJob({ ...pmJob, checklist }, context) : { ...pmJob, checklist };
}
