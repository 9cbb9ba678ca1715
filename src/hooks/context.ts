import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { RootState } from '../redux/rootReducer';
import type { Services } from '../services/Services';
import type { AppRuntime } from '../sync/appRuntime';
import type { UserSession } from '../sync/session';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const SessionContext = createContext<UserSession | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeProvider ancestor');
  }
  return runtime;
}

export function useSession(): UserSession {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires the runtime status "signedIn"');
  }
  return session;
}

export function useServices(): Services {
  return useRuntime().services;
}
