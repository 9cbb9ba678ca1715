import { createContext, use } from 'react';
import type { CompanySettings, User } from '../../../src/api/schema';
import type { Session } from '../api/session';
import type { Formatters } from '../utils/formatters';

interface SignedInState {
  user: User;
  company: CompanySettings;
  formatters: Formatters;
  /** Identifies this tab in operations, so that its own operations never conflict. */
  deviceId: string;
}

export const SessionContext = createContext<Session | null>(null);
export const SignedInContext = createContext<SignedInState | null>(null);

export function useSession(): Session {
  return use(SessionContext)!;
}

export function useCurrentUser(): User {
  return use(SignedInContext)!.user;
}

export function useCompany(): CompanySettings {
  return use(SignedInContext)!.company;
}

/** Returns formatters for the company's currency and time zone. */
export function useFormatters(): Formatters {
  return use(SignedInContext)!.formatters;
}

export function useDeviceId(): string {
  return use(SignedInContext)!.deviceId;
}
