import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { WebSocket } from 'ws';
import { createFakeDevice } from '../../dev/standIns/fakeDevice';
import { startPhone, startPhoneWithCall } from '../../dev/testing/phoneFixtures';
import { waitUntil } from '../../dev/testing/TestPhone';
import {
  createCall,
  createMachine,
  createTestShop,
  getTestServerUrl,
} from '../../dev/testing/testShop';
import { selectRunningTimer } from '../redux/records/jobSelectors';
import { WebSocketPushGateway } from '../services/WebSocketPushGateway';
import { startTimer } from './saveOperation';

async function startPhoneWithReminders(device = createFakeDevice()) {
  const fixture = await startPhoneWithCall(device);
  const { scheduled } = device.localNotifications;
  await waitUntil(() => scheduled.size === 3);
  const [firstReminder] = scheduled.values();
  return { ...fixture, ...device, firstReminder };
}

test('an assignment arrives over the socket, is displayed and brings its call', async () => {
  const shop = await createTestShop();
  const pushGateway = new WebSocketPushGateway({
    apiBaseUrl: getTestServerUrl(),
    WebSocket,
    requestPermission: async () => 'granted',
  });
  const phone = await startPhone(shop.technician, { ...createFakeDevice(), pushGateway });
  const { displayed } = phone.device.localNotifications;

  const call = await createCall(shop, await createMachine(shop));
  await waitUntil(() => displayed.length > 0 && phone.view.jobs[call.id]);

  expect(displayed).toMatchObject([{ jobId: call.id, body: expect.stringContaining('U-104') }]);
});

test('a notification that is delivered twice is displayed once', async () => {
  const { call, pushGateway, localNotifications } = await startPhoneWithReminders();
  const notification = { id: 'update:1', kind: 'update', jobId: call.id, jobType: 'call' };

  await Promise.all([
    pushGateway.emitNotification(notification),
    pushGateway.emitNotification(notification),
  ]);

  expect(localNotifications.displayed).toHaveLength(1);
});

test('the server’s reminder is not displayed after the local one', async () => {
  const { clock, pushGateway, localNotifications, firstReminder } = await startPhoneWithReminders();
  clock.offsetMs = 3 * millisecondsInHour;
  await localNotifications.displayDueNotifications();

  await pushGateway.emitNotification(firstReminder.notification);

  expect(localNotifications.displayed).toHaveLength(1);
});

test('the local reminder is not displayed after the server’s', async () => {
  const { phone, clock, pushGateway, localNotifications, firstReminder } =
    await startPhoneWithReminders();
  await pushGateway.emitNotification(firstReminder.notification);
  await phone.syncRecords();

  clock.offsetMs = 3 * millisecondsInHour;
  await localNotifications.displayDueNotifications();

  expect(localNotifications.displayed).toHaveLength(1);
});

test('a reminder is scheduled in the time of a clock that is a day ahead', async () => {
  const device = createFakeDevice();
  device.clock.offsetMs = millisecondsInDay;

  const { firstReminder } = await startPhoneWithReminders(device);

  expect((firstReminder.deviceTime - device.clock.getTime()) / millisecondsInHour).toBeCloseTo(
    2,
    1,
  );
});

test('starting the call offline replaces its reminders with the 10-hour notice', async () => {
  const { phone, call, localNotifications } = await startPhoneWithReminders();
  await phone.disconnectNetwork();

  await startTimer(phone.session, call.id);
  const noticeId = `long_timer:${selectRunningTimer(phone.state).entry.id}`;
  await waitUntil(() => localNotifications.scheduled.has(noticeId));

  const delays = [...localNotifications.scheduled.values()].map(({ deviceTime }) =>
    Math.round((deviceTime - Date.now()) / millisecondsInHour),
  );
  expect(delays).toEqual([10]);
});

test('with more reminders than the system allows, each call keeps its first', async () => {
  const { shop, machine, phone, localNotifications } = await startPhoneWithReminders();
  await Promise.all(Array.from({ length: 19 }, () => createCall(shop, machine)));

  await phone.syncRecords();
  await waitUntil(() => localNotifications.scheduled.size === 50);

  expect([...localNotifications.scheduled.keys()].filter(id => id.endsWith(':0'))).toHaveLength(20);
});

test('a permission granted in system settings is noticed on return to the app', async () => {
  const device = createFakeDevice();
  device.pushGateway.denyPermission();
  const { phone } = await startPhoneWithCall(device);
  expect(phone.state.status.notificationPermission).toBe('denied');

  device.localNotifications.permission = 'granted';
  device.appLifecycle.setForeground(true);
  await phone.syncRecords();

  expect(phone.state.status.notificationPermission).toBe('granted');
});
