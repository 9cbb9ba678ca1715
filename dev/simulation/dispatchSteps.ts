import { randomUUID } from 'node:crypto';
import { isJobOpen } from '../../src/domain/jobs';
import { isDispatcher } from '../../src/domain/roles';
import { selectListedJobs } from '../../src/redux/records/jobSelectors';
import { selectMachines, selectTechnicians } from '../../src/redux/records/selectors';
import type { StepContext } from './step';

export async function createCall({ phone, random, ledger }: StepContext): Promise<void> {
  const machines = selectMachines(phone.state);
  if (machines.length === 0) {
    return;
  }
  const complaint = ledger.createText();
  await phone.saveOperation('createCall', {
    id: randomUUID(),
    machineId: random.drawItem(machines).id,
    customerName: 'Ridgeway Builders',
    complaint,
    priority: 'normal',
    assigneeId: random.drawItem(selectTechnicians(phone.state)).id,
    isMachineDown: random.drawBoolean(30),
  });
  ledger.complaints.push(complaint);
}

/** On the dispatcher's phone, reassigns an open job or occasionally cancels it. */
export async function dispatchJob({ phone, random }: StepContext): Promise<void> {
  const jobs = selectListedJobs(phone.state).filter(isJobOpen);
  if (!isDispatcher(phone.state.user) || jobs.length === 0) {
    return;
  }
  const jobId = random.drawItem(jobs).id;
  if (random.drawBoolean(15)) {
    await phone.saveOperation('cancelJob', { jobId, reason: 'Customer called back' });
  } else {
    const assigneeId = random.drawItem(selectTechnicians(phone.state)).id;
    await phone.saveOperation('assignJob', { jobId, assigneeId });
  }
}
