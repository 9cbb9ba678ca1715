import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';
import { getRejectionCode } from '../../../src/api/errors';
import {
  postOperation,
  type OperationName,
  type OperationPayload,
  type OutboxOperation,
} from '../../../src/api/outbox';
import type { Changes } from '../../../src/api/schema';
import { showErrorToast, showSuccessToast } from '../utils/toasts';
import { useApiMutation } from './useApiMutation';
import { useDeviceId } from './useSession';

interface SendOptions {
  /** The version of the record that the user was looking at. */
  baseVersion?: number;
  /** A fixed id applies a form at most once, even if its values change between attempts. */
  operationId?: string;
  successMessage?: string;
}

interface OperationSender<Name extends OperationName> {
  /** Rejects on failure, for a form that shows the error. */
  send(payload: OperationPayload<Name>, options?: SendOptions): Promise<Changes>;
  /** Shows a failure in a toast and resolves to null, for a button outside a form. */
  trySend(payload: OperationPayload<Name>, options?: SendOptions): Promise<Changes | null>;
  isPending: boolean;
}

/**
 * Sends `op` to POST /outbox. Sending the same payload after no answer repeats the operation with
 * its id, so a request that timed out after committing is not applied twice.
 */
export function useOperation<Name extends OperationName>(op: Name): OperationSender<Name> {
  const deviceId = useDeviceId();
  const unconfirmedOperation = useRef<OutboxOperation<Name> | null>(null);
  const mutation = useApiMutation((client, operation: OutboxOperation<Name>) =>
    postOperation(client, operation),
  );

  function buildOperation(
    payload: OperationPayload<Name>,
    { baseVersion = 0, operationId = generateUuid() }: SendOptions,
  ): OutboxOperation<Name> {
    const previous = unconfirmedOperation.current;
    if (previous && JSON.stringify(previous.payload) === JSON.stringify(payload)) {
      return previous;
    }
    return {
      id: operationId,
      deviceId,
      op,
      baseVersion,
      performedAt: new Date().toISOString(),
      payload,
    };
  }

  async function send(
    payload: OperationPayload<Name>,
    { successMessage, ...options }: SendOptions = {},
  ): Promise<Changes> {
    unconfirmedOperation.current = buildOperation(payload, options);
    try {
      const { changes } = await mutation.mutateAsync(unconfirmedOperation.current);
      unconfirmedOperation.current = null;
      if (successMessage) {
        showSuccessToast(successMessage);
      }
      return changes;
    } catch (error) {
      // A rejection is final, so the next attempt needs its own id, time and baseVersion.
      if (getRejectionCode(error)) {
        unconfirmedOperation.current = null;
      }
      throw error;
    }
  }

  async function trySend(
    payload: OperationPayload<Name>,
    options: SendOptions = {},
  ): Promise<Changes | null> {
    // A button outlives its operation, so a press on a newer version is a new action instead of a retry.
    if (options.baseVersion && options.baseVersion !== unconfirmedOperation.current?.baseVersion) {
      unconfirmedOperation.current = null;
    }
    try {
      return await send(payload, options);
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  }

  return { send, trySend, isPending: mutation.isPending };
}
