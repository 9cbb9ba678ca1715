import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addMinutes } from 'date-fns';
import type { CreateCallPayload, Customer } from '../../src/api/schema';
import type { ApiUser } from '../api/apiUser';
import { uploadPhoto } from '../api/uploadPhoto';
import type { SampleDamage, SampleRepair } from './sampleFleet';
import type { SampleShop } from './sampleShop';

type CallFields = Omit<CreateCallPayload, 'id' | 'customerName'>;

interface Visit extends Pick<SampleRepair, 'minutes' | 'quantitiesByPartNumber'> {
  jobId: string;
  technician: ApiUser;
  startTime: Date;
}

/** Creates a call at the customer's site and returns its id. */
export async function createCall(
  shop: SampleShop,
  customer: Customer,
  fields: CallFields,
  time: Date,
): Promise<string> {
  const id = randomUUID();
  await shop.dispatcher.applyOperation(
    'createCall',
    {
      id,
      customerName: customer.name,
      customerId: customer.id,
      customerSiteId: customer.sites[0].id,
      ...fields,
    },
    time,
  );
  return id;
}

/** Records a visit's labor and parts, and returns its end time. */
export async function recordVisit(shop: SampleShop, visit: Visit): Promise<Date> {
  const { jobId, technician, startTime } = visit;
  const timer = { jobId, laborEntryId: randomUUID() };
  const endTime = addMinutes(startTime, visit.minutes);

  await technician.applyOperation('startTimer', timer, startTime);
  for (const { id: catalogPartId, partNumber, name, unit, isFluid } of shop.catalog) {
    const quantity = visit.quantitiesByPartNumber[partNumber];
    if (quantity) {
      await technician.applyOperation(
        'addPart',
        { id: randomUUID(), jobId, catalogPartId, partNumber, name, unit, isFluid, quantity },
        endTime,
      );
    }
  }
  await technician.applyOperation(
    'stopTimer',
    { ...timer, startAt: startTime.toISOString() },
    endTime,
  );
  return endTime;
}

export async function flagDamage(
  technician: ApiUser,
  jobId: string,
  { note, photoFileName }: SampleDamage,
  time: Date,
): Promise<void> {
  await technician.applyOperation('flagDamage', { jobId, note }, time);
  await uploadPhoto(technician, readFileSync(`dev/seed/photos/${photoFileName}`), {
    jobId,
    jobType: 'call',
    isDamage: 'true',
    takenAt: time.toISOString(),
  });
}
