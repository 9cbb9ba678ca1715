import type { Notification } from '../api/schema';
import type { PermissionStatus } from './PermissionStatus';

export type PushMessage =
  { type: 'notification'; notification: Notification } | { type: 'sync_required' };

export interface PushCredentials {
  getAccessToken(): Promise<string | null>;
  /** Called after the server rejects the access token or the account. */
  refreshAccessToken(): Promise<void>;
}

export interface PushGateway {
  /** Opens the channel and keeps it open. Returns the function that closes it. */
  connect(credentials: PushCredentials): () => void;
  /** Records `token` as one of the user's devices. */
  register(token: string): void;
  /** A notification is acknowledged once `handler` resolves. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => Promise<void>): () => void;
  requestPermission(): Promise<PermissionStatus>;
}
