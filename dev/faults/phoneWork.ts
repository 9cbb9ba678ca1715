import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { listItems } from '../../src/domain/records';
import { selectOutboxEntries } from '../../src/redux/outbox/selectors';
import { selectRunningTimer } from '../../src/redux/records/jobSelectors';
import { startTimer, stopTimer } from '../../src/sync/saveOperation';
import type { TestPhone } from '../testing/TestPhone';
import type { SavedWork } from './savedWork';
import { buildCall, type Shop } from './shop';

/** Resolves to the id of a new call that is assigned to the phone's user. */
export async function createOwnCall(shop: Shop, phone: TestPhone): Promise<string> {
  const call = buildCall(shop, phone.state.user.id);
  await phone.saveOperation('createCall', call);
  return call.id;
}

/** Adds a part and a photo to the call whose timer is running, and completes it. */
export async function finishCall(shop: Shop, phone: TestPhone, saved: SavedWork): Promise<void> {
  const { job, entry } = selectRunningTimer(phone.state)!;
  const partId = randomUUID();
  await phone.saveOperation('addPart', {
    id: partId,
    jobId: job.id,
    catalogPartId: shop.catalogPartId,
    name: 'Hydraulic filter',
    quantity: 1,
    unit: 'ea',
    isFluid: false,
  });
  const photoId = await phone.takePhoto(job);
  await stopTimer(phone.session);
  await phone.saveOperation('completeCall', { jobId: job.id, findings: 'Replaced the filter.' });
  saved.partIds.push(partId);
  saved.photoIds.push(photoId);
  saved.laborEntryIds.push(entry.id);
  saved.completedCallIds.push(job.id);
}

/** Saves a whole call on the phone, without waiting for the server. */
export async function workOnCall(shop: Shop, phone: TestPhone, saved: SavedWork): Promise<void> {
  await startTimer(phone.session, await createOwnCall(shop, phone));
  await finishCall(shop, phone, saved);
}

/** Throws when the server has rejected one. */
export function listQueuedOperationIds({ technicians }: Shop): string[] {
  const entries = technicians.flatMap(({ phone }) => selectOutboxEntries(phone.state));
  return entries.map(({ operation, lastError }) => {
    assert.equal(lastError, null, `${operation.op} was rejected with ${lastError}`);
    return operation.id;
  });
}

/** Throws when the server has rejected one. */
export function listQueuedPhotoIds({ technicians }: Shop): string[] {
  const uploads = technicians.flatMap(({ phone }) => listItems(phone.state.photos.uploads));
  return uploads.map(({ id, lastError }) => {
    assert.equal(lastError, null, `photo ${id} was rejected with ${lastError}`);
    return id;
  });
}
