import type { Clock } from '../../src/services/Clock';
import { ListenerSet } from '../../src/services/ListenerSet';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationTarget,
} from '../../src/services/LocalNotifications';
import type { PermissionStatus } from '../../src/services/PermissionStatus';

const MAX_SCHEDULED_COUNT = 50;

export class FakeLocalNotifications implements LocalNotifications {
  permission: PermissionStatus = 'granted';
  /** Every notification that was displayed, oldest first. */
  readonly displayed: LocalNotification[] = [];
  readonly scheduled = new Map<string, { notification: LocalNotification; deviceTime: number }>();
  private readonly pressListeners = new ListenerSet<NotificationTarget>();
  private launchTarget: NotificationTarget | null = null;

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.displayed.push(notification);
    }
  }

  async scheduleNotification(notification: LocalNotification, deviceTime: number): Promise<void> {
    if (deviceTime <= this.clock.getTime()) {
      throw new Error(`deviceTime ${deviceTime} is not in the future`);
    }
    if (this.scheduled.size === MAX_SCHEDULED_COUNT && !this.scheduled.has(notification.id)) {
      throw new Error(`${MAX_SCHEDULED_COUNT} notifications are already scheduled`);
    }
    this.scheduled.set(notification.id, { notification, deviceTime });
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.scheduled.clear();
  }

  addPressListener(listener: (target: NotificationTarget) => void): () => void {
    if (this.launchTarget) {
      listener(this.launchTarget);
      this.launchTarget = null;
    }
    return this.pressListeners.addListener(listener);
  }

  /** Without a listener this simulates a cold start: the first listener receives the press. */
  pressNotification({ jobId, jobType }: NotificationTarget): void {
    const target = { jobId, jobType };
    if (this.pressListeners.notifyListeners(target).length === 0) {
      this.launchTarget = target;
    }
  }

  async displayDueNotifications(): Promise<void> {
    for (const { notification, deviceTime } of [...this.scheduled.values()]) {
      if (deviceTime <= this.clock.getTime()) {
        this.scheduled.delete(notification.id);
        await this.displayNotification(notification);
      }
    }
  }
}
