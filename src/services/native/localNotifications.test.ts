import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createLocalNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  __esModule: true,
  default: {
    createChannel: async channel => channel.id,
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const TARGET = { jobId: 'job-1', jobType: 'call' };
const NOTIFICATION = { ...TARGET, id: 'reminder-1', title: 'Call #1042', body: 'Not started' };

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

function emitPress(data) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type: EventType.PRESS, detail: { notification: { data } } });
}

test('a reminder uses an alarm that needs no exact-alarm permission', async () => {
  await createLocalNotifications().scheduleNotification(NOTIFICATION, 5_000);
  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger).toMatchObject({
    timestamp: 5_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('text is escaped for the HTML parser on Android', async () => {
  await createLocalNotifications().displayNotification({ ...NOTIFICATION, body: 'R&R <boom>' });
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe('R&amp;R &lt;boom>');
});

test('a press before any listener reaches only the first listener', async () => {
  const notifications = createLocalNotifications();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  await emitPress(TARGET);

  notifications.addPressListener(firstListener);
  notifications.addPressListener(secondListener);

  expect(firstListener.mock.calls).toEqual([[TARGET]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('the press that started the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: TARGET } });
  const target = await new Promise(resolve => createLocalNotifications().addPressListener(resolve));
  expect(target).toEqual(TARGET);
});

test('a press on a notification without a job is ignored', async () => {
  const listener = jest.fn();
  createLocalNotifications().addPressListener(listener);
  await emitPress({});
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
])('authorization status %s is %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await createLocalNotifications().getPermission()).toBe(expected);
});
