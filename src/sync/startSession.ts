import { createApiClient } from '../api/client';
import { getApiError } from '../api/errors';
import type { ErrorCode } from '../api/schema';
import { networkChanged } from '../redux/status/slice';
import type { AppStore } from '../redux/store';
import type { DeviceServices } from '../services/Services';
import type { Tokens } from '../services/TokenStore';
import { manageBackgroundService } from './backgroundService';
import { manageLocalReminders } from './localReminders';
import { deleteUnusedPhotoFiles } from './photoCache';
import { connectPushGateway, watchNotificationPermission } from './pushMessages';
import { queueDraftsInBackground } from './saveOperation';
import type { SessionContext, UserSession } from './session';
import { SessionTokens } from './SessionTokens';
import { createSyncLoop } from './syncLoop';
import { resetInterruptedUploads } from './uploadPhotos';

const POLL_INTERVAL_MS = 60_000;

interface Options {
  services: DeviceServices;
  apiBaseUrl: string;
  store: AppStore;
  tokens: Tokens;
  /** Called when this API refuses the refresh token or the account. */
  onExpired(reason: ErrorCode): void;
}

/** Starts everything that runs while a user is signed in. */
export function startSession(options: Options): UserSession {
  const session = createSession(options);
  resetInterruptedUploads(session);
  // A file that cannot be deleted now is deleted at the next start.
  deleteUnusedPhotoFiles(session).catch(() => {});
  queueDraftsInBackground(session);

  const cleanups = [
    watchNetwork(session),
    watchAppLifecycle(session),
    pollInForeground(session),
    connectPushGateway(session),
    watchNotificationPermission(session),
    manageLocalReminders(session),
    manageBackgroundService(session),
  ];
  session.signal.addEventListener('abort', () => cleanups.forEach(cleanUp => cleanUp()));
  session.requestSync();
  return session;
}

function createSession(options: Options): UserSession {
  const { services, apiBaseUrl, store } = options;
  const controller = new AbortController();
  const { signal } = controller;
  const onExpired = (reason: ErrorCode): void => {
    if (!signal.aborted) {
      options.onExpired(reason);
    }
  };
  const { tokenStore } = services;
  const tokens = new SessionTokens(options.tokens, { apiBaseUrl, tokenStore, signal, onExpired });

  const client = createApiClient(apiBaseUrl, tokens);
  client.defaults.signal = signal;
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (getApiError(error)?.code === 'account_inactive') {
      onExpired('account_inactive');
    }
    throw error;
  });

  const context: SessionContext = { store, client, services, signal };
  return {
    ...context,
    tokens,
    requestSync: createSyncLoop(context),
    stopSession: () => controller.abort(),
  };
}

function watchNetwork({ services, store, requestSync }: UserSession): () => void {
  return services.networkStatus.addListener(isConnected => {
    store.dispatch(networkChanged(isConnected));
    requestSync();
  });
}

function watchAppLifecycle(session: UserSession): () => void {
  return session.services.appLifecycle.addListener(isForeground => {
    if (isForeground) {
      session.requestSync();
    } else {
      queueDraftsInBackground(session);
    }
  });
}

function pollInForeground({ services, requestSync }: UserSession): () => void {
  const timer = setInterval(() => {
    if (services.appLifecycle.isForeground()) {
      requestSync();
    }
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
