import type { Services } from '../../src/services/Services';
import { WebSocketPushGateway } from '../../src/services/WebSocketPushGateway';
import { createFakeDevice, type FakeDevice } from '../standIns/fakeDevice';
import { createFakeServices } from '../standIns/fakeServices';
import { BannerNotifications } from './BannerNotifications';
import { FileCamera } from './FileCamera';
import { createIndexedDbStorage } from './indexedDbStorage';

const NOTIFICATION_POLL_INTERVAL_MS = 1_000;

/**
 * In `query`, `phone=<name>` selects a phone with its own storage, and `deny=camera` or
 * `deny=notifications` denies that permission.
 */
export function createBrowserServices(apiBaseUrl: string, query: URLSearchParams): Services {
  const phoneName = query.get('phone') ?? '1';
  const device = createFakeDevice(name => createIndexedDbStorage(`phone-${phoneName}-${name}`));
  forwardBrowserEvents(device);

  const deniedPermissions = query.getAll('deny');
  const camera = new FileCamera();
  camera.permission = deniedPermissions.includes('camera') ? 'denied' : 'granted';
  const localNotifications = new BannerNotifications(device.clock);
  localNotifications.permission = deniedPermissions.includes('notifications')
    ? 'denied'
    : 'granted';
  setInterval(() => localNotifications.displayDueNotifications(), NOTIFICATION_POLL_INTERVAL_MS);

  const pushGateway = new WebSocketPushGateway({
    apiBaseUrl,
    WebSocket,
    requestPermission: () => localNotifications.getPermission(),
  });

  /** Simulates a user who grants both permissions in Settings and returns to the app. */
  async function openSystemSettings(): Promise<void> {
    device.appLifecycle.setForeground(false);
    camera.permission = 'granted';
    localNotifications.permission = 'granted';
    device.appLifecycle.setForeground(true);
  }

  return {
    ...createFakeServices(device),
    camera,
    localNotifications,
    openSystemSettings,
    pushGateway,
  };
}

function forwardBrowserEvents({ networkStatus, appLifecycle }: FakeDevice): void {
  networkStatus.setConnected(navigator.onLine);
  window.addEventListener('online', () => networkStatus.setConnected(true));
  window.addEventListener('offline', () => networkStatus.setConnected(false));
  document.addEventListener('visibilitychange', () => appLifecycle.setForeground(!document.hidden));
}
