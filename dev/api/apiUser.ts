import { randomUUID } from 'node:crypto';
import { createAnonymousClient, type ApiClient } from '../../src/api/client';
import { getApiError } from '../../src/api/errors';
import { postOperation, type OperationName, type OperationPayload } from '../../src/api/outbox';
import type { Changes, Credentials, Session, User } from '../../src/api/schema';

/** A signed-in user that calls the API directly, for seeding and for arranging tests. */
export interface ApiUser extends Omit<User, 'email'>, Credentials {
  client: ApiClient;
  /** Sends an operation that is never stale. */
  applyOperation<Name extends OperationName>(
    op: Name,
    payload: OperationPayload<Name>,
    performedAt?: Date,
  ): Promise<Changes>;
}

export async function signInApiUser(baseUrl: string, credentials: Credentials): Promise<ApiUser> {
  const client = createAnonymousClient(baseUrl);
  const { data: session } = await client.post<Session>('/auth/login', credentials);
  client.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  client.interceptors.response.use(undefined, (error: Error) => {
    error.message += `: ${JSON.stringify(getApiError(error))}`;
    throw error;
  });
  const deviceId = randomUUID();

  return {
    ...session.user,
    ...credentials,
    client,
    async applyOperation(op, payload, performedAt = new Date()) {
      const { changes } = await postOperation(client, {
        id: randomUUID(),
        deviceId,
        op,
        baseVersion: Number.MAX_SAFE_INTEGER,
        performedAt: performedAt.toISOString(),
        payload,
      });
      return changes;
    },
  };
}
