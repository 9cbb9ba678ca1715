import { millisecondsInDay } from 'date-fns/constants';
import { CAPTIVE_PORTAL_PAGE, type Fault } from '../testing/FaultProxy';
import { SeededRandom } from './SeededRandom';
import type { Step, StepContext } from './step';

const NETWORK_FAULTS: Fault[] = [
  'dropRequest',
  'dropResponse',
  'dropResponse',
  CAPTIVE_PORTAL_PAGE,
  { status: 403, body: '<h1>Blocked by proxy</h1>' },
  { status: 502, body: '<h1>Bad Gateway</h1>' },
];

export const FAULT_STEPS: Step[] = [
  ({ phone }) => phone.disconnectNetwork(),
  ({ phone }) => phone.connectNetwork(),
  ({ phone }) => phone.syncRecords(),
  ({ phone }) => phone.restartApp(),
  degradeNetwork,
  degradeNetwork,
  failStorageWrites,
  skewClock,
];

async function degradeNetwork({ phone, random }: StepContext): Promise<void> {
  // The number of requests depends on timing, so they draw from their own sequence.
  const requestRandom = new SeededRandom(String(random.drawInteger(1e9)));
  phone.proxy.chooseFault = () =>
    requestRandom.drawBoolean(40) ? requestRandom.drawItem(NETWORK_FAULTS) : null;
  phone.device.networkStatus.setConnected(true);
  await phone.syncRecords();
}

async function failStorageWrites({ phone, random }: StepContext): Promise<void> {
  let remainingFailureCount = 1 + random.drawInteger(3);
  phone.device.storage.beforeWrite = () => {
    if (remainingFailureCount-- > 0) {
      throw new Error('database or disk is full');
    }
  };
}

async function skewClock({ phone, random }: StepContext): Promise<void> {
  phone.device.clock.offsetMs = random.drawInteger(4 * millisecondsInDay) - 2 * millisecondsInDay;
}
