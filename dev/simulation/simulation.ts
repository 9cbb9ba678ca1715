import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorCode } from '../../src/api/schema';
import { listItems } from '../../src/domain/records';
import { StorageError } from '../../src/domain/storageError';
import { selectOutboxEntries } from '../../src/redux/outbox/selectors';
import { discardItem } from '../../src/sync/failedWork';
import { queueDrafts } from '../../src/sync/saveOperation';
import { createPmJob } from '../testing/pmFixtures';
import { TestPhone, waitUntil } from '../testing/TestPhone';
import { createMachine, createTestShop, createUser } from '../testing/testShop';
import { createCall, dispatchJob } from './dispatchSteps';
import { FAULT_STEPS } from './faultSteps';
import { assertConvergence, assertLedger } from './invariants';
import { workOnJob } from './jobSteps';
import { Ledger } from './Ledger';
import { SeededRandom } from './SeededRandom';
import type { Step, StepContext } from './step';

const STEP_COUNT = 200;

/** A completion is rightly refused when a colleague has since started a timer or added a checklist item. */
const EXPECTED_REJECTION_CODES: ErrorCode[] = ['timer_running', 'checklist_incomplete'];

/**
 * Runs two technicians' phones and a dispatcher's through random work and faults, then checks the
 * result. The seed fixes the random choices; how requests interleave still depends on timing.
 */
export async function runSimulation(seed: number): Promise<void> {
  const shop = await createTestShop();
  const secondTechnician = await createUser(shop.admin, 'Noor Haddad', 'technician');
  for (const unitNumber of ['U-104', 'U-105']) {
    await createPmJob(shop, await createMachine(shop, { unitNumber }));
  }
  const users = [shop.technician, secondTechnician, shop.dispatcher];
  const phones = await Promise.all(users.map(user => TestPhone.startPhone(user)));
  const random = new SeededRandom(String(seed));
  const ledger = new Ledger();

  try {
    for (let index = 0; index < STEP_COUNT; index++) {
      await runStep({ phone: random.drawItem(phones), random, ledger });
      await sleep(random.drawInteger(8));
    }
    await Promise.all(phones.map(drainQueues));
    // A phone can queue a stopTimer on learning of another's work, and the others must then pull it.
    await Promise.all(phones.map(drainQueues));
    await Promise.all(phones.map(phone => phone.syncRecords()));

    await assertLedger(ledger, shop.dispatcher);
    await Promise.all(phones.map((phone, index) => assertConvergence(phone, users[index])));
  } finally {
    await Promise.all(phones.map(phone => phone.stopPhone()));
  }
}

async function runStep(context: StepContext): Promise<void> {
  try {
    await drawStep(context.random)(context);
  } catch (error) {
    // The user is told that the action was not saved, so it is absent from the ledger.
    if (!(error instanceof StorageError)) {
      throw error;
    }
  }
}

function drawStep(random: SeededRandom): Step {
  if (random.drawBoolean(25)) {
    return random.drawItem(FAULT_STEPS);
  }
  return random.drawBoolean(80)
    ? workOnJob
    : random.drawItem([createCall, dispatchJob, dispatchJob, dispatchJob, dispatchJob]);
}

async function drainQueues(phone: TestPhone): Promise<void> {
  phone.device.storage.beforeWrite = () => {};
  await queueDrafts(phone.session);
  await waitUntil(async () => {
    await phone.connectNetwork();
    const entries = selectOutboxEntries(phone.state);
    const uploads = listItems(phone.state.photos.uploads);
    for (const { id, lastError } of uploads) {
      assert.equal(lastError, null, `photo ${id} was rejected with ${lastError}`);
    }
    for (const { operation, lastError } of entries) {
      if (lastError) {
        const message = `${operation.op} was rejected with ${lastError}`;
        assert.ok(EXPECTED_REJECTION_CODES.includes(lastError), message);
        await discardItem(phone.session, operation.id);
      }
    }
    return entries.length === 0 && uploads.length === 0;
  });
}
