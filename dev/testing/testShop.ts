import { randomUUID } from 'node:crypto';
import type {
  CreateCallPayload,
  CreateMachinePayload,
  Credentials,
  Machine,
  Role,
  ServiceCall,
} from '../../src/api/schema';
import { signInApiUser, type ApiUser } from '../api/apiUser';
import { createCompany } from '../server/binary';

/** A new company on the test server. Companies share no rows, which isolates tests from each other. */
export interface TestShop {
  admin: ApiUser;
  dispatcher: ApiUser;
  technician: ApiUser;
}

export function getTestServerUrl(): string {
  return process.env.TEST_SERVER_URL!;
}

/** Creates a company that has only its administrator, and signs the administrator in. */
export function createEmptyCompany(): Promise<ApiUser> {
  const credentials = generateCredentials();
  createCompany(process.env.TEST_DATABASE_URL!, {
    name: 'Summit Rentals',
    timeZone: 'America/Los_Angeles',
    admin: { name: 'Avery Stone', ...credentials },
  });
  return signInApiUser(getTestServerUrl(), credentials);
}

export async function createTestShop(): Promise<TestShop> {
  const admin = await createEmptyCompany();
  return {
    admin,
    dispatcher: await createUser(admin, 'Dana Whitfield', 'dispatcher'),
    technician: await createUser(admin, 'Marco Ortiz', 'technician'),
  };
}

export async function createUser(admin: ApiUser, name: string, role: Role): Promise<ApiUser> {
  const credentials = generateCredentials();
  await admin.client.post('/users', { name, role, ...credentials });
  return signInApiUser(getTestServerUrl(), credentials);
}

export async function createMachine(
  shop: TestShop,
  fields: Partial<CreateMachinePayload> = {},
): Promise<Machine> {
  const { machines } = await shop.dispatcher.applyOperation('createMachine', {
    id: randomUUID(),
    unitNumber: 'U-104',
    serial: 'Z4521-0887',
    make: 'Genie',
    model: 'Z-45',
    year: 2021,
    description: '45 ft articulating boom lift',
    ...fields,
  });
  return machines[0];
}

/** Creates a call, which is assigned to the shop's technician unless `fields` says otherwise. */
export async function createCall(
  shop: TestShop,
  machine: Machine,
  fields: Partial<CreateCallPayload> = {},
): Promise<ServiceCall> {
  const { calls } = await shop.dispatcher.applyOperation('createCall', {
    id: randomUUID(),
    machineId: machine.id,
    customerName: 'Ridgeway Builders',
    complaint: 'Boom drifts down under load.',
    priority: 'normal',
    assigneeId: shop.technician.id,
    ...fields,
  });
  return calls[0];
}

function generateCredentials(): Credentials {
  return { email: `${randomUUID()}@shop.example`, password: randomUUID() };
}
