import { millisecondsInDay } from 'date-fns/constants';
import { createFakeDevice } from '../../dev/standIns/fakeDevice';
import { startPhone, startPhoneWithCall } from '../../dev/testing/phoneFixtures';
import { createTestShop } from '../../dev/testing/testShop';
import { pauseService, resumeService } from './backgroundService';

async function isServiceRunning(phone) {
  await phone.syncRecords();
  return phone.device.backgroundService.isRunning;
}

test.each([
  ['technician', true],
  ['dispatcher', false],
])('the service runs for a %s: %p', async (role, expected) => {
  const phone = await startPhone((await createTestShop())[role]);

  expect(await isServiceRunning(phone)).toBe(expected);
});

test('the service is not started from the background', async () => {
  const device = createFakeDevice();
  device.appLifecycle.setForeground(false);

  const { phone } = await startPhoneWithCall(device);

  expect(await isServiceRunning(phone)).toBe(false);
});

test('a pause survives a restart', async () => {
  const { phone } = await startPhoneWithCall();
  await pauseService(phone.session);

  await phone.restartApp();

  expect(await isServiceRunning(phone)).toBe(false);
});

test('a pause ends when the app is opened after the next morning', async () => {
  const { phone } = await startPhoneWithCall();
  await pauseService(phone.session);

  phone.device.clock.offsetMs = 1.1 * millisecondsInDay;
  phone.device.appLifecycle.setForeground(true);

  expect(await isServiceRunning(phone)).toBe(true);
});

test('the user can end a pause early', async () => {
  const { phone } = await startPhoneWithCall();
  await pauseService(phone.session);

  await resumeService(phone.session);

  expect(await isServiceRunning(phone)).toBe(true);
});
