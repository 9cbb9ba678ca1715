import type { Notification } from '../src/api/schema';
import { ListenerSet } from '../src/services/ListenerSet';
import type { PermissionStatus } from '../src/services/PermissionStatus';
import type { PushGateway, PushMessage } from '../src/services/PushGateway';
import type { FakeLocalNotifications } from './standIns/FakeLocalNotifications';

/** Lets a test emit assignment, update and reminder messages, and deny the notification permission. */
export class FakePushGateway implements PushGateway {
  isConnected = false;
  registeredToken: string | null = null;
  private readonly handlers = new ListenerSet<PushMessage, Promise<void>>();

  /** A phone has one notification permission, so the gateway shares that of `localNotifications`. */
  constructor(private readonly localNotifications: FakeLocalNotifications) {}

  connect(): () => void {
    this.isConnected = true;
    return () => {
      this.isConnected = false;
    };
  }

  register(token: string): void {
    this.registeredToken = token;
  }

  onMessage(handler: (message: PushMessage) => Promise<void>): () => void {
    return this.handlers.addListener(handler);
  }

  requestPermission(): Promise<PermissionStatus> {
    return this.localNotifications.getPermission();
  }

  denyPermission(): void {
    this.localNotifications.permission = 'denied';
  }

  async emitMessage(message: PushMessage): Promise<void> {
    await Promise.all(this.handlers.notifyListeners(message));
  }

  emitNotification(notification: Notification): Promise<void> {
    return this.emitMessage({ type: 'notification', notification });
  }
}
