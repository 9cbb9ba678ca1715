import { randomUUID } from 'node:crypto';
import type {
  AddPartPayload,
  Credentials,
  ErrorCode,
  Machine,
  ServiceCall,
} from '../../src/api/schema';
import { fetchSyncPage } from '../../src/api/sync';
import type { Job } from '../../src/domain/jobs';
import type { FakeDevice } from '../standIns/fakeDevice';
import type { Fault } from './FaultProxy';
import { TestPhone } from './TestPhone';
import { createCall, createMachine, createTestShop, type TestShop } from './testShop';

export interface PhoneFixture {
  shop: TestShop;
  machine: Machine;
  call: ServiceCall;
  phone: TestPhone;
}

const runningPhones: TestPhone[] = [];

afterEach(() => Promise.all(runningPhones.splice(0).map(phone => phone.stopPhone())));

/** Starts a phone that is stopped when the Jest test ends. */
export async function startPhone(user: Credentials, device?: FakeDevice): Promise<TestPhone> {
  const phone = await TestPhone.startPhone(user, device);
  runningPhones.push(phone);
  return phone;
}

/** Starts a technician's phone that has synced one assigned call. */
export async function startPhoneWithCall(device?: FakeDevice): Promise<PhoneFixture> {
  const shop = await createTestShop();
  const machine = await createMachine(shop);
  const call = await createCall(shop, machine);
  return { shop, machine, call, phone: await startPhone(shop.technician, device) };
}

export function buildPart(jobId: string, fields: Partial<AddPartPayload> = {}): AddPartPayload {
  const part = { name: 'Holding valve', quantity: 1, unit: 'ea', isFluid: false } as const;
  return { id: randomUUID(), jobId, ...part, ...fields };
}

export function buildApiFault(status: number, code: ErrorCode): Fault {
  return { status, body: JSON.stringify({ code, message: 'injected by the test' }) };
}

export function failStorageAccess(): never {
  throw new Error('database or disk is full');
}

/** Resolves to the server's current record of `job`. */
export async function fetchJob<JobKind extends Job>(
  shop: TestShop,
  job: JobKind,
): Promise<JobKind> {
  const { changes } = await fetchSyncPage(shop.dispatcher.client, null);
  return [...changes.calls, ...changes.pmJobs].find(({ id }) => id === job.id) as JobKind;
}
