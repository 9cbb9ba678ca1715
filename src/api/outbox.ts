import { isAxiosError } from 'axios';
import type { ApiClient } from './client';
import { getApiError } from './errors';
import { getResponseBody } from './responses';
import type { Operation, OperationConflict, OperationPayloads, OperationResult } from './schema';

export type OperationName = keyof OperationPayloads;
export type OperationPayload<Name extends OperationName> = NonNullable<OperationPayloads[Name]>;

/** The body of `POST /outbox`, as a union discriminated by `op`. */
export type OutboxOperation<Name extends OperationName = OperationName> = {
  [Op in Name]: Omit<Operation, 'op' | 'payload'> & { op: Op; payload: OperationPayload<Op> };
}[Name];

export async function postOperation<Name extends OperationName>(
  client: ApiClient,
  operation: OutboxOperation<Name>,
): Promise<OperationResult> {
  return getResponseBody(await client.post<OperationResult>('/outbox', operation), 'operationId');
}

/** Returns the body of a 409 from `postOperation`, or null for any other error. */
export function getOperationConflict(error: unknown): OperationConflict | null {
  return isAxiosError<OperationConflict>(error) && getApiError(error)?.code === 'version_conflict'
    ? (error.response?.data ?? null)
    : null;
}
