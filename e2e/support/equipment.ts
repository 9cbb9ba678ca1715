import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import type { TestShop } from '../../dev/testing/testShop';
import type { Machine } from '../../src/api/schema';

export async function createTemplate(shop: TestShop, name = '250-hour service') {
  const { templates } = await shop.dispatcher.applyOperation('saveTemplate', {
    id: randomUUID(),
    name,
    items: ['Change engine oil', 'Inspect hoses'].map(text => ({ id: randomUUID(), text })),
  });
  return templates[0];
}

/** Creates an unassigned 250 h schedule that was last done at 500 h. */
export async function createSchedule(shop: TestShop, machine: Machine) {
  await shop.dispatcher.applyOperation('createSchedule', {
    id: randomUUID(),
    machineId: machine.id,
    templateId: (await createTemplate(shop)).id,
    intervalHours: 250,
    lastDoneHours: 500,
  });
}

export function recordReading(shop: TestShop, machine: Machine, hours: number, ageDays = 0) {
  return shop.technician.applyOperation(
    'recordReading',
    { id: randomUUID(), machineId: machine.id, hours },
    subDays(new Date(), ageDays),
  );
}
