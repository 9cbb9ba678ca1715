import { setTimeout as sleep } from 'node:timers/promises';
import { selectOutboxEntries } from '../../src/redux/outbox/selectors';
import { billCall } from './officeWork';
import { listQueuedOperationIds, listQueuedPhotoIds, workOnCall } from './phoneWork';
import { createSavedWork } from './savedWork';
import type { Shop } from './shop';
import { waitForCondition } from './waitForCondition';

const PHONE_PAUSE_MS = 750;
const OFFICE_PAUSE_MS = 250;
/** Bounds the time that a phone needs to catch up after an outage. */
const MAX_OUTBOX_LENGTH = 50;

/** Keeps the office and every phone working, whether or not the server answers. */
export class Workload {
  readonly saved = createSavedWork();
  private isRunning = true;
  private readonly loops: Promise<unknown>;

  /** A rejected request is an unhandled rejection, which ends the run. */
  constructor(readonly shop: Shop) {
    const assignees = [shop.unreachableTechnician, ...shop.technicians.map(({ user }) => user)];
    this.loops = Promise.all([
      this.runLoop(OFFICE_PAUSE_MS, index =>
        billCall(shop, assignees[index % assignees.length].id, this.saved),
      ),
      ...shop.technicians.map(({ phone }) =>
        this.runLoop(PHONE_PAUSE_MS, async () => {
          if (selectOutboxEntries(phone.state).length < MAX_OUTBOX_LENGTH) {
            await workOnCall(shop, phone, this.saved);
          }
        }),
      ),
    ]);
  }

  /** Resolves once the office has billed three more calls and the phones have sent what they had queued by then. */
  async waitForOperations(): Promise<void> {
    const invoiceCount = this.saved.invoiceIds.length + 3;
    await waitForCondition(
      'the office to bill',
      () => this.saved.invoiceIds.length >= invoiceCount,
    );
    await this.waitUntilSent(listQueuedOperationIds);
  }

  /** Resolves once the phones have sent the operations and photos that they hold now. */
  async waitForQueues(): Promise<void> {
    await this.waitUntilSent(listQueuedOperationIds);
    await this.waitUntilSent(listQueuedPhotoIds);
  }

  async waitForFullService(): Promise<void> {
    await this.waitForOperations();
    await this.waitForQueues();
  }

  async stopWorking(): Promise<void> {
    this.isRunning = false;
    await this.loops;
    await this.waitForQueues();
  }

  private async waitUntilSent(listQueuedIds: (shop: Shop) => string[]): Promise<void> {
    const queuedIds = new Set(listQueuedIds(this.shop));
    await waitForCondition(`the phones to send ${queuedIds.size} queued items`, () =>
      listQueuedIds(this.shop).every(id => !queuedIds.has(id)),
    );
  }

  private async runLoop(pauseMs: number, runStep: (index: number) => Promise<void>): Promise<void> {
    for (let index = 0; this.isRunning; index++) {
      await runStep(index);
      await sleep(pauseMs);
    }
  }
}
