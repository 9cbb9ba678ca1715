import { randomUUID } from 'node:crypto';
import { addHours, startOfHour, subMinutes } from 'date-fns';
import type { CreateCallPayload } from '../../src/api/schema';
import { createCall, flagDamage, recordVisit } from './jobSteps';
import { REPAIRS, type SampleRepair } from './sampleFleet';
import type { SampleShop } from './sampleShop';

interface OpenCall extends Partial<CreateCallPayload> {
  unitNumber: string;
  customerIndex: number;
  repair: SampleRepair;
  minutesAgo: number;
}

/** Seeds today's board: a call in every status other than completed. */
export async function seedOpenCalls(shop: SampleShop): Promise<void> {
  const [marco, priya, caleb, joy] = shop.technicians;

  const heldJobId = await createOpenCall(shop, {
    unitNumber: 'U-087',
    customerIndex: 2,
    repair: REPAIRS.lowPower,
    minutesAgo: 3000,
    assigneeId: marco.id,
  });
  const holdTime = await recordVisit(shop, {
    ...REPAIRS.lowPower,
    jobId: heldJobId,
    technician: marco,
    startTime: getRecentTime(2900),
  });
  await marco.applyOperation(
    'holdCall',
    { jobId: heldJobId, reason: 'Waiting for a lift pump from the dealer.' },
    holdTime,
  );

  const cancelledJobId = await createOpenCall(shop, {
    unitNumber: 'U-451',
    customerIndex: 1,
    repair: REPAIRS.noStart,
    minutesAgo: 1500,
  });
  await shop.dispatcher.applyOperation(
    'cancelJob',
    { jobId: cancelledJobId, reason: 'The emergency stop was pushed in.' },
    getRecentTime(1480),
  );

  const damageJobId = await createOpenCall(shop, {
    unitNumber: 'U-223',
    customerIndex: 5,
    repair: REPAIRS.brokenGlass,
    minutesAgo: 320,
    assigneeId: priya.id,
  });
  const damageTime = await recordVisit(shop, {
    ...REPAIRS.brokenGlass,
    jobId: damageJobId,
    technician: priya,
    startTime: getRecentTime(200),
  });
  await flagDamage(priya, damageJobId, REPAIRS.brokenGlass.damage, damageTime);

  const runningJobId = await createOpenCall(shop, {
    unitNumber: 'U-104',
    customerIndex: 0,
    repair: REPAIRS.boomDrift,
    minutesAgo: 185,
    assigneeId: marco.id,
    priority: 'urgent',
    isMachineDown: true,
    siteNote: 'Gate 3, behind the site office',
    dueAt: getDueTime(3),
  });
  await marco.applyOperation(
    'startTimer',
    { jobId: runningJobId, laborEntryId: randomUUID() },
    getRecentTime(42),
  );

  const unstartedCalls: OpenCall[] = [
    {
      unitNumber: 'U-402',
      customerIndex: 6,
      repair: REPAIRS.overheating,
      minutesAgo: 95,
      assigneeId: caleb.id,
    },
    {
      unitNumber: 'U-253',
      customerIndex: 4,
      repair: REPAIRS.lowPower,
      minutesAgo: 70,
      assigneeId: joy.id,
      priority: 'low',
    },
    {
      unitNumber: 'U-221',
      customerIndex: 1,
      repair: REPAIRS.hoseLeak,
      minutesAgo: 50,
      assigneeId: marco.id,
      dueAt: getDueTime(24),
    },
    {
      unitNumber: 'U-310',
      customerIndex: 3,
      repair: REPAIRS.noStart,
      minutesAgo: 6,
      priority: 'urgent',
      isMachineDown: true,
    },
  ];
  for (const call of unstartedCalls) {
    await createOpenCall(shop, call);
  }
}

function createOpenCall(
  shop: SampleShop,
  { unitNumber, customerIndex, repair, minutesAgo, ...fields }: OpenCall,
): Promise<string> {
  const machineId = shop.machines.find(machine => machine.unitNumber === unitNumber)!.id;
  return createCall(
    shop,
    shop.customers[customerIndex],
    { machineId, complaint: repair.complaint, priority: 'normal', ...fields },
    getRecentTime(minutesAgo),
  );
}

function getRecentTime(minutesAgo: number): Date {
  return subMinutes(new Date(), minutesAgo);
}

function getDueTime(hoursAhead: number): string {
  return startOfHour(addHours(new Date(), hoursAhead)).toISOString();
}
