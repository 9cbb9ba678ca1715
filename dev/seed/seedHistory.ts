import { randomUUID } from 'node:crypto';
import { addMinutes, isWeekend } from 'date-fns';
import type { PmJob } from '../../src/api/schema';
import { createCall, flagDamage, recordVisit } from './jobSteps';
import {
  getPastHours,
  getPastTime,
  HISTORY_DAYS,
  pickItem,
  type SampleMachine,
  type SampleShop,
} from './sampleShop';

const READING_INTERVAL_DAYS = 14;
/** Each is shorter than the reading interval, so a service precedes the machine's next reading. */
const SERVICE_DELAY_DAYS = [1, 0, 3, 2, 9, 1, 5, 0, 2, 4, 11];
/** PM jobs and damage reviews from the last few days are left open. */
const OPEN_WORK_DAYS = 7;

/** Replays the past months day by day: meter readings, the PM jobs that they trigger, and repairs. */
export async function seedHistory(shop: SampleShop): Promise<void> {
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    for (const [index, machine] of shop.machines.entries()) {
      if ((daysAgo + index) % READING_INTERVAL_DAYS === 0) {
        await seedReading(shop, machine, daysAgo);
      }
    }
    if (!isWeekend(getPastTime(daysAgo)) && daysAgo > 2 && daysAgo % 5 !== 0) {
      await seedRepair(shop, daysAgo);
    }
  }
}

async function seedReading(
  shop: SampleShop,
  machine: SampleMachine,
  daysAgo: number,
): Promise<void> {
  const hours = getPastHours(machine, daysAgo);
  const { pmJobs } = await shop.dispatcher.applyOperation(
    'recordReading',
    { id: randomUUID(), machineId: machine.id, hours },
    getPastTime(daysAgo, 6),
  );
  const dueJob = pmJobs.find(pmJob => pmJob.status === 'due');
  const serviceDaysAgo = daysAgo - pickItem(SERVICE_DELAY_DAYS, daysAgo);
  if (dueJob && serviceDaysAgo > OPEN_WORK_DAYS) {
    await seedService(
      shop,
      dueJob,
      getPastHours(machine, serviceDaysAgo),
      getPastTime(serviceDaysAgo, 7),
    );
  }
}

async function seedService(
  shop: SampleShop,
  pmJob: PmJob,
  hours: number,
  startTime: Date,
): Promise<void> {
  const { id: jobId, machineId } = pmJob;
  const technician = shop.technicians.find(({ id }) => id === pmJob.assigneeId)!;
  const endTime = await recordVisit(shop, {
    jobId,
    technician,
    startTime,
    minutes: pmJob.checklist.length * 8,
    quantitiesByPartNumber: { 'OF-3349': 1, '15W-40': 9 },
  });
  for (const item of pmJob.checklist) {
    await technician.applyOperation(
      'answerChecklistItem',
      { jobId, itemId: item.id, result: 'pass', note: '' },
      endTime,
    );
  }
  await technician.applyOperation(
    'recordReading',
    { id: randomUUID(), machineId, hours, sourceJobId: jobId },
    endTime,
  );
  await technician.applyOperation('completePmJob', { jobId }, endTime);
}

async function seedRepair(shop: SampleShop, daysAgo: number): Promise<void> {
  const isCustomerOwned = daysAgo % 3 === 0;
  const candidates = shop.machines.filter(
    ({ ownerCustomerId }) => Boolean(ownerCustomerId) === isCustomerOwned,
  );
  // Squaring repeats some machines within a month, which the repeat-machine report needs.
  const machine = pickItem(candidates, daysAgo ** 2 % 41);
  const technician = pickItem(shop.technicians, daysAgo);
  const repair = pickItem(machine.sampleModel.repairs, daysAgo % 13);
  const owner = shop.customers.find(({ id }) => id === machine.ownerCustomerId);
  const callTime = getPastTime(daysAgo, 9);

  const jobId = await createCall(
    shop,
    owner ?? pickItem(shop.customers, daysAgo % 11),
    {
      machineId: machine.id,
      complaint: repair.complaint,
      priority: daysAgo % 6 === 0 ? 'urgent' : 'normal',
      assigneeId: technician.id,
      customerReference: `RA-${5400 - daysAgo * 3}`,
    },
    callTime,
  );
  const startTime = addMinutes(callTime, 40 + ((daysAgo * 37) % 240));
  const endTime = await recordVisit(shop, { ...repair, jobId, technician, startTime });
  if (repair.damage) {
    await flagDamage(technician, jobId, repair.damage, endTime);
  }
  await technician.applyOperation('completeCall', { jobId, findings: repair.findings }, endTime);
  if (repair.damage && daysAgo > OPEN_WORK_DAYS) {
    await shop.dispatcher.applyOperation('reviewDamage', { jobId }, endTime);
  }
}
