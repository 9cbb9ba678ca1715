import { isJobOpen } from '../jobs';
import { listItems, type Records } from '../records';
import type { RecordChanges } from './effects';

export function setMachineStatus(
  records: Records,
  machineId: string,
  status: 'down' | 'in_service',
): RecordChanges {
  const machine = records.machines[machineId];
  return machine && machine.status !== 'retired' && machine.status !== status
    ? { machines: { [machineId]: { ...machine, status } } }
    : {};
}

/** Returns the job's machine to service, unless another open call has marked it down. */
export function returnMachineToService(records: Records, jobId: string): RecordChanges {
  const machineId = records.jobs[jobId]?.machineId;
  const isStillDown = listItems(records.jobs).some(
    job =>
      job.machineId === machineId &&
      job.id !== jobId &&
      job.type === 'call' &&
      job.isMachineDown &&
      isJobOpen(job),
  );
  return machineId && !isStillDown ? setMachineStatus(records, machineId, 'in_service') : {};
}
