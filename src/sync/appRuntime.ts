import { logIn } from '../api/auth';
import { createAnonymousClient } from '../api/client';
import type { Credentials, ErrorCode } from '../api/schema';
import { signedOut } from '../redux/actions';
import { createAppStore, type AppStore } from '../redux/store';
import { createTaskQueue } from '../redux/taskQueue';
import { ListenerSet } from '../services/ListenerSet';
import type { DeviceServices, Services } from '../services/Services';
import type { Tokens } from '../services/TokenStore';
import { deleteUnusedPhotoFiles } from './photoCache';
import type { UserSession } from './session';
import { startSession } from './startSession';

export type RuntimeState =
  | { status: 'loading' | 'loadFailed' }
  | { status: 'signedOut'; signOutReason: ErrorCode | null }
  | { status: 'signedIn'; session: UserSession };

export interface AppRuntime<RuntimeServices extends DeviceServices = Services> {
  services: RuntimeServices;
  getState(): RuntimeState;
  /** Returns the unsubscribe function. */
  addListener(listener: () => void): () => void;
  retryStartup(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Keeps the user's unsent work for their next sign-in. */
  signOut(): Promise<void>;
  /** Stops all activity without a final write, as the end of the process does. */
  stopRuntime(): Promise<void>;
}

/**
 * Restores the stored session and keeps it syncing. The entry point calls this outside React, because
 * Android can destroy the activity, and with it the component tree, while the process keeps running.
 */
export function createAppRuntime<RuntimeServices extends DeviceServices>(
  services: RuntimeServices,
  apiBaseUrl: string,
): AppRuntime<RuntimeServices> {
  const { storage, tokenStore } = services;
  const listeners = new ListenerSet<void>();
  const enqueueTransition = createTaskQueue();
  let state: RuntimeState = { status: 'loading' };

  function setState(nextState: RuntimeState): void {
    state = nextState;
    listeners.notifyListeners();
  }

  function openSession(store: AppStore, tokens: Tokens): void {
    const onExpired = (reason: ErrorCode): void => {
      // If the keychain cannot be cleared, the next refused request calls this again.
      enqueueTransition(() => closeSession(reason)).catch(() => {});
    };
    const session = startSession({ services, apiBaseUrl, store, tokens, onExpired });
    setState({ status: 'signedIn', session });
  }

  async function restoreSession(): Promise<void> {
    if (state.status === 'signedIn') {
      return;
    }
    setState({ status: 'loading' });
    try {
      const tokens = await tokenStore.loadTokens();
      if (tokens) {
        openSession(await createAppStore(storage, tokens.user), tokens);
      } else {
        setState({ status: 'signedOut', signOutReason: null });
      }
    } catch {
      setState({ status: 'loadFailed' });
    }
  }

  async function signIn(credentials: Credentials): Promise<void> {
    if (state.status === 'signedIn') {
      return;
    }
    const tokens = await logIn(createAnonymousClient(apiBaseUrl), credentials);
    const store = await createAppStore(storage, tokens.user);
    await tokenStore.saveTokens(tokens);
    openSession(store, tokens);
  }

  async function closeSession(signOutReason: ErrorCode | null): Promise<void> {
    if (state.status !== 'signedIn') {
      return;
    }
    const { session } = state;
    await tokenStore.clearTokens();
    session.stopSession();
    setState({ status: 'signedOut', signOutReason });
    await clearDevice(session);
  }

  async function stopRuntime(): Promise<void> {
    if (state.status === 'signedIn') {
      state.session.stopSession();
      await state.session.store.closeStore();
    }
  }

  enqueueTransition(restoreSession);
  return {
    services,
    getState: () => state,
    addListener: listener => listeners.addListener(listener),
    retryStartup: () => enqueueTransition(restoreSession),
    signIn: credentials => enqueueTransition(() => signIn(credentials)),
    signOut: () => enqueueTransition(() => closeSession(null)),
    stopRuntime: () => enqueueTransition(stopRuntime),
  };
}

/** Signing out succeeds without a network or free storage, so each step may fail. */
async function clearDevice(session: UserSession): Promise<void> {
  const { store, services, tokens } = session;
  tokens.revokeRefreshToken().catch(() => {});
  await Promise.allSettled([
    services.localNotifications.cancelAllNotifications(),
    services.backgroundService.stopService(),
    store.commitAction(() => signedOut()).then(() => deleteUnusedPhotoFiles(session)),
    store.closeStore(),
  ]);
}
