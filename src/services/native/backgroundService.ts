import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { BackgroundService } from '../BackgroundService';
import { createAndroidOptions } from './androidNotification';

const CHANNEL = {
  id: 'connection',
  name: 'Connection to dispatch',
  importance: AndroidImportance.LOW,
  badge: false,
};

/** Registers a headless task, so it must be called while the entry module loads. */
export function createBackgroundService(): BackgroundService {
  if (Platform.OS !== 'android') {
    return { isSupported: false, startService: async () => {}, stopService: async () => {} };
  }

  // Android runs JavaScript timers in the background only while a headless task is pending.
  let finishTask = (): void => {};
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  return {
    isSupported: true,
    async startService() {
      await notifee.displayNotification({
        id: CHANNEL.id,
        title: 'Listening for new work',
        body: 'You can pause this in Settings.',
        android: {
          ...(await createAndroidOptions(CHANNEL)),
          asForegroundService: true,
          ongoing: true,
        },
      });
    },
    async stopService() {
      await notifee.stopForegroundService();
      finishTask();
    },
  };
}
