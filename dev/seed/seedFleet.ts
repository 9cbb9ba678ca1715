import { randomUUID } from 'node:crypto';
import type { Customer } from '../../src/api/schema';
import type { ApiUser } from '../api/apiUser';
import { ANNUAL_CHECKLIST, ENGINE_CHECKLISTS, type SampleChecklist } from './sampleChecklists';
import { CUSTOMER_OWNED_MODEL, MODELS } from './sampleFleet';
import {
  getPastHours,
  getPastTime,
  HISTORY_DAYS,
  pickItem,
  type SampleMachine,
  type SampleShop,
} from './sampleShop';

export async function seedMachines(
  dispatcher: ApiUser,
  customers: Customer[],
): Promise<SampleMachine[]> {
  const machines: SampleMachine[] = [];
  for (const sampleModel of [...MODELS, CUSTOMER_OWNED_MODEL]) {
    const { make, model, description } = sampleModel;
    const isCustomerOwned = sampleModel === CUSTOMER_OWNED_MODEL;
    for (const number of sampleModel.unitNumbers) {
      const changes = await dispatcher.applyOperation(
        'createMachine',
        {
          id: randomUUID(),
          unitNumber: isCustomerOwned ? `C-000${number}` : `U-${String(number).padStart(3, '0')}`,
          serial: `${model.replaceAll('-', '')}-${20000 + number * 83}`,
          make,
          model,
          description,
          year: 2019 + (number % 6),
          ownerCustomerId: isCustomerOwned ? pickItem(customers, number).id : null,
        },
        getPastTime(HISTORY_DAYS),
      );
      machines.push({
        ...changes.machines[0],
        sampleModel,
        currentHours: 900 + ((number * 137) % 1700),
      });
    }
  }
  return machines;
}

export async function seedEngineSchedules({
  dispatcher,
  technicians,
  machines,
}: SampleShop): Promise<void> {
  const templateIds = await Promise.all(
    ENGINE_CHECKLISTS.map(checklist => saveTemplate(dispatcher, checklist)),
  );
  const engineMachines = machines.filter(machine => !machine.sampleModel.isElectric);

  for (const [machineIndex, machine] of engineMachines.entries()) {
    const startHours = getPastHours(machine, HISTORY_DAYS);
    const scheduleIds = ENGINE_CHECKLISTS.map(() => randomUUID());
    for (const [index, { intervalHours }] of ENGINE_CHECKLISTS.entries()) {
      await dispatcher.applyOperation(
        'createSchedule',
        {
          id: scheduleIds[index],
          machineId: machine.id,
          templateId: templateIds[index],
          intervalHours,
          assigneeId: pickItem(technicians, machineIndex).id,
          lastDoneHours: startHours - (startHours % intervalHours!),
          includedScheduleIds: scheduleIds.slice(0, index),
        },
        getPastTime(HISTORY_DAYS),
      );
    }
  }
}

export async function seedAnnualSchedules({ dispatcher, machines }: SampleShop): Promise<void> {
  const templateId = await saveTemplate(dispatcher, ANNUAL_CHECKLIST);
  const lifts = machines.filter(machine => machine.sampleModel.isAerial);

  for (const [index, machine] of lifts.entries()) {
    await dispatcher.applyOperation('createSchedule', {
      id: randomUUID(),
      machineId: machine.id,
      templateId,
      intervalDays: ANNUAL_CHECKLIST.intervalDays,
      // The first lift is overdue and the next few are due soon.
      lastDoneAt: getPastTime(368 - index * 11).toISOString(),
    });
  }
}

async function saveTemplate(
  dispatcher: ApiUser,
  { name, items }: SampleChecklist,
): Promise<string> {
  const id = randomUUID();
  await dispatcher.applyOperation('saveTemplate', {
    id,
    name,
    items: items.map(text => ({ id: randomUUID(), text })),
  });
  return id;
}
