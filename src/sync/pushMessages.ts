import type { Notification } from '../api/schema';
import { notificationHandled } from '../redux/notifications/slice';
import { notificationPermissionChanged } from '../redux/status/slice';
import { createTaskQueue } from '../redux/taskQueue';
import type { PermissionStatus } from '../services/PermissionStatus';
import type { UserSession } from './session';

/** Opens the push channel. Returns the function that closes it. */
export function connectPushGateway(session: UserSession): () => void {
  const { pushGateway } = session.services;
  const enqueueDisplay = createTaskQueue();
  const removeHandler = pushGateway.onMessage(async message => {
    session.requestSync();
    if (message.type === 'notification') {
      await enqueueDisplay(() => displayNotificationOnce(session, message.notification));
    }
  });
  const disconnect = pushGateway.connect(session.tokens);
  pushGateway.register(session.store.getState().device.deviceId);

  return () => {
    removeHandler();
    disconnect();
  };
}

/** Asks for the permission, and reads it again whenever the user returns, perhaps from system settings. */
export function watchNotificationPermission({ services, store }: UserSession): () => void {
  const storePermission = (permission: PermissionStatus): void => {
    store.dispatch(notificationPermissionChanged(permission));
  };
  services.pushGateway.requestPermission().then(storePermission);
  return services.appLifecycle.addListener(isForeground => {
    if (isForeground) {
      services.localNotifications.getPermission().then(storePermission);
    }
  });
}

/** The server repeats a notification until it is acknowledged, and the phone schedules some itself. */
async function displayNotificationOnce(
  { services: { localNotifications }, store }: UserSession,
  notification: Notification,
): Promise<void> {
  const { id } = notification;
  if ((await localNotifications.listScheduledIds()).includes(id)) {
    await localNotifications.cancelNotification(id);
  } else if (store.getState().notifications.handledIds.includes(id)) {
    return;
  }
  await localNotifications.displayNotification(notification);
  store.dispatch(notificationHandled(id));
}
