import { screen } from '@testing-library/react-native';
import type { Machine, PmJob } from '../../src/api/schema';
import { fetchJob } from './phoneFixtures';
import { createPmJob } from './pmFixtures';
import { pressButton, pressControl, renderApp } from './renderApp';
import type { TestPhone } from './TestPhone';
import { createMachine, createTestShop, type TestShop } from './testShop';

interface RenderedPmJob {
  shop: TestShop;
  machine: Machine;
  phone: TestPhone;
  /** Sends the phone's saved work, then resolves to the job as the server has it. */
  syncPmJob(): Promise<PmJob>;
}

/** Creates a PM job with the items "Change engine oil" and "Inspect hoses", and opens it on a phone. */
export async function renderPmDetail(
  role: 'technician' | 'dispatcher' = 'technician',
): Promise<RenderedPmJob> {
  const shop = await createTestShop();
  const machine = await createMachine(shop);
  const pmJob = await createPmJob(shop, machine);
  const phone = await renderApp(shop[role]);
  await openPmJob();
  return {
    shop,
    machine,
    phone,
    syncPmJob: () => phone.syncRecords().then(() => fetchJob(shop, pmJob)),
  };
}

export async function openPmJob(): Promise<void> {
  await pressControl('tab', 'PM 1');
  await pressButton('250-hour service');
}

/** Resolves once the answer is saved. */
export async function answerItem(itemText: string, answerLabel: string): Promise<void> {
  const name = `${answerLabel}: ${itemText}`;
  await pressControl('radio', name);
  await screen.findByRole('radio', { name, checked: true });
}
