import type { ApiClient } from '../api/client';
import type { AppStore } from '../redux/store';
import type { DeviceServices } from '../services/Services';
import type { SessionTokens } from './SessionTokens';

/** What the sync functions need to work for the signed-in user. */
export interface SessionContext {
  store: AppStore;
  client: ApiClient;
  services: DeviceServices;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

export interface UserSession extends SessionContext {
  tokens: SessionTokens;
  /** Pushes, pulls and starts the photo queue. Resolves when the push and pull end, even in failure. */
  requestSync(): Promise<void>;
  /** Aborts the requests, closes the socket and removes the listeners and timers. */
  stopSession(): void;
}

/** Returns the device's time corrected by the last known server offset, in Unix milliseconds. */
export function getServerTime({ store, services }: SessionContext): number {
  return services.clock.getTime() + store.getState().device.clockOffsetMs;
}

export function getServerInstant(context: SessionContext): string {
  return new Date(getServerTime(context)).toISOString();
}
