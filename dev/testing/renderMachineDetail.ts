import { subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';
import type { Changes, Machine } from '../../src/api/schema';
import { fetchSyncPage } from '../../src/api/sync';
import { enterText, pressButton, pressControl, renderApp } from './renderApp';
import type { TestPhone } from './TestPhone';
import { createMachine, createTestShop, type TestShop } from './testShop';

interface RenderedMachine {
  shop: TestShop;
  machine: Machine;
  phone: TestPhone;
  /** Sends the phone's saved work, then resolves to the shop's records as the server has them. */
  syncShop(): Promise<Changes>;
}

/** Creates machine U-104, runs `arrangeRecords`, and opens the machine from the Equipment tab. */
export async function renderMachineDetail(
  role: 'technician' | 'dispatcher',
  arrangeRecords?: (shop: TestShop, machine: Machine) => Promise<unknown>,
): Promise<RenderedMachine> {
  const shop = await createTestShop();
  const machine = await createMachine(shop);
  await arrangeRecords?.(shop, machine);
  const phone = await renderApp(shop[role]);
  await pressControl('tab', 'Equipment');
  await pressButton('U-104');

  async function syncShop(): Promise<Changes> {
    await phone.syncRecords();
    return (await fetchSyncPage(shop.dispatcher.client, null)).changes;
  }

  return { shop, machine, phone, syncShop };
}

/** Records a reading that the shop's dispatcher took 60 days ago. */
export function recordPastReading(
  shop: TestShop,
  machine: Machine,
  hours: number,
): Promise<Changes> {
  const payload = { id: randomUUID(), machineId: machine.id, hours };
  return shop.dispatcher.applyOperation('recordReading', payload, subDays(new Date(), 60));
}

/** Fills in and submits the open meter reading sheet. */
export async function submitReading(hours: string): Promise<void> {
  await enterText('Hours', hours);
  await pressButton('Save reading');
}
