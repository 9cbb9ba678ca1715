import type { ApiClient } from '../api/client';
import { getRejectionCode } from '../api/errors';
import { getOperationConflict, postOperation } from '../api/outbox';
import type { PhoneOperation } from '../domain/applyOperation';
import { operationsSettled, type OperationOutcome } from '../redux/actions';
import { selectSendableOperations } from '../redux/outbox/selectors';
import { operationFailed } from '../redux/outbox/slice';
import type { RootState } from '../redux/rootReducer';
import { receiveRecords } from './receiveRecords';
import type { SessionContext } from './session';

// New server records make the view apply the whole outbox again, so outcomes are dispatched in batches.
const BATCH_SIZE = 10;

/**
 * Sends the outbox in order, and rejects at the first failure that a retry can resolve. It does not
 * wait for storage: after a restart, the server answers a repeated operation with its stored outcome.
 */
export async function pushOperations(
  context: SessionContext,
  onBatchSent: () => void,
): Promise<void> {
  let batch = selectNextBatch(context.store.getState());
  while (batch.length > 0) {
    await pushBatch(context, batch);
    onBatchSent();
    batch = selectNextBatch(context.store.getState());
  }
}

export function selectNextBatch(state: RootState): PhoneOperation[] {
  const batch = selectSendableOperations(state).slice(0, BATCH_SIZE);
  // A removal that overtook its photo's upload would remove nothing.
  const waitingIndex = batch.findIndex(
    ({ op, payload }) =>
      op === 'removePhoto' && state.photos.uploads[payload.photoId]?.uploadState === 'uploading',
  );
  return waitingIndex === -1 ? batch : batch.slice(0, waitingIndex);
}

/** Sends one operation at a time, and stops at the first that fails. */
async function pushBatch(context: SessionContext, batch: PhoneOperation[]): Promise<void> {
  const outcomes: OperationOutcome[] = [];
  try {
    for (const operation of batch) {
      outcomes.push(await sendOperation(context.client, operation));
    }
  } catch (error) {
    const lastError = getRejectionCode(error);
    context.store.dispatch(operationFailed({ id: batch[outcomes.length].id, lastError }));
    if (lastError === null) {
      throw error;
    }
  } finally {
    receiveRecords(context, operationsSettled(outcomes));
  }
}

async function sendOperation(
  client: ApiClient,
  operation: PhoneOperation,
): Promise<OperationOutcome> {
  try {
    const { changes } = await postOperation(client, operation);
    return { operation, changes, isConflict: false };
  } catch (error) {
    const conflict = getOperationConflict(error);
    if (!conflict) {
      throw error;
    }
    return { operation, changes: conflict.changes, isConflict: true };
  }
}
