import type { QueryClient } from '@tanstack/react-query';
import {
  createAnonymousClient,
  createApiClient,
  type AccessTokenSource,
  type ApiClient,
} from '../../../src/api/client';
import { getApiError } from '../../../src/api/errors';
import type { Credentials, OfficeSession, User } from '../../../src/api/schema';

/** Caches the signed-in user, or null when nobody is signed in. */
export const SESSION_QUERY_KEY = 'session';

/** The access token lives here, in memory; the refresh token is an HttpOnly cookie. */
export interface Session extends AccessTokenSource {
  client: ApiClient;
  anonymousClient: ApiClient;
  restoreUser(): Promise<User | null>;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
}

export function createSession(queryClient: QueryClient): Session {
  const anonymousClient = createAnonymousClient('/');
  let current: OfficeSession | null = null;

  function replaceSession(next: OfficeSession | null): void {
    // Tabs share the cookie, so even a refresh can return another user.
    if (next?.user.id !== current?.user.id) {
      queryClient.removeQueries({ predicate: query => query.queryKey[0] !== SESSION_QUERY_KEY });
    }
    current = next;
    queryClient.setQueryData([SESSION_QUERY_KEY], next?.user ?? null);
  }

  async function restoreUser(): Promise<User | null> {
    try {
      replaceSession((await anonymousClient.post<OfficeSession>('/auth/office/refresh')).data);
    } catch (error) {
      if (!isSessionRejected(error)) {
        throw error;
      }
      replaceSession(null);
    }
    return current?.user ?? null;
  }

  const tokenSource: AccessTokenSource = {
    getAccessToken: async () => current?.accessToken ?? null,
    async refreshAccessToken() {
      const expectedUserId = current?.user.id;
      const user = await restoreUser();
      if (user === null || user.id !== expectedUserId) {
        throw new Error(`the session of user ${expectedUserId} has ended`);
      }
    },
  };

  return {
    ...tokenSource,
    client: createApiClient('/', tokenSource),
    anonymousClient,
    restoreUser,
    async signIn(credentials) {
      replaceSession(
        (await anonymousClient.post<OfficeSession>('/auth/office/login', credentials)).data,
      );
    },
    async signOut() {
      await anonymousClient.post('/auth/office/logout');
      replaceSession(null);
    },
  };
}

function isSessionRejected(error: unknown): boolean {
  const code = getApiError(error)?.code;
  return code === 'unauthorized' || code === 'account_inactive' || code === 'forbidden';
}
