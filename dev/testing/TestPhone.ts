import { setTimeout as sleep } from 'node:timers/promises';
import type { OperationPayload } from '../../src/api/outbox';
import type { Credentials } from '../../src/api/schema';
import type { OperationContent, PhoneOperationName } from '../../src/domain/applyOperation';
import type { Job } from '../../src/domain/jobs';
import type { Records } from '../../src/domain/records';
import { selectView } from '../../src/redux/records/view';
import type { RootState } from '../../src/redux/rootReducer';
import { createAppRuntime, type AppRuntime } from '../../src/sync/appRuntime';
import { saveOperation } from '../../src/sync/saveOperation';
import type { UserSession } from '../../src/sync/session';
import { takePhoto } from '../../src/sync/takePhoto';
import { createFakeDevice, type FakeDevice } from '../standIns/fakeDevice';
import { FaultProxy } from './FaultProxy';
import { getTestServerUrl } from './testShop';

const WAIT_TIMEOUT_MS = 30_000;
const WAIT_INTERVAL_MS = 5;

/** The app without its screens, on a fake device, connected to the test server through a FaultProxy. */
export class TestPhone {
  runtime: AppRuntime<FakeDevice>;

  private constructor(
    readonly device: FakeDevice,
    readonly proxy: FaultProxy,
    private readonly apiBaseUrl: string,
  ) {
    this.runtime = createAppRuntime(device, apiBaseUrl);
  }

  /** Resolves after the first sync. */
  static async startPhone(user: Credentials, device = createFakeDevice()): Promise<TestPhone> {
    const proxy = new FaultProxy(getTestServerUrl());
    const phone = new TestPhone(device, proxy, await proxy.startProxy());
    await phone.signIn(user);
    return phone;
  }

  get session(): UserSession {
    const state = this.runtime.getState();
    if (state.status !== 'signedIn') {
      throw new Error(`runtime status is "${state.status}", expected "signedIn"`);
    }
    return state.session;
  }

  get state(): RootState {
    return this.session.store.getState();
  }

  get view(): Records {
    return selectView(this.state);
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.runtime.signIn({ email, password });
    await this.syncRecords();
  }

  saveOperation<Name extends PhoneOperationName>(
    op: Name,
    payload: OperationPayload<Name>,
  ): Promise<void> {
    return saveOperation(this.session, { op, payload } as OperationContent);
  }

  /** Resolves to the new photo's id. */
  async takePhoto(job: Job, checklistItemId: string | null = null): Promise<string> {
    const target = { jobId: job.id, jobType: job.type, checklistItemId, isDamage: false };
    await takePhoto(this.session, target);
    return Object.keys(this.state.photos.uploads).at(-1)!;
  }

  waitForUploads(): Promise<void> {
    return waitUntil(() => Object.keys(this.state.photos.uploads).length === 0);
  }

  async hasStoredText(text: string): Promise<boolean> {
    const { storage } = this.device;
    const entries = await storage.getMany(await storage.getAllKeys());
    return Object.values(entries).some(value => value?.includes(text));
  }

  syncRecords(): Promise<void> {
    return this.session.requestSync();
  }

  /** Resolves when the request that was in flight has ended. */
  disconnectNetwork(): Promise<void> {
    this.proxy.chooseFault = () => 'dropRequest';
    this.device.networkStatus.setConnected(false);
    return this.syncRecords();
  }

  /** Removes every network fault and resolves after one sync. */
  connectNetwork(): Promise<void> {
    this.proxy.chooseFault = () => null;
    this.device.networkStatus.setConnected(true);
    return this.syncRecords();
  }

  /** Ends the process without warning and starts it again. Resolves when loading has ended. */
  async restartApp(): Promise<void> {
    await this.runtime.stopRuntime();
    this.runtime = createAppRuntime(this.device, this.apiBaseUrl);
    await waitUntil(() => this.runtime.getState().status !== 'loading');
  }

  async stopPhone(): Promise<void> {
    await this.runtime.stopRuntime();
    this.proxy.stopProxy();
  }
}

export async function waitUntil(predicate: () => unknown): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`predicate is still false after ${WAIT_TIMEOUT_MS} ms: ${predicate}`);
    }
    await sleep(WAIT_INTERVAL_MS);
  }
}
