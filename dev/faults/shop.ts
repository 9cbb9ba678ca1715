import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import type { CreateCallPayload } from '../../src/api/schema';
import { WebSocketPushGateway } from '../../src/services/WebSocketPushGateway';
import type { ApiUser } from '../api/apiUser';
import { createFakeDevice, type FakeDevice } from '../standIns/fakeDevice';
import { TestPhone } from '../testing/TestPhone';
import { createMachine, createTestShop, createUser, getTestServerUrl } from '../testing/testShop';

export const LABOR_RATE_CENTS = 120_00;
const PHONE_COUNT = 4;

export interface Shop {
  dispatcher: ApiUser;
  technicians: { user: ApiUser; phone: TestPhone }[];
  /** Has no phone, so assignments reach this technician by email. */
  unreachableTechnician: ApiUser;
  customerId: string;
  machineId: string;
  catalogPartId: string;
}

export async function createShop(): Promise<Shop> {
  const testShop = await createTestShop();
  const { admin, dispatcher, technician: unreachableTechnician } = testShop;
  const customerId = randomUUID();
  const catalogPartId = randomUUID();
  await admin.client.patch('/company', { laborRateCents: LABOR_RATE_CENTS });
  await dispatcher.applyOperation('saveCustomer', { id: customerId, name: 'Harbor Paving' });
  await dispatcher.applyOperation('saveCatalogPart', {
    id: catalogPartId,
    partNumber: 'HF-6553',
    name: 'Hydraulic filter',
    unit: 'ea',
    isFluid: false,
  });
  const { id: machineId } = await createMachine(testShop);
  const technicians = await Promise.all(
    Array.from({ length: PHONE_COUNT }, async (_, index) => {
      const user = await createUser(admin, `Technician ${index + 1}`, 'technician');
      return { user, phone: await TestPhone.startPhone(user, createDeviceWithSocket()) };
    }),
  );
  return { dispatcher, technicians, unreachableTechnician, customerId, machineId, catalogPartId };
}

export function buildCall({ machineId, customerId }: Shop, assigneeId: string): CreateCallPayload {
  return {
    id: randomUUID(),
    machineId,
    customerId,
    assigneeId,
    customerName: 'Harbor Paving',
    complaint: 'Boom drifts down under load.',
    priority: 'normal',
  };
}

function createDeviceWithSocket(): FakeDevice {
  const pushGateway = new WebSocketPushGateway({
    apiBaseUrl: getTestServerUrl(),
    WebSocket: WebSocket as unknown as typeof globalThis.WebSocket,
    requestPermission: async () => 'granted',
  });
  return Object.assign(createFakeDevice(), { pushGateway });
}
