import { randomUUID } from 'node:crypto';
import type { Machine, PmJob, PmSchedule } from '../../src/api/schema';
import type { TestShop } from './testShop';

/** Creates a 250-hour schedule with two checklist items for the shop's technician. */
export async function createSchedule(
  shop: TestShop,
  machine: Machine,
  lastDoneHours = 500,
): Promise<PmSchedule> {
  const templateId = randomUUID();
  await shop.dispatcher.applyOperation('saveTemplate', {
    id: templateId,
    name: '250-hour service',
    items: ['Change engine oil', 'Inspect hoses'].map(text => ({ id: randomUUID(), text })),
  });
  const { schedules } = await shop.dispatcher.applyOperation('createSchedule', {
    id: randomUUID(),
    machineId: machine.id,
    templateId,
    intervalHours: 250,
    lastDoneHours,
    assigneeId: shop.technician.id,
  });
  return schedules[0];
}

export async function createPmJob(shop: TestShop, machine: Machine): Promise<PmJob> {
  const schedule = await createSchedule(shop, machine);
  const { pmJobs } = await shop.dispatcher.applyOperation('startService', {
    id: randomUUID(),
    scheduleId: schedule.id,
  });
  return pmJobs[0];
}
