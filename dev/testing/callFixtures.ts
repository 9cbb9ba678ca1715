import type { CreateCallPayload, HistoryPage, Machine, ServiceCall } from '../../src/api/schema';
import { createCall, createMachine, createTestShop, type TestShop } from './testShop';

export interface CallFixture {
  shop: TestShop;
  machine: Machine;
  call: ServiceCall;
  /** Resolves to the call as the server has it now. */
  fetchCall(): Promise<ServiceCall>;
}

/** Creates a shop with machine U-104 and Call 1, which is assigned to the shop's technician. */
export async function createCallFixture(fields?: Partial<CreateCallPayload>): Promise<CallFixture> {
  const shop = await createTestShop();
  const machine = await createMachine(shop);
  const call = await createCall(shop, machine, fields);
  const fetchCall = async (): Promise<ServiceCall> =>
    (await fetchMachineCalls(shop, machine)).find(({ id }) => id === call.id)!;
  return { shop, machine, call, fetchCall };
}

export async function fetchMachineCalls(shop: TestShop, machine: Machine): Promise<ServiceCall[]> {
  const response = await shop.dispatcher.client.get<HistoryPage>(`/machines/${machine.id}/history`);
  return response.data.calls;
}
