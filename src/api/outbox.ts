import type { ApiClient } from './client';
import type { Operation, OperationPayloads, OperationResult } from './schema';

export type OperationName = keyof OperationPayloads;
export type OperationPayload<Name extends OperationName> = NonNullable<OperationPayloads[Name]>;

/** The body of `POST /outbox`, as a union discriminated by `op`. */
export type OutboxOperation<Name extends OperationName = OperationName> = {
  [Op in Name]: Omit<Operation, 'op' | 'payload'> & { op: Op; payload: OperationPayload<Op> };
}[Name];

export async function postOperation<Name extends OperationName>(
  client: ApiClient,
  operation: OutboxOperation<Name>,
  signal?: AbortSignal,
): Promise<OperationResult> {
  const response = await client.post<OperationResult>('/outbox', operation, { signal });
  return response.data;
}
