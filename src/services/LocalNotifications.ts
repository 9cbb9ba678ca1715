import type { Notification } from '../api/schema';
import type { PermissionStatus } from './PermissionStatus';

export type NotificationTarget = Pick<Notification, 'jobId' | 'jobType'>;
export type LocalNotification = NotificationTarget & Pick<Notification, 'id' | 'title' | 'body'>;

export interface LocalNotifications {
  /** Reads the permission without prompting. */
  getPermission(): Promise<PermissionStatus>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** `deviceTime` is in Unix milliseconds and must be in the future. At most 50 can be pending. */
  scheduleNotification(notification: LocalNotification, deviceTime: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Cancels a scheduled notification or removes a displayed one. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that started the app. Returns the unsubscribe function. */
  addPressListener(listener: (target: NotificationTarget) => void): () => void;
}
