import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { ListenerSet } from '../ListenerSet';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationTarget,
} from '../LocalNotifications';
import type { PermissionStatus } from '../PermissionStatus';
import { createAndroidOptions } from './androidNotification';

const CHANNEL = {
  id: 'jobs',
  name: 'Jobs and reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await notifee.requestPermission());
}

/** Registers the background event handler, so it must be called while the entry module loads. */
export function createLocalNotifications(): LocalNotifications {
  return {
    getPermission: async () => toPermissionStatus(await notifee.getNotificationSettings()),
    async displayNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async scheduleNotification(notification, deviceTime) {
      await notifee.createTriggerNotification(await buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: deviceTime,
        // This alarm type fires in Doze mode and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    addPressListener: observePresses(),
  };
}

/** Buffers the latest press until the app adds a listener. */
function observePresses(): LocalNotifications['addPressListener'] {
  const listeners = new ListenerSet<NotificationTarget>();
  let bufferedNotification: Notification | undefined;
  // iOS reports the press that started the app as an ordinary event.
  let shouldReadInitialNotification = Platform.OS === 'android';

  function reportPress(notification: Notification | undefined): void {
    // The foreground service's notification has no job.
    if (notification?.data?.jobId) {
      const { jobId, jobType } = notification.data as NotificationTarget;
      const listenerCount = listeners.notifyListeners({ jobId, jobType }).length;
      bufferedNotification = listenerCount === 0 ? notification : undefined;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    const removeListener = listeners.addListener(listener);
    if (bufferedNotification) {
      reportPress(bufferedNotification);
    } else if (shouldReadInitialNotification) {
      notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
    }
    shouldReadInitialNotification = false;
    return removeListener;
  };
}

async function buildNotification({
  id,
  title,
  body,
  jobId,
  jobType,
}: LocalNotification): Promise<Notification> {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { jobId, jobType },
    android: await createAndroidOptions(CHANNEL),
    ios: { sound: 'default' },
  };
}

/** On Android, notifee parses the title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}
