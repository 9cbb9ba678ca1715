import { useSyncExternalStore } from 'react';
import { requestDeletion } from '../api/auth';
import type { Company, ErrorCode, PasswordChange, User } from '../api/schema';
import { selectCurrentUser } from '../redux/records/selectors';
import type { AppRuntime, RuntimeState } from '../sync/appRuntime';
import { useAppSelector, useRuntime, useSession } from './context';

interface Auth extends Pick<AppRuntime, 'retryStartup' | 'signIn' | 'signOut'> {
  status: RuntimeState['status'];
  /** Set when the server ended the session. */
  signOutReason: ErrorCode | null;
}

interface AccountActions {
  changePassword(change: PasswordChange): Promise<void>;
  requestDeletion(): Promise<void>;
}

export function useAuth(): Auth {
  const { addListener, getState, retryStartup, signIn, signOut } = useRuntime();
  const state = useSyncExternalStore(addListener, getState);
  const signOutReason = state.status === 'signedOut' ? state.signOutReason : null;
  return { status: state.status, signOutReason, retryStartup, signIn, signOut };
}

export function useAccount(): AccountActions {
  const { tokens, client } = useSession();
  return {
    changePassword: change => tokens.changePassword(change),
    requestDeletion: () => requestDeletion(client),
  };
}

export function useCurrentUser(): User {
  return useAppSelector(selectCurrentUser);
}

export function useCompany(): Company | null {
  return useAppSelector(state => state.records.company);
}
