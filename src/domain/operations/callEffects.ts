import type { JobStatus, ServiceCall } from '../../api/schema';
import { isJobOpen, PENDING_CALL_NUMBER, type Job } from '../jobs';
import type { Records } from '../records';
import {
  applyPatch,
  updateCall,
  updateJob,
  updatePmJob,
  type Effects,
  type RecordChanges,
} from './effects';
import { closeJob, createJobFields, startJob, stopTimers } from './jobTransitions';
import { returnMachineToService, setMachineStatus } from './machineStatus';

export const callEffects = {
  createCall: (payload, context) => {
    const { id, machineId, assigneeId = null, sourcePmJobId = null } = payload;
    const { records } = context;
    if (records.jobs[id]) {
      return {};
    }
    const call: ServiceCall = {
      ...createJobFields({ id, machineId, assigneeId }, context),
      type: 'call',
      status: getUnstartedStatus(assigneeId),
      number: PENDING_CALL_NUMBER,
      customerName: payload.customerName,
      customerId: payload.customerId ?? null,
      customerSiteId: payload.customerSiteId ?? null,
      customerReference: payload.customerReference ?? '',
      complaint: payload.complaint,
      priority: payload.priority,
      siteNote: payload.siteNote ?? '',
      dueAt: payload.dueAt ?? null,
      isMachineDown: payload.isMachineDown ?? false,
      sourcePmJobId,
      holdReason: '',
      findings: '',
      damageFlag: false,
      damageNote: '',
      damageReviewed: false,
      createdBy: context.actor.id,
    };
    return {
      ...(call.isMachineDown && setMachineStatus(records, machineId, 'down')),
      jobs: { [id]: call, ...linkFollowUpCall(records, call).jobs },
    };
  },

  updateCall: ({ jobId, ...patch }, { records }) => ({
    ...updateCall(records, jobId, call => applyPatch(call, patch)),
    ...applyMachineDown(records, jobId, patch.isMachineDown),
  }),

  assignJob: ({ jobId, assigneeId }, { records, performedAt }) =>
    updateJob(records, jobId, job => assignJob(job, assigneeId, performedAt)),

  saveFindings: ({ jobId, findings }, { records }) =>
    updateCall(records, jobId, call => ({ ...call, findings })),

  completeCall: ({ jobId, findings, isBackInService }, { records, performedAt }) => ({
    ...updateCall(records, jobId, call =>
      closeJob({ ...call, findings }, 'completed', performedAt),
    ),
    ...(isBackInService && returnMachineToService(records, jobId)),
  }),

  holdCall: ({ jobId, reason }, { records, performedAt }) =>
    updateCall(records, jobId, call =>
      call.status === 'in_progress'
        ? stopTimers({ ...call, status: 'on_hold', holdReason: reason }, performedAt)
        : call,
    ),

  resumeCall: ({ jobId }, context) =>
    updateCall(context.records, jobId, call =>
      call.status === 'on_hold' ? startJob(call, context) : call,
    ),

  cancelJob: ({ jobId, reason }, { records, performedAt }) => ({
    ...updateJob(records, jobId, job =>
      closeJob({ ...job, cancelReason: reason }, 'cancelled', performedAt),
    ),
    ...applyMachineDown(records, jobId, false),
  }),

  reopenCall: ({ jobId }, { records }) => {
    const call = records.jobs[jobId];
    if (call?.type !== 'call' || isJobOpen(call)) {
      return {};
    }
    return {
      ...(call.isMachineDown && setMachineStatus(records, call.machineId, 'down')),
      jobs: { [jobId]: reopenCall(call) },
    };
  },
} satisfies Effects;

function getUnstartedStatus(assigneeId: string | null): JobStatus {
  return assigneeId ? 'assigned' : 'new';
}

function linkFollowUpCall(records: Records, call: ServiceCall): RecordChanges {
  if (!call.sourcePmJobId) {
    return {};
  }
  return updatePmJob(records, call.sourcePmJobId, pmJob => ({
    ...pmJob,
    followUpCallIds: [...pmJob.followUpCallIds, call.id],
  }));
}

function applyMachineDown(records: Records, jobId: string, isMachineDown?: boolean): RecordChanges {
  const job = records.jobs[jobId];
  if (job?.type !== 'call' || isMachineDown === undefined || isMachineDown === job.isMachineDown) {
    return {};
  }
  return isMachineDown
    ? setMachineStatus(records, job.machineId, 'down')
    : returnMachineToService(records, jobId);
}

function assignJob(job: Job, assigneeId: string | null, instant: string): Job {
  const isStartedJobUnassigned = job.startedAt !== null && assigneeId === null;
  if (!isJobOpen(job) || isStartedJobUnassigned || assigneeId === job.assigneeId) {
    return job;
  }
  const isUnstartedCall = job.status === 'new' || job.status === 'assigned';
  return {
    ...stopTimers(job, instant, job.assigneeId),
    status: isUnstartedCall ? getUnstartedStatus(assigneeId) : job.status,
    assigneeId,
    assignedAt: assigneeId ? instant : null,
    deliveredAt: null,
  };
}

function reopenCall(call: ServiceCall): ServiceCall {
  return {
    ...call,
    status: call.startedAt ? 'in_progress' : getUnstartedStatus(call.assigneeId),
    completedAt: null,
    closedAt: null,
    cancelReason: '',
  };
}
