import type { CreateCallPayload, ServiceCall } from '../../src/api/schema';
import { createCallFixture, type CallFixture } from './callFixtures';
import { pressButton, renderApp } from './renderApp';
import type { TestPhone } from './TestPhone';

interface RenderedCall extends CallFixture {
  phone: TestPhone;
  /** Sends the phone's saved work, then resolves to the call as the server has it. */
  syncCall(): Promise<ServiceCall>;
}

/** Creates a call and opens it on the phone of the shop's technician or dispatcher. */
export async function renderCallDetail(
  fields?: Partial<CreateCallPayload>,
  role: 'technician' | 'dispatcher' = 'technician',
): Promise<RenderedCall> {
  const fixture = await createCallFixture(fields);
  const phone = await renderApp(fixture.shop[role]);
  await pressButton('Call 1');
  return { ...fixture, phone, syncCall: () => phone.syncRecords().then(fixture.fetchCall) };
}
