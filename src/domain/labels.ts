import type { ChecklistAnswer, JobStatus, MachineStatus, Priority, Role } from '../api/schema';

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  new: 'New',
  assigned: 'Assigned',
  due: 'Due',
  in_progress: 'In progress',
  on_hold: 'On hold',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  normal: 'Normal',
  urgent: 'Urgent',
};

export const MACHINE_STATUS_LABELS: Record<MachineStatus, string> = {
  in_service: 'In service',
  down: 'Down',
  retired: 'Retired',
};

export const ROLE_LABELS: Record<Role, string> = {
  technician: 'Technician',
  dispatcher: 'Dispatcher',
  admin: 'Administrator',
};

export const CHECKLIST_ANSWER_LABELS: Record<ChecklistAnswer, string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
};
